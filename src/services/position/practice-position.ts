import { practiceReading } from "../../evidence";
import type { PositionSource } from "./tracker";

export const practiceSource: PositionSource = {
  access: async () => "precise",
  watch: (onReading) => {
    const step = (): void => onReading(practiceReading(Date.now()));
    const timer = setInterval(step, 1000);
    step();
    return () => clearInterval(timer);
  },
  readOnce: async () => practiceReading(Date.now()),
};
