module.exports = { preset: "jest-expo/android" };
