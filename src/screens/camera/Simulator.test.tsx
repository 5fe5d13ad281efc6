import { cameraReady, expectText, openApp, press } from "../../../jest/phone/drive";

jest.mock("expo-device", () => ({ isDevice: false, manufacturer: "Acme", modelName: "Simulator" }));

test("leaving practice on a simulator shows the card again", async () => {
  await openApp();
  await press("start-practice");
  await cameraReady();
  await press("leave-practice");
  await expectText("camera-trouble", /No camera found/);
});
