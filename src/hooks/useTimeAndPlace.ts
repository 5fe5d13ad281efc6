import { useEffect, useState } from "react";

import { timeAndPlaceAt } from "../evidence";
import { readClock } from "../services";
import { currentSensors, useSensors } from "../stores";
import type { StampTimeAndPlace } from "../validation";

const timeAndPlaceNow = (): StampTimeAndPlace => timeAndPlaceAt(currentSensors(), readClock());

/** What a press would freeze now. It follows each fix, and each second of the clock. */
export const useTimeAndPlace = (): StampTimeAndPlace => {
  const [timeAndPlace, setTimeAndPlace] = useState(timeAndPlaceNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const update = (): void => {
      clearTimeout(timer);
      timer = setTimeout(update, 1000 - (Date.now() % 1000));
      setTimeAndPlace(timeAndPlaceNow());
    };
    update();
    const unsubscribe = useSensors.subscribe(update);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return timeAndPlace;
};
