export const MIN_ZOOM = 1;
export const ZOOM_STEP = 0.1;
const MAX_ZOOM = 5;

/** The highest step that a lens with this greatest magnification can really reach. */
export const zoomLimit = (lensMax: number): number =>
  Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, Math.floor(lensMax * 10 + 1e-6) / 10));

export const clampZoom = (zoom: number, lensMax: number): number =>
  Math.max(MIN_ZOOM, Math.min(zoomLimit(lensMax), Math.round(zoom * 10) / 10 || MIN_ZOOM));

export const formatZoom = (zoom: number): string => `${zoom.toFixed(1)}x`;

/** expo-camera takes 0 to 1, which iOS reads as a power of the lens's range and Android as a share. */
export const zoomFraction = (zoom: number, lensMax: number, curve: "power" | "share"): number => {
  if (zoom <= MIN_ZOOM || lensMax <= MIN_ZOOM) return 0;
  return Math.min(1, curve === "power" ? Math.log(zoom) / Math.log(lensMax) : zoom / lensMax);
};
