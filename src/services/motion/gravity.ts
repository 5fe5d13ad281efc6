import { DeviceMotion, type DeviceMotionMeasurement } from "expo-sensors";

import { type Attitude, attitudeOf } from "./attitude";

const INTERVAL_MS = 100;

/** Says nothing on a device without the sensor, and null while the device lies flat. */
export const watchAttitude = (onChange: (attitude: Attitude | null) => void): (() => void) => {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  // Android leaves out each reading until its sensor has reported.
  const subscription = DeviceMotion.addListener((motion: Partial<DeviceMotionMeasurement>) => {
    const { accelerationIncludingGravity: total, acceleration: own } = motion;
    if (!total) return;
    onChange(
      attitudeOf({
        x: total.x - (own?.x ?? 0),
        y: total.y - (own?.y ?? 0),
        z: total.z - (own?.z ?? 0),
      }),
    );
  });
  return () => subscription.remove();
};
