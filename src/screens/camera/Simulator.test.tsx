import { fireEvent, screen } from "@testing-library/react-native";

import { cameraReady, expectText, openApp, press } from "../../../jest/phone/drive";

jest.mock("expo-device", () => ({ isDevice: false, manufacturer: "Acme", modelName: "Simulator" }));

test("leaving practice on a simulator shows the card again", async () => {
  await openApp();
  fireEvent(await screen.findByTestId("viewfinder"), "layout", {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  await press("start-practice");
  await cameraReady();
  await press("leave-practice");
  await expectText("camera-trouble", /No camera found/);
});
