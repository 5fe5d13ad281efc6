import { blobFile } from "../../browser/blob-file";
import type * as Phone from "./file-picker";

// expo-document-picker asks for each file's size and an address in one go: seconds for thousands.
export const pickFiles: typeof Phone.pickFiles = (multiple) =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], blobFile));
      input.remove();
    };
    Object.assign(input, {
      type: "file",
      multiple,
      hidden: true,
      onchange: finish,
      oncancel: finish,
    });
    // Safari can collect an input that is not in the page while its picker is open.
    document.body.appendChild(input).click();
  });
