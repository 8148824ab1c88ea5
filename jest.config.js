// These ship untranspiled.
const SOURCE_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify",
  "@bugsnag",
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/native/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/native/setup.js"],
  // The source, as Metro takes it: the CommonJS build loses its worklets.
  moduleNameMapper: {
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`node_modules/(?!${SOURCE_PACKAGES.join("|")})`],
});

// The first test pays for transpiling React Native.
export default {
  projects: ["ios", "android"].map(projectFor),
  testTimeout: 180_000,
};
