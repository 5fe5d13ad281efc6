import { type AudioPlayer, createAudioPlayer } from "expo-audio";

import click from "../../../assets/shutter.wav";
import { logError } from "../../utils";

let player: AudioPlayer | undefined;

export const playShutterSound = (): void => {
  // Letting go of the audio session after the click would silence the volume keys on iOS.
  const ready = (player ??= createAudioPlayer(click, { keepAudioSessionActive: true }));
  ready
    .seekTo(0)
    .then(() => ready.play())
    .catch(logError("playing the shutter sound"));
};
