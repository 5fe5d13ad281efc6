import { i18n, onStampOmissions } from "../services";
import { showWarning } from "../stores";

const NOTICES = {
  font: "camera.fontMissing",
  watermark: "editor.watermarkUnreadable",
  logo: "editor.logoUnreadable",
} as const;

/** From now on, tells the user what a stamp had to leave out. It gives the way to stop. */
export const warnOfStampOmissions = (): (() => void) =>
  onStampOmissions((omissions) =>
    showWarning(omissions.map((omission) => i18n.t(NOTICES[omission])).join(" ")),
  );
