const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const buildVerifierPage = require("./scripts/build-verifier-page");

// The page is an asset of the app, and every way of bundling the app loads this file first.
buildVerifierPage();

const config = getDefaultConfig(__dirname);

// Build settings are inlined into the cached code, so a changed one must not find the old cache.
const { EXPO_PUBLIC_GOOGLE_MAPS_KEY, EXPO_PUBLIC_VERIFIER_URL } = process.env;
config.cacheVersion = JSON.stringify([EXPO_PUBLIC_GOOGLE_MAPS_KEY, EXPO_PUBLIC_VERIFIER_URL]);

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
