import type { TFunction } from "i18next";

import { type Caution, cautionsOf } from "../../evidence";
import { type Capture, isReady } from "../../validation";

type TileWords = Record<"lost" | "state" | "added" | "text", string | false | undefined> & {
  cautions: Caution[];
};

/** What a tile says of a capture, to the eye and to a screen reader. */
export const tileWords = (capture: Capture, t: TFunction): TileWords => {
  const { status } = capture;
  const ready = isReady(capture) ? capture : undefined;
  const lost =
    status === "failed" && capture.failure === "manifest-lost" && t("gallery.noManifest");
  const state = !lost && (status === "processing" || status === "failed") && t(`gallery.${status}`);
  const added = ready?.added && t("gallery.added");
  const text = ready?.texts?.[0]?.replaceAll("\n", " / ");
  const cautions = ready ? cautionsOf(ready, Boolean(ready.keyFingerprint)) : [];
  return { lost, state, added, text, cautions };
};
