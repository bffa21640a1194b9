// The native screens under Jest's Android preset.
const preset = require("jest-expo/android/jest-preset");

const SHIPPED_UNCOMPILED = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "standard-navigation",
];

module.exports = {
  preset: "jest-expo/android",
  resolver: "react-native-reanimated/jest/resolver",
  transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join("|")})`],
  moduleNameMapper: {
    // What Metro loads on a phone, and the only copy that is patched.
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/screens/setup.js"],
};
