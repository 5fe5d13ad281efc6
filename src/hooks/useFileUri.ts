import { useEffect, useMemo, useState } from "react";

import { type AppFolder, type FileLink, linkTo, type StoredFile } from "../services";
import { logError } from "../utils";

/** An address for an image or video view. Null: there is no such file. `open` must keep its identity. */
export const useOpenedUri = (
  open: (() => Promise<StoredFile | null>) | undefined,
): string | null | undefined => {
  const [found, setFound] = useState<{ open: typeof open; uri: string | null }>();
  useEffect(() => {
    let link: FileLink | null = null;
    let current = true;
    open?.().then((file) => {
      if (!current) return;
      link = file && linkTo(file);
      setFound({ open, uri: link?.uri ?? null });
    }, logError("opening a file to show it"));
    return () => {
      current = false;
      link?.release();
      setFound(undefined);
    };
  }, [open]);
  return found?.open === open ? found?.uri : undefined;
};

/** The same for a stored name. */
export const useFileUri = (
  folder: AppFolder,
  name: string | undefined,
): string | null | undefined =>
  useOpenedUri(
    useMemo(() => (name === undefined ? undefined : () => folder.open(name)), [folder, name]),
  );
