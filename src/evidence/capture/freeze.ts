import type { Clock, Device, Shot, Snapshot, StampStyle, Surroundings } from "../../validation";
import { momentAt } from "../place/moment";
import { captureFileName } from "./names";

export type Press = {
  shot: Omit<Shot, "fileName">;
  clock: Clock;
  surroundings: Surroundings;
  style: StampStyle;
  device: Device;
  photoQuality: number;
};

/** The snapshot is a deep copy, so nothing that happens after the press can reach it. */
export const freeze = ({
  shot,
  clock,
  surroundings,
  style,
  device,
  photoQuality,
}: Press): Snapshot => {
  const moment = momentAt(surroundings, clock);
  const fileName = captureFileName(moment.createdAt, shot.captureId, shot.kind);
  const snapshot: Snapshot = { shot: { ...shot, fileName }, moment, style, device, photoQuality };
  // The copy goes through JSON because recovery will read the same snapshot back from JSON.
  return JSON.parse(JSON.stringify(snapshot), (_key, value: unknown) =>
    Object.freeze(value),
  ) as Snapshot;
};
