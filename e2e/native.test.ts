import { execFileSync } from "node:child_process";
import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import { join, resolve } from "node:path";

import { Language, Parser } from "web-tree-sitter";

import { scratchFolder } from "../jest/judges";
import { PAGE_PATH } from "../verifier/page-path";

// What can be checked of the phone builds without a phone SDK. Nothing here compiles native code.

const MODULE = "modules/capture-support";
const HERMES_MAGIC = "c61fbc03c103191f";
const env = {
  ...process.env,
  NODE_ENV: "production",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
};

const run = (args, cwd = ".", settings = {}) =>
  execFileSync("npx", args, {
    cwd,
    env: { ...env, ...settings },
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: 1 << 26,
  });
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

test.each(["ios", "android"])(
  "the %s bundle exports as Hermes bytecode, with none of the browser's extras",
  (platform) => {
    const folder = `dist/${platform}`;
    run(["expo", "export", "--platform", platform, "--output-dir", folder]);
    const bundles = filesIn(folder, ".hbc").map((path) => readFileSync(path));
    expect(bundles.map((bundle) => bundle.toString("hex", 0, 8))).toEqual([HERMES_MAGIC]);
    const mentions = (text) => bundles[0].includes(text);
    expect(["NotoSansSC", "MediaStreamTrackProcessor", "createSHA256"].filter(mentions)).toEqual(
      [],
    );
    const page = readFileSync(PAGE_PATH);
    const assets = filesIn(join(folder, "assets"), "").map((path) => readFileSync(path));
    expect(assets.filter((asset) => asset.equals(page))).toHaveLength(1);
    expect([mentions("RNZipArchive"), mentions("wasm-unsafe-eval")]).toEqual([true, false]);
    expect([mentions("CaptureSupport"), mentions("ellipsoidToEgm96")]).toEqual([
      true,
      platform === "android",
    ]);
  },
  600_000,
);

describe("the generated native projects", () => {
  let read;
  beforeAll(() => {
    const copy = scratchFolder();
    for (const name of [
      "app.config.ts",
      "package.json",
      "tailwind.palette.json",
      "assets",
      "modules",
    ])
      cpSync(name, join(copy, name), { recursive: true });
    symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
    run(["expo", "prebuild", "--no-install"], copy, {
      EXPO_PUBLIC_GOOGLE_MAPS_KEY: "shared-key",
      EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: "ios-key",
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: "",
    });
    read = (path) => readFileSync(join(copy, path), "utf8");
  }, 300_000);

  test("iOS has our permission texts, and nothing in the background", () => {
    const plist = read("ios/EvidenceCamera/Info.plist");
    for (const use of ["Camera", "Microphone", "LocationWhenInUse", "PhotoLibraryAdd"]) {
      expect(plist).toMatch(
        new RegExp(`<key>NS${use}UsageDescription</key>\\s*<string>(?!Allow )[^<]*(capture|video)`),
      );
    }
    expect(plist).not.toMatch(/NSLocationAlways|UIBackgroundModes/);
    expect(
      JSON.parse(read("ios/Podfile.properties.json"))["expo.camera.barcode-scanner-enabled"],
    ).toBe("false");
  });

  test("Android has no backup, no background location, no reading of media and no ML Kit", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    const lines = manifest.match(/<uses-permission [^>]*>/g);
    const named = (wanted) =>
      lines
        .filter((line) => line.includes('tools:node="remove"') === !wanted)
        .map((line) => /permission\.(\w+)/.exec(line)[1]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(named(true)).toEqual(
      expect.arrayContaining(["CAMERA", "RECORD_AUDIO", "ACCESS_FINE_LOCATION"]),
    );
    expect(
      named(true).filter((name) => /BACKGROUND|FOREGROUND_SERVICE|READ_MEDIA|ACTIVITY/.test(name)),
    ).toEqual([]);
    expect(named(false)).toEqual(
      expect.arrayContaining(["ACCESS_BACKGROUND_LOCATION", "ACTIVITY_RECOGNITION"]),
    );
    const properties = read("android/gradle.properties");
    for (const scanner of ["barcode", "document"])
      expect(properties).toContain(`expo.camera.${scanner}-scanner-enabled=false`);
  });

  test("a Maps SDK gets its own key, or else the shared one", () => {
    expect(read("ios/EvidenceCamera/Info.plist")).toMatch(/GMSApiKey<\/key>\s*<string>ios-key</);
    expect(read("android/app/src/main/AndroidManifest.xml")).toContain(
      'geo.API_KEY" android:value="shared-key"',
    );
  });

  test("every library that uses Media3 gets the same version", () => {
    const [, version] = /androidxMedia3Version = "(.*)"/.exec(
      readFileSync("node_modules/expo-audio/android/build.gradle", "utf8"),
    );
    expect(read("android/gradle.properties")).toContain(`media3Version=${version}`);
  });
});

test.each([
  ["apple", "CaptureSupportModule"],
  ["android", "evidence.capturesupport.CaptureSupportModule"],
])("autolinking finds the module for %s, and no update or reporting service", (platform, name) => {
  const { modules } = JSON.parse(
    run(["expo-modules-autolinking", "resolve", "--platform", platform, "--json"]),
  );
  expect(
    JSON.stringify(modules.find(({ packageName }) => packageName === "capture-support")),
  ).toContain(name);
  expect(
    modules
      .map(({ packageName }) => packageName)
      .filter((linked) => /^expo-(updates|insights|observe|app-metrics|eas-client)$/.test(linked)),
  ).toEqual([]);
});

test.each([
  ["swift", ".swift"],
  ["kotlin", ".kt"],
])("the %s parses, and has each function that the TypeScript calls", async (grammar, ending) => {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      readFileSync(require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)),
    ),
  );
  expect(parser.parse("class { (").rootNode.hasError).toBe(true);

  const sources = filesIn(MODULE, ending).map((path) => ({
    path,
    text: readFileSync(path, "utf8"),
  }));
  const faults = sources.flatMap(({ path, text }) => {
    const { rootNode } = parser.parse(text);
    return rootNode.hasError
      ? [
          path,
          ...rootNode
            .descendantsOfType("ERROR")
            .map((node) => `line ${node.startPosition.row + 1}`),
        ]
      : [];
  });
  expect(faults).toEqual([]);

  const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();
  const declared = namesIn(readFileSync(`${MODULE}/index.ts`, "utf8"), /^ {2}(\w+)\(/gm);
  expect(declared).toContain("burnIn");
  expect(namesIn(sources.map(({ text }) => text).join(), /AsyncFunction\("(\w+)"\)/g)).toEqual(
    declared,
  );
});
