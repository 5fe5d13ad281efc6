const plainTypeScript = {
  testEnvironment: "node",
  transform: { "\\.[jt]s$": "<rootDir>/jest/esbuild-transform.js" },
  // The small build that the app uses is an ES module only.
  moduleNameMapper: { "^@zip.js/zip.js/.+": "@zip.js/zip.js" },
  transformIgnorePatterns: [
    "/node_modules/(?!(@exodus/bytes|@noble|jsonc-parser|p-limit|yocto-queue)/)",
  ],
};

/** The phone's own code with real Skia. Only the native boundary is replaced. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/jest/skia-environment.js",
  resolver: "react-native-reanimated/jest/resolver.js",
  testMatch: [
    "<rootDir>/src/{actions,app,components,hooks,screens,services,stores}/**/*.test.{ts,tsx}",
  ],
  globalSetup: "<rootDir>/scripts/build-verifier-page.js",
  setupFiles: [
    "@shopify/react-native-skia/jestSetup.js",
    "react-native-gesture-handler/jestSetup.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/jest/phone/setup.ts"],
  transform: { "\\.(html|ttf|wav)$": "<rootDir>/jest/asset-transform.js" },
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nativewind|@exodus|@noble|jsonc-parser|p-limit|yocto-queue|react-error-boundary))",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: { "\\.css$": "<rootDir>/jest/empty.js" },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...plainTypeScript,
      displayName: "rules",
      setupFiles: ["<rootDir>/jest/web-worker.ts"],
      testMatch: [
        "<rootDir>/{src/browser,src/evidence,src/locales,src/utils,verifier}/**/*.test.ts",
      ],
    },
    phone("ios"),
    phone("android"),
    { ...plainTypeScript, displayName: "e2e", testMatch: ["<rootDir>/e2e/**/*.test.ts"] },
  ],
};
