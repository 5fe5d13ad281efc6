import { blobFile } from "../../browser/blob-file";
import { shareFile, type ShareResult } from "./share";
import type * as Phone from "./share-text";

export const shareText: typeof Phone.shareText = async (text, fileName) => {
  const asFile = (): Promise<ShareResult> =>
    shareFile(blobFile(new File([text], fileName)), "text/plain");
  if (!navigator.canShare?.({ text })) return asFile();
  return navigator.share({ text }).then(
    () => "offered",
    ({ name }: DOMException) => (name === "AbortError" ? "cancelled" : asFile()),
  );
};
