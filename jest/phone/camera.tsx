import { Component } from "react";

import { cacheFile, isAndroid, phone, setAppState } from "./phone";

/** `phone.granted` holds true, false, or the answer that the user will give: "allow" or "refuse". */
export const answer = (permission) => async () => ({
  granted: phone.granted[permission] === true,
  canAskAgain: phone.granted[permission] !== false,
});

export const request = (permission) => async () => {
  phone.asked.push(permission);
  // Android's prompt is another activity, so the app leaves the front and comes back.
  if (isAndroid) setAppState("background");
  await new Promise((resolve) => setTimeout(resolve, 20));
  if (phone.granted[permission] === "allow") phone.granted[permission] = true;
  // iOS asks once. Android asks again after a prompt that was dismissed.
  else if (!isAndroid && phone.granted[permission] === "refuse") phone.granted[permission] = false;
  if (isAndroid) setAppState("active");
  return answer(permission)();
};

export const Camera = {
  getCameraPermissionsAsync: answer("camera"),
  requestCameraPermissionsAsync: request("camera"),
  getMicrophonePermissionsAsync: answer("microphone"),
  requestMicrophonePermissionsAsync: request("microphone"),
};

let droppingView = false;

export class CameraView extends Component {
  componentDidMount() {
    phone.camera = this;
    // Android drops the old view after it has made the new one, and that unbinds both.
    if (!(isAndroid && droppingView)) setTimeout(() => this.props.onCameraReady());
  }
  componentWillUnmount() {
    if (phone.camera === this) phone.camera = null;
    clearInterval(this.reports);
    droppingView = true;
    queueMicrotask(() => (droppingView = false));
  }
  async takePictureAsync() {
    return { uri: cacheFile(await phone.sensor()) };
  }
  recordAsync() {
    if (!this.props.mute && !phone.granted.microphone)
      return Promise.reject(new Error("Missing permissions: RECORD_AUDIO"));
    const start = performance.now();
    this.reports = setInterval(
      () =>
        this.props.onRecordingProgress({
          duration: (performance.now() - start) / 1000,
          fileSize: phone.clip.length,
        }),
      100,
    );
    return new Promise((resolve) => (this.finish = () => resolve({ uri: cacheFile(phone.clip) })));
  }
  stopRecording() {
    clearInterval(this.reports);
    this.finish?.();
    this.finish = undefined;
  }
  render() {
    return null;
  }
}
