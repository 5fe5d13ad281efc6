import type * as Phone from "./share";

const LINK_LIFE_MS = 60_000;

const download = (file: File): Phone.ShareResult => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
  return "downloaded";
};

export const shareFile: typeof Phone.shareFile = async ({ content, name }, type) => {
  const file = new File([content], name, { type });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  return navigator.share({ files: [file] }).then(
    () => "offered",
    // Share sheets refuse some types, and any file once the press is a few seconds old.
    ({ name: refusal }: DOMException) => (refusal === "AbortError" ? "cancelled" : download(file)),
  );
};
