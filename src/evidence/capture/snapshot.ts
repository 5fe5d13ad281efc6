import type { Clock, Device, SensorState, Shot, Snapshot, StampStyle } from "../../validation";
import { timeAndPlaceAt } from "../place/time-and-place";
import { captureFileName } from "./names";

export type SnapshotInputs = {
  shot: Omit<Shot, "fileName">;
  clock: Clock;
  sensors: SensorState;
  style: StampStyle;
  device: Device;
  photoQuality: number;
};

/** The snapshot is a deep copy, so nothing that happens after the press can reach it. */
export const createSnapshot = ({
  shot,
  clock,
  sensors,
  style,
  device,
  photoQuality,
}: SnapshotInputs): Snapshot => {
  const timeAndPlace = timeAndPlaceAt(sensors, clock);
  const fileName = captureFileName(timeAndPlace.createdAt, shot.captureId, shot.kind);
  const snapshot: Snapshot = {
    shot: { ...shot, fileName },
    timeAndPlace,
    style,
    device,
    photoQuality,
  };
  // The copy goes through JSON because recovery will read the same snapshot back from JSON.
  return JSON.parse(JSON.stringify(snapshot), (_key, value: unknown) =>
    Object.freeze(value),
  ) as Snapshot;
};
