import { execFileSync } from "node:child_process";

import type { LaunchOptions } from "playwright-core";

/** How the tests and the benchmark start the system's Chromium, with a Y4M file as its camera. */
export const chromiumOptions = (cameraFile?: string): LaunchOptions => ({
  executablePath: execFileSync("sh", ["-c", 'command -v "${CHROMIUM:-chromium}"'], {
    encoding: "utf8",
  }).trim(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    ...(cameraFile
      ? ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${cameraFile}`]
      : []),
  ],
});
