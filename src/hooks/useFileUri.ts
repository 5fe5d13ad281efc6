import { useEffect, useState } from "react";

import { type AppFolder, type FileLink, linkTo } from "../services";
import { logError } from "../utils";

/** Resolves a stored name to an address for an image or video view. Null: there is no such file. */
export const useFileUri = (
  folder: AppFolder,
  name: string | undefined,
): string | null | undefined => {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    if (name === undefined) return;
    let link: FileLink | null = null;
    let current = true;
    folder.open(name).then((file) => {
      if (!current) return;
      link = file && linkTo(file);
      setFound({ name, uri: link?.uri ?? null });
    }, logError("opening a stored file"));
    return () => {
      current = false;
      link?.release();
      setFound(undefined);
    };
  }, [folder, name]);
  return found?.name === name ? found?.uri : undefined;
};
