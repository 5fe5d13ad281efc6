const js = require("@eslint/js");
const jest = require("eslint-plugin-jest");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const reactNative = require("eslint-plugin-react-native");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["**/*.test.{ts,tsx}", "jest/**", "e2e/**"];
const PLATFORM = "^(react|expo|@expo|@shopify|@react|nativewind|zustand)";

/** Imports run one way: screens → hooks and stores → services → evidence → validation. */
const layer = (files, above, ...banned) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [`\\./(src/)?(${above.join("|")})(/|$)`, ...banned].map((regex) => ({ regex })) },
    ],
  },
});
const INTERFACE = ["app", "screens", "components"];
const GLUE = [...INTERFACE, "hooks", "stores"];

module.exports = typescript.config(
  { ignores: ["dist", "ios", "android", ".expo"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
    plugins: { react, "react-hooks": reactHooks, "react-native": reactNative },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      ...reactHooks.configs.recommended.rules,
      "react/prop-types": "off",
      "react-native/no-raw-text": ["error", { skip: ["Readout"] }],
      "react-native/no-color-literals": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: ["**/*.js", ...TESTS], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: TESTS,
    ...jest.configs["flat/recommended"],
    rules: {
      ...jest.configs["flat/recommended"].rules,
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*"] }],
    },
  },
  layer(["src/components/**"], ["app", "screens"]),
  layer(["src/hooks/**", "src/stores/**"], INTERFACE),
  layer(["src/services/**"], GLUE),
  layer(["src/evidence/**", "verifier/**"], [...GLUE, "services", "utils"], PLATFORM),
  layer(["src/validation/**"], [...GLUE, "services", "utils", "evidence"], PLATFORM),
  {
    files: ["src/evidence/**", "src/validation/**"],
    ignores: TESTS,
    rules: { "no-restricted-globals": ["error", "window", "document", "navigator", "process"] },
  },
);
