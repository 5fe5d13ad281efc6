import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import {
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { launch } from "../../src/app/launch";
import { captureFolder, captureIndex, captureQueue, refusedPermissions } from "../../src/services";
import {
  changeSettings,
  reloadSettings,
  useCamera,
  useNotices,
  useSensors,
} from "../../src/stores";
import { plainImage } from "../fixtures";
import { disk } from "./file-system";
import { phone } from "./phone";

configure({ asyncUtilTimeout: 20_000 });

let launched = false;

export const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** Stops the monotonic clock for the length of `act`, so that a slow machine cannot spread it out. */
export const atOneInstant = async (act) => {
  const [running, instant] = [performance.now, performance.now()];
  performance.now = () => instant;
  await act().finally(() => (performance.now = running));
};

const RealDate = Date;

/** Sets the device's clock this far from the true time. The monotonic clock does not move. */
export const setClock = (offsetMs) => {
  globalThis.Date = class extends RealDate {
    constructor(...given) {
      super(...(given.length > 0 ? given : [RealDate.now() + offsetMs]));
    }
    static now = () => RealDate.now() + offsetMs;
  };
};

export const trueTime = () => RealDate.now();

export const press = async (testID, at = 0) => {
  await waitFor(() => expect(screen.getAllByTestId(testID)[at]).toBeEnabled());
  fireEvent.press(screen.getAllByTestId(testID)[at]);
};

export const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

export const stampOnScreen = () => screen.getByTestId("stamp-preview").props["aria-label"];

/** Jest lays nothing out, so the viewfinder is given its size here. */
export const cameraReady = () =>
  waitFor(() => {
    fireEvent(screen.getByTestId("viewfinder"), "layout", {
      nativeEvent: { layout: { width: 390, height: 560 } },
    });
    screen.getByTestId("stamp-preview");
  });

export const openApp = async (settings = {}) => {
  phone.sensor ??= () => plainImage(1200, 900, "#9db8d2").jpeg().toBuffer();
  changeSettings({ onboarded: true, ...settings });
  await (launched ? captureQueue.recover() : launch());
  launched = true;
  render(<App />);
};

export const openCamera = async (settings) => {
  await openApp(settings);
  await cameraReady();
};

export const storedNames = () => readdirSync(join(disk.root, "documents/captures")).sort();

export const stored = ({ fileName }) => {
  const path = join(disk.root, "documents/captures", fileName);
  return { path, manifest: JSON.parse(readFileSync(`${path}.manifest.json`, "utf8")) };
};

/** Waits until `count` captures exist and none is being worked on, and gives the newest. */
export const settled = async (count) => {
  await waitFor(() =>
    expect([captureIndex.all().length, captureQueue.pending()]).toEqual([count, 0]),
  );
  return captureIndex.all()[0];
};

export const shoot = async () => {
  const before = captureIndex.all().length;
  await press("shutter");
  return stored(await settled(before + 1));
};

/** Makes one kind of call on the capture folder wait, for the names that `holds` accepts. It gives the release. */
export const holdFolder = (call, holds = () => true) => {
  let resolve;
  const promise = new Promise((release) => (resolve = release));
  const real = captureFolder[call];
  captureFolder[call] = async (name) => {
    if (holds(name)) await promise;
    return real(name);
  };
  return () => {
    captureFolder[call] = real;
    resolve();
  };
};

const volumeKeysGivenBack = () => waitFor(() => expect(phone.volumeKeysTaken).toBe(0));

afterEach(async () => {
  cleanup();
  globalThis.Date = RealDate;
  await pause(400);
  await volumeKeysGivenBack();
  Object.values(phone.stores).forEach((store) => store.clear());
  refusedPermissions.clear();
  reloadSettings();
  captureIndex.refresh();
  for (const store of [useCamera, useNotices, useSensors])
    store.setState(store.getInitialState(), true);
});
