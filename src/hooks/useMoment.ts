import { useEffect, useState } from "react";

import { momentAt } from "../evidence";
import { readClock } from "../services";
import { currentSurroundings, useSurroundings } from "../stores";
import type { StampMoment } from "../validation";

const momentNow = (): StampMoment => momentAt(currentSurroundings(), readClock());

/** What a press would freeze now. It follows each fix, and each second of the clock. */
export const useMoment = (): StampMoment => {
  const [moment, setMoment] = useState(momentNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const update = (): void => {
      clearTimeout(timer);
      timer = setTimeout(update, 1000 - (Date.now() % 1000));
      setMoment(momentNow());
    };
    update();
    const unsubscribe = useSurroundings.subscribe(update);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return moment;
};
