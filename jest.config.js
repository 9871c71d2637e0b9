const NATIVE_ADAPTER_DIRECTORY = "<rootDir>/src/platform/native/";
const ROOTS = ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/scripts"];

/** Screens, components and native adapters run once as each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: "@react-native/jest-preset",
    roots: ROOTS,
    haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
    resolver: "react-native-reanimated/jest/resolver.js",
    testMatch: ["**/*.test.tsx", `${NATIVE_ADAPTER_DIRECTORY}**/*.test.ts`],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/set-up-screen-tests.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: ["node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-navigation)"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "unit",
      roots: ROOTS,
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: [NATIVE_ADAPTER_DIRECTORY],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
