import { randomUUID } from "expo-crypto";

import { type Bytes, createSnapshot, wantsMap } from "../evidence";
import { fetchStaticMap, orientationOf, readClock, stampStyleOf, thisDevice } from "../services";
import { currentSensors, useCamera, useSensors, useSettings } from "../stores";
import type { CaptureKind, Snapshot } from "../validation";

/** Reads every live input once, with no `await` between them. */
export const snapshotNow = (kind: CaptureKind): Snapshot => {
  const clock = readClock();
  const settings = useSettings.getState();
  const { info, lens, zoom, deviceTurns, screenTurns } = useCamera.getState();
  // A photo is turned by gravity, and a video by the interface.
  const orientation = orientationOf(kind === "photo" ? (deviceTurns ?? screenTurns) : screenTurns);
  return createSnapshot({
    clock,
    shot: { captureId: randomUUID(), kind, lens: info?.facing ?? lens, zoom, orientation },
    sensors: currentSensors(),
    style: stampStyleOf(settings),
    device: thisDevice,
    photoQuality: settings.photoQuality,
  });
};

export const fetchMapFor = async (snapshot: Snapshot): Promise<Bytes | null> => {
  const { location } = snapshot.timeAndPlace;
  return location && wantsMap(snapshot) && useSensors.getState().online
    ? fetchStaticMap(location)
    : null;
};
