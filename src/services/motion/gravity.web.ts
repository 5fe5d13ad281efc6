import { attitudeOf } from "./attitude";
import type * as Phone from "./gravity";

// Browsers disagree on the sign of gravity. The roll is the same either way, and only it is used.
export const watchAttitude: typeof Phone.watchAttitude = (onChange) => {
  const listener = ({ accelerationIncludingGravity: total }: DeviceMotionEvent): void => {
    if (typeof total?.x === "number")
      onChange(attitudeOf({ x: total.x, y: total.y ?? 0, z: total.z ?? 0 }));
  };
  addEventListener("devicemotion", listener);
  return () => removeEventListener("devicemotion", listener);
};
