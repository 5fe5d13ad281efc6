const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const buildVerifierPage = require("./scripts/build-verifier-page");

// The page is an asset of the app, and every way of bundling the app loads this file first.
buildVerifierPage();

const config = getDefaultConfig(__dirname);

// Build settings are inlined into the cached code, so a changed one must not find the old cache.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .sort(),
);

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
