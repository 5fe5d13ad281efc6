import type { OpenArchive } from "../../evidence";
import type { StoredFile } from "../files/types";

export const openArchive: OpenArchive<StoredFile> = () =>
  Promise.reject(new Error("A phone cannot open a ZIP yet"));

export const discardOpenedArchives = (): void => undefined;
