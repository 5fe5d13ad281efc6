/** Some browsers neither load a video unasked nor say that they will not. */
const LIMIT_MS = 5000;

export const firstFrame = async (movie: Blob): Promise<ImageBitmap> => {
  const video = Object.assign(document.createElement("video"), {
    muted: true,
    playsInline: true,
    preload: "auto",
  });
  const url = URL.createObjectURL(movie);
  try {
    await new Promise((resolve, reject) => {
      // A frame is only sure to be there after a seek.
      video.onloadedmetadata = () => (video.currentTime = 0.001);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(video.error?.message));
      setTimeout(() => reject(new Error("The video did not load")), LIMIT_MS);
      video.src = url;
    });
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute("src");
    video.load();
    URL.revokeObjectURL(url);
  }
};
