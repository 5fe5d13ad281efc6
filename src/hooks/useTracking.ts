import { useEffect } from "react";

import { createAddressFinder, trackPosition } from "../evidence";
import { addressSource, positionSource, practiceSource, readClock, watchOnline } from "../services";
import { useSettings, useSurroundings } from "../stores";

const ADDRESS_CHECK_MS = 1000;

// One for the whole run, so that leaving the screen does not reset its limits.
const findAddress =
  addressSource &&
  createAddressFinder(addressSource, (address) => useSurroundings.setState({ address }));

/** Follows the position, the network and the address while `active`. */
export const useTracking = (active: boolean): void => {
  const practice = useSurroundings((live) => live.practice);
  const showAddress = useSettings((settings) => settings.showAddress);

  useEffect(() => {
    if (!active) return;
    const { access, held } = useSurroundings.getState();
    return trackPosition(
      practice ? practiceSource : positionSource,
      readClock,
      { access, held },
      (position) => {
        // Between a change of mode and this effect's cleanup, the old source can still report.
        if (useSurroundings.getState().practice === practice) useSurroundings.setState(position);
      },
    );
  }, [active, practice]);

  useEffect(
    () => (active ? watchOnline((online) => useSurroundings.setState({ online })) : undefined),
    [active],
  );

  useEffect(() => {
    if (!active || !showAddress || !findAddress) return;
    const check = (): void => {
      const { held, online } = useSurroundings.getState();
      void findAddress(held, online, readClock());
    };
    const timer = setInterval(check, ADDRESS_CHECK_MS);
    const unsubscribe = useSurroundings.subscribe(check);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [active, showAddress]);
};
