import { fixStateOf } from "../evidence";
import { askPermission, i18n, openSystemSettings, positionSource } from "../services";
import { askToConfirm, showExplanation, useSensors } from "../stores";
import type { StampTimeAndPlace } from "../validation";

/** What a press on the camera's bar does: ask for location if it is off, or explain what the bar shows. */
export const explainFix = async (shown: StampTimeAndPlace): Promise<void> => {
  const { access } = useSensors.getState();
  if (access === "off" && (await askForLocation())) return;

  const { quality, simulated } = fixStateOf(shown);
  const { clockStatus } = shown;
  const topics = [
    simulated ? "simulated" : access === "approximate" ? "approximate" : quality,
    ...(clockStatus === "differs" || clockStatus === "setBack" ? [clockStatus] : []),
  ] as const;
  // "Go ahead" would contradict a warning about the clock.
  const text = topics
    .filter((topic) => topic !== "fresh" || topics.length === 1)
    .map((topic) => i18n.t(`help.${topic}`))
    .join("\n\n");
  if (access === "precise" || !openSystemSettings) return showExplanation(text);
  if (await askToConfirm(text, i18n.t("common.openSettings"))) openSystemSettings();
};

/** True when that has turned location on. It stays off if the system's location services are. */
const askForLocation = async (): Promise<boolean> =>
  (await askPermission("location")) && (await positionSource.access()) !== "off";
