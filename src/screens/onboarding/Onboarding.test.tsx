import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { readStamp } from "../../../jest/judges";
import { cameraReady, expectText, openApp, press, shoot } from "../../../jest/phone/drive";
import { phone } from "../../../jest/phone/phone";

test("the four permissions are asked for in turn, and capture works with location denied", async () => {
  Object.assign(phone.granted, { camera: "allow", microphone: "allow", location: "refuse" });
  await openApp({ onboarded: false });
  expect(phone.excludedFromBackup).toEqual([expect.stringMatching(/documents$/)]);
  for (let step = 1; step <= 4; step += 1) {
    await press("onboarding-next");
    await waitFor(() => expect(phone.asked).toHaveLength(step));
  }
  expect(phone.asked).toEqual(["camera", "microphone", "location", "photos"]);
  await cameraReady();
  expect(await readStamp((await shoot()).path)).toContain("Location off");
});

test("a denied camera blocks, opens the system settings, and offers practice", async () => {
  phone.granted.camera = false;
  await openApp({ onboarded: false });
  await press("onboarding-next");
  await expectText("camera-trouble", /Camera access is off/);
  expect(screen.queryByTestId("onboarding-next")).toBeNull();
  fireEvent.press(screen.getByText("Open system settings"));
  expect(Linking.openSettings).toHaveBeenCalled();

  await press("start-practice");
  await cameraReady();
  const { path, manifest } = await shoot();
  expect(manifest).toMatchObject({ mocked: true, locationStatus: "fresh" });
  expect(await readStamp(path)).toContain("simulated");
});
