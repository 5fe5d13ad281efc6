import { useEffect } from "react";

import {
  addressSource,
  askUnlessRefused,
  createAddressFinder,
  positionSource,
  practiceSource,
  readClock,
  trackPosition,
  watchOnline,
} from "../services";
import { useSensors, useSettings } from "../stores";
import { logError } from "../utils";

const ADDRESS_CHECK_MS = 1000;

// One for the whole run, so that leaving the screen does not reset its limits.
const findAddress =
  addressSource &&
  createAddressFinder(addressSource, (address) => useSensors.setState({ address }));

/** Follows the position, the network and the address while `active`. */
export const useTracking = (active: boolean): void => {
  const practice = useSensors((live) => live.practice);
  const showAddress = useSettings((settings) => settings.showAddress);

  useEffect(() => {
    if (!active) return;
    if (!practice) askUnlessRefused("location").catch(logError("asking for location"));
    const { access, held, recent, lastLiveFix } = useSensors.getState();
    return trackPosition(
      practice ? practiceSource : positionSource,
      readClock,
      { access, held, recent, lastLiveFix },
      (position) => {
        // Between a change of mode and this effect's cleanup, the old source can still report.
        if (useSensors.getState().practice === practice) useSensors.setState(position);
      },
    );
  }, [active, practice]);

  useEffect(
    () => (active ? watchOnline((online) => useSensors.setState({ online })) : undefined),
    [active],
  );

  useEffect(() => {
    if (!active || !showAddress || !findAddress) return;
    const check = (): void => {
      const { held, online } = useSensors.getState();
      void findAddress(held, online, readClock());
    };
    const timer = setInterval(check, ADDRESS_CHECK_MS);
    const unsubscribe = useSensors.subscribe(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [active, showAddress]);
};
