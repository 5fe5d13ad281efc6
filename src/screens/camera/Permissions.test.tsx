import { waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import {
  cameraReady,
  expectText,
  openApp,
  openCamera,
  pause,
  press,
} from "../../../jest/phone/drive";
import { isAndroid, phone } from "../../../jest/phone/phone";

const timesAsked = (permission) => phone.asked.filter((each) => each === permission).length;

test("after practice, a camera that is allowed later brings the questions for location and sound", async () => {
  phone.granted = { camera: false, microphone: "allow", location: "allow" };
  await openApp({ onboarded: false });
  await press("onboarding-next");
  await press("start-practice");
  await cameraReady();
  expect(phone.asked).toEqual([]);

  phone.granted.camera = true;
  await press("leave-practice");
  await waitFor(() => expect(phone.granted.location).toBe(true));
  await cameraReady();
  await press("mode-toggle");
  await waitFor(() => expect(phone.granted.microphone).toBe(true));
  await cameraReady();
  expect([phone.camera.props.mute, phone.asked]).toEqual([false, ["location", "microphone"]]);
});

test("when 'Allow once' has lapsed, opening the camera asks again", async () => {
  await openCamera();
  await press("open-settings");
  Object.assign(phone.granted, { camera: "allow", location: "allow" });
  await press("back");
  await waitFor(() => expect(phone.granted.location).toBe(true));
  await cameraReady();
  expect(phone.granted.camera).toBe(true);
});

test("a refusal is not asked again until the bar is pressed, which then leads to the settings", async () => {
  phone.granted.location = "refuse";
  await openApp();
  await expectText("fix-state", "Location off");
  await pause(500);
  expect(timesAsked("location")).toBe(1);
  await press("fix-state");
  await expectText("dialog", /Location is off/);
  expect(timesAsked("location")).toBe(isAndroid ? 2 : 1);
  await press("confirm");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});
