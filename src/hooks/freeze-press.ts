import { randomUUID } from "expo-crypto";

import { type Bytes, freeze, orientationOf, wantsMap } from "../evidence";
import { fetchStaticMap, readClock, stampStyleOf, thisDevice } from "../services";
import { currentSurroundings, useCamera, useSettings, useSurroundings } from "../stores";
import type { CaptureKind, Snapshot } from "../validation";

/** Reads every live input once, with no `await` between them. */
export const freezePress = (kind: CaptureKind): Snapshot => {
  const clock = readClock();
  const settings = useSettings.getState();
  const { info, lens, zoom, deviceTurns, screenTurns } = useCamera.getState();
  // A photo is turned by gravity, and a video by the interface.
  const orientation = orientationOf(kind === "photo" ? (deviceTurns ?? screenTurns) : screenTurns);
  return freeze({
    clock,
    shot: { captureId: randomUUID(), kind, lens: info?.facing ?? lens, zoom, orientation },
    surroundings: currentSurroundings(),
    style: stampStyleOf(settings),
    device: thisDevice,
    photoQuality: settings.photoQuality,
  });
};

export const fetchMapFor = async (snapshot: Snapshot): Promise<Bytes | null> => {
  const { location } = snapshot.moment;
  return location && wantsMap(snapshot) && useSurroundings.getState().online
    ? fetchStaticMap(location)
    : null;
};
