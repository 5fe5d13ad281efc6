import { Component } from "react";

import { cacheFile, phone } from "./phone";

export const answer = (permission) => async () => ({ granted: phone.granted[permission] });

export const request = (permission) => () => {
  phone.asked.push(permission);
  return answer(permission)();
};

export const Camera = {
  getCameraPermissionsAsync: answer("camera"),
  requestCameraPermissionsAsync: request("camera"),
  getMicrophonePermissionsAsync: answer("microphone"),
  requestMicrophonePermissionsAsync: request("microphone"),
};

export class CameraView extends Component {
  componentDidMount() {
    phone.camera = this;
    setTimeout(() => this.props.onCameraReady());
  }
  componentWillUnmount() {
    if (phone.camera === this) phone.camera = null;
    clearInterval(this.reports);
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
