import { create } from "zustand";

import { type CameraInfo, clampZoom, MIN_ZOOM, type Turns } from "../services";
import type { CaptureKind, Lens } from "../validation";

type CameraState = {
  lens: Lens;
  mode: CaptureKind;
  zoom: number;
  /** Null while no camera is running. */
  info: CameraInfo | null;
  /** What the last camera to run could do, for laying out screens while none is running. */
  lastInfo: CameraInfo | null;
  screenTurns: Turns;
  /** How the device itself is held, where gravity can tell. */
  deviceTurns: Turns | null;
  rollDeg: number | null;
  /** The shutter appears under the finger that was pressing Continue, so it waits for that to stop. */
  justOnboarded: boolean;
  recording: { startedAtMs: number; stopping: boolean; stop(): void } | null;
};

export const useCamera = create<CameraState>(() => ({
  lens: "back",
  mode: "photo",
  zoom: MIN_ZOOM,
  info: null,
  lastInfo: null,
  screenTurns: 0,
  deviceTurns: null,
  rollDeg: null,
  justOnboarded: false,
  recording: null,
}));

export const setCameraInfo = (info: CameraInfo | null): void =>
  useCamera.setState(({ zoom }) =>
    info ? { info, lastInfo: info, zoom: clampZoom(zoom, info.maxZoom) } : { info },
  );

export const setZoom = (zoom: number): void =>
  useCamera.setState(({ info }) => (info ? { zoom: clampZoom(zoom, info.maxZoom) } : {}));
