import { type PositionSource, practiceReading } from "../../evidence";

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
