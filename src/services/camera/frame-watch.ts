/** A picture this recent is the present. */
const CURRENT_FOR_MS = 500;
const CHECK_EVERY_MS = 250;
/** Counted in checks and not in time, so that a busy page is not taken for a stopped camera. */
const STOPPED_AFTER_CHECKS = 6;

export type FrameWatch = {
  /** Whether the picture on show is of the present. */
  isCurrent(): boolean;
  /** Resolves with the next frame, and rejects if the frames have stopped. */
  next(): Promise<void>;
  /** Calls `listener` once if the frames stop. It gives the function that cancels that. */
  onStopped(listener: () => void): () => void;
  dispose(): void;
};

/** A camera can stall with its track still "live", and the element then shows its last frame. */
export const watchFrames = (video: HTMLVideoElement): FrameWatch => {
  let lastFrameMs = -Infinity;
  const onFrame = (): void => {
    lastFrameMs = performance.now();
    request = video.requestVideoFrameCallback(onFrame);
  };
  let request = video.requestVideoFrameCallback(onFrame);

  const onStopped: FrameWatch["onStopped"] = (listener) => {
    let [seenMs, idleChecks] = [lastFrameMs, 0];
    const timer = setInterval(() => {
      [seenMs, idleChecks] = [lastFrameMs, lastFrameMs === seenMs ? idleChecks + 1 : 0];
      if (idleChecks < STOPPED_AFTER_CHECKS) return;
      clearInterval(timer);
      listener();
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  };

  return {
    onStopped,
    isCurrent: () => performance.now() - lastFrameMs <= CURRENT_FOR_MS,
    next: () =>
      new Promise((resolve, reject) => {
        const cancel = onStopped(() => reject(new Error("The camera's frames have stopped")));
        video.requestVideoFrameCallback(() => resolve(cancel()));
      }),
    dispose: () => video.cancelVideoFrameCallback(request),
  };
};
