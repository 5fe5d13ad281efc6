import { spawnSync } from "node:child_process";

export const ENGINE_PROGRAMS = {
  Chromium: [],
  Firefox: ["firefox-esr"],
  WebKit: ["WebKitWebDriver", "xvfb-run", "xauth"],
};

export const pathOf = (program) =>
  spawnSync("sh", ["-c", 'command -v "$0"', program], { encoding: "utf8" }).stdout.trim();

export const lackingFor = (engine) => ENGINE_PROGRAMS[engine].filter((program) => !pathOf(program));
