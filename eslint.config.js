const js = require("@eslint/js");
const jest = require("eslint-plugin-jest");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const reactNative = require("eslint-plugin-react-native");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["**/*.test.{ts,tsx}", "jest/**", "e2e/**"];
const PLATFORM = "^(react|expo|@expo|@shopify|@react|nativewind|zustand$)";

/** Imports run one way: screens → hooks → actions → stores → services → evidence → validation. */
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
const GLUE = [...INTERFACE, "hooks", "actions", "stores"];
const BROWSER_ONLY = ["window", "document", "navigator", "Blob", "File", "crypto", "Worker"];
const TIMERS = ["setTimeout", "setInterval", "performance"];

/** `rules` are pairs of a selector and the reason that it is not allowed. */
const banSyntax = (files, ...rules) => ({
  files,
  ignores: TESTS,
  rules: {
    "no-restricted-syntax": [
      "error",
      { selector: "ExportAllDeclaration", message: "A barrel names its exports." },
      ...rules.map(([selector, message]) => ({ selector, message })),
    ],
  },
});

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
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*", "*.expect*"] }],
    },
  },
  layer(["src/components/**"], ["app", "screens"]),
  layer(["src/hooks/**"], INTERFACE),
  layer(["src/actions/**"], [...INTERFACE, "hooks"], "^react$"),
  layer(["src/stores/**"], [...INTERFACE, "hooks", "actions"]),
  layer(["src/services/**"], GLUE),
  layer(["src/browser/**", "verifier/**"], [...GLUE, "services"], PLATFORM),
  layer(["src/evidence/**"], [...GLUE, "services", "utils", "browser"], PLATFORM),
  layer(["src/validation/**"], [...GLUE, "services", "utils", "browser", "evidence"], PLATFORM),
  {
    files: ["src/evidence/**", "src/validation/**"],
    ignores: TESTS,
    rules: { "no-restricted-globals": ["error", "process", ...BROWSER_ONLY, ...TIMERS] },
  },
  banSyntax(["src/**"]),
  banSyntax(
    ["src/screens/**", "src/components/**"],
    ["MemberExpression[property.name='setState']", "Change a store through an action."],
  ),
  banSyntax(
    ["src/hooks/**"],
    ["ExportNamedDeclaration > VariableDeclaration > [id.name!=/^use/]", "Only hooks live here."],
  ),
);
