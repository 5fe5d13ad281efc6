import { screen, waitFor } from "@testing-library/react-native";

import { readStamp } from "../../../jest/judges";
import {
  expectText,
  openCamera,
  pause,
  press,
  setClock,
  shoot,
  trueTime,
} from "../../../jest/phone/drive";
import { isAndroid, phone, sendFix } from "../../../jest/phone/phone";

const DAY_MS = 86_400_000;

const sendLiveFixes = async () => {
  for (let fix = 0; fix < 3; fix += 1) {
    sendFix({ at: trueTime() });
    await pause(250);
  }
};

test("a clock set back just after a fix is marked, with the coordinates overlay off too", async () => {
  await openCamera({ showCoords: false });
  sendFix();
  setClock(-3 * DAY_MS);
  const { path, manifest } = await shoot();
  expect(manifest).toMatchObject({ clockStatus: "differs", locationStatus: "fresh" });
  expect(manifest.clockOffsetMs / DAY_MS).toBeCloseTo(-3);
  expect(await readStamp(path)).toContain("clock 3 d behind GPS");

  await press("open-gallery");
  await press("capture-tile");
  await expectText("capture-facts", /Clock:clock 3 d behind GPS/);
  await press("verify-capture");
  await waitFor(() => expect(screen.getByText(/clock was 3 d behind GPS time/)).toBeOnTheScreen());
});

test("a clock set back is marked where fixes follow it, and the bar says what to do", async () => {
  await openCamera();
  await waitFor(() => expect(phone.stores.clock.size).toBe(1));
  setClock(-3 * DAY_MS);
  sendFix();
  expect((await shoot()).manifest).toMatchObject({
    clockStatus: "setBack",
    locationStatus: "fresh",
    stampLines: expect.arrayContaining(["clock set back 3 d"]),
  });
  await expectText("fix-state", /GPS fresh.*clock set back.*3 d/);
  await press("fix-state");
  await expectText("dialog", /^This device's clock is earlier.*to automatic/);
});

test.each([
  [17_000, "17 s"],
  [7_200_000, "2 h"],
])(
  "with live fixes a clock %d ms fast is marked, and the position is fresh",
  async (offsetMs, amount) => {
    await openCamera();
    setClock(offsetMs);
    await sendLiveFixes();
    expect((await shoot()).manifest).toMatchObject({
      locationStatus: "fresh",
      stampLines: [expect.any(String), `clock ${amount} ahead of GPS`, "51.477880, -0.001470 ±5 m"],
    });
  },
);

test("only Android's satellite clock confirms the time, or contradicts it with no fix", async () => {
  await openCamera();
  const statuses = [];
  for (const offsetMs of [800, 300_000]) {
    phone.satelliteOffsetMs = offsetMs;
    await pause(1200);
    statuses.push((await shoot()).manifest.clockStatus);
  }
  expect(statuses).toEqual(isAndroid ? ["confirmed", "differs"] : ["unchecked", "unchecked"]);
});

test.each([
  ["a tower's guess", 0, { accuracy: 3100 }, 1],
  ["a cached fix from 45 minutes ago", 12_000, {}, -2_700_000],
])("%s does not replace a better fix", async (_what, ageMs, other, datedMs) => {
  await openCamera();
  sendFix({ lat: 10, at: Date.now() - ageMs });
  sendFix({ lat: 30, at: Date.now() + datedMs, ...other });
  expect((await shoot()).manifest.location.lat).toBe(10);
});
