import { useFocusEffect, useIsFocused } from "@react-navigation/native";

import { type Notice, placeNoticesOnScreen, useNotices } from "../stores";

/** The latest notice, for a screen that draws it in a place of its own. */
export const usePlacedNotice = (): Notice | null => {
  const focused = useIsFocused();
  useFocusEffect(placeNoticesOnScreen);
  return useNotices(({ notice, screensPlacing }) =>
    focused && screensPlacing > 0 ? notice : null,
  );
};
