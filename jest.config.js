const inNode = {
  testEnvironment: "node",
  transform: {
    "\\.m?js$": ["babel-jest", { caller: { name: "metro", platform: "android", isServer: true } }],
  },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...inNode,
      displayName: "logic",
      testMatch: ["<rootDir>/tests/{rules,storage,playback,phone,native}/**/*.test.js"],
    },
    {
      ...require("./tests/support/screens/project"),
      displayName: "screens",
      testMatch: ["<rootDir>/tests/screens/**/*.test.js", "<rootDir>/tests/**/*.screens.test.js"],
    },
    {
      ...inNode,
      displayName: "browser",
      testMatch: ["<rootDir>/tests/browser/**/*.test.js", "<rootDir>/tests/**/*.browser.test.js"],
    },
  ],
};
