const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// A folder may import from its own row and the rows below it.
const LAYERS = [
  ["index.js", "App.js", "runtime.js"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["context"],
  ["ui"],
  ["playback"],
  ["storage"],
  ["rules"],
  ["device"],
  ["constants", "utils"],
];
const TOOLING = ["tests", "scripts"];

const zones = LAYERS.map((layer, depth) => ({
  target: layer,
  from: [...LAYERS.slice(0, depth).flat(), ...TOOLING],
  message: "Imports point down the list of layers in eslint.config.js.",
}));
zones.push({
  target: ["playback", "storage", "rules"],
  from: "device",
  message: "The core is handed its device.",
});

const LOCAL_DATE_FIELD = "/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes)$|^toLocale(Date|Time)/";

module.exports = [
  { ignores: ["dist/", ".expo/", ".cache/", "android/", "ios/"] },
  ...expo,
  {
    settings: {
      "import/resolver": { node: { extensions: [".js", ".android.js", ".web.js", ".mjs"] } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "func-style": ["error", "declaration", { allowArrowFunctions: true }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    ignores: TOOLING.map((folder) => `${folder}/**`),
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: `MemberExpression[property.name=${LOCAL_DATE_FIELD}]`,
          message: "Hermes keeps the old zone after a change. Use rules/calendar.js.",
        },
      ],
    },
  },
  {
    files: ["playback/**", "storage/**", "rules/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Use the device's clock." },
        { object: "Math", property: "random", message: "Use the device's random source." },
      ],
    },
  },
  {
    files: ["*.config.js", "lib/**", "scripts/**", "tests/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
];
