// A zone other than UTC, so that a date that shifts with the time zone fails its test.
process.env.TZ = "Asia/Tokyo";

const NATIVE_ADAPTER_DIRECTORY = "<rootDir>/src/platform/native/";
const COMPILED_PACKAGES = "node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-navigation|image-dimensions)";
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
    transformIgnorePatterns: [COMPILED_PACKAGES],
  };
}

module.exports = {
  // With a cold cache, the first test of a screen transforms all of its modules.
  testTimeout: 300_000,
  projects: [
    {
      displayName: "unit",
      roots: ROOTS,
      testMatch: ["**/*.test.ts"],
      transformIgnorePatterns: [COMPILED_PACKAGES],
      testPathIgnorePatterns: [NATIVE_ADAPTER_DIRECTORY],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
