import type { BlobFile } from "../../browser/blob-file";
import { openZip } from "../../browser/open-zip";
import type { OpenArchive } from "../../evidence";
import type { StoredFile } from "../files/types";

export const openArchive: OpenArchive<StoredFile> = (zip, options) =>
  openZip(zip as BlobFile, options);

export const discardOpenedArchives = async (): Promise<void> => undefined;
