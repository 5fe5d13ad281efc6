import type { Reading } from "./fix";

const CENTRE = { lat: 51.47788, lon: -0.00147 };
const RADIUS_M = 40;
const WALKING_MPS = 1.4;
const METRES_PER_DEGREE = 111_195;

/** A walk in a circle around the Greenwich observatory. */
export const practiceReading = (wallMs: number): Reading => {
  const angle = ((wallMs / 1000) * WALKING_MPS) / RADIUS_M;
  const degrees = RADIUS_M / METRES_PER_DEGREE;
  return {
    lat: CENTRE.lat + degrees * Math.sin(angle),
    lon: CENTRE.lon + (degrees * Math.cos(angle)) / Math.cos((CENTRE.lat * Math.PI) / 180),
    accuracyM: 5,
    altitudeM: 46,
    altitudeDatum: "sea-level",
    speedMps: WALKING_MPS,
    fixAtMs: wallMs,
    mocked: true,
  };
};
