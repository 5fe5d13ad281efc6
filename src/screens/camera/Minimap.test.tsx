import { screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { expectText, openCamera, press } from "../../../jest/phone/drive";
import { phone, sendFix } from "../../../jest/phone/phone";
import { useSettings } from "../../stores";

afterEach(() => delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY);

const mapViews = () => screen.UNSAFE_queryAllByType("MapView");

test("with a key the map follows a fresh fix, and gives way to a notice offline", async () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = "test-key";
  await openCamera({ showMap: true });
  sendFix({ lat: 10, lon: 20 });
  await waitFor(() =>
    expect(mapViews()[0].props.region).toMatchObject({ latitude: 10, longitude: 20 }),
  );
  phone.network.emit({ isConnected: false });
  await expectText("minimap", "map unavailable");
  expect(mapViews()).toHaveLength(0);
});

test("without a key no map view is mounted", async () => {
  await openCamera({ showMap: true });
  sendFix();
  await expectText("fix-state", /GPS fresh/);
  await expectText("minimap", "map unavailable");
  expect(mapViews()).toHaveLength(0);
});

test("it is dragged to the nearest corner, and collapses", async () => {
  await openCamera({ showMap: true });
  const end = { translationX: -250, translationY: 400 };
  fireGestureHandler(getByGestureTestId("minimap-drag"), [{}, {}, end, end]);
  await press("minimap-toggle");
  await expectText("minimap", "");
  expect(useSettings.getState()).toMatchObject({ minimapCorner: "BL", minimapCollapsed: true });
});
