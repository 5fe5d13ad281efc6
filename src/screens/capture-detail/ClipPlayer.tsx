import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";
import Video, { type VideoRef } from "react-native-video";

import { useIsOnScreen } from "../../hooks";

type Props = { uri: string };

export const ClipPlayer = ({ uri }: Props): ReactElement => {
  const player = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const onScreen = useIsOnScreen();
  // The player's own controls start it without changing `paused`, so only a command stops it.
  useEffect(() => {
    if (!onScreen) player.current?.pause();
  }, [onScreen]);
  return (
    <Video
      ref={player}
      source={source}
      controls
      paused
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
};
