const transformIgnorePatterns = [
  "node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@quidone|@sayem314|uuid)/)",
];

// *.test.ts files do not import React Native, so they run once.
const logicProject = {
  displayName: "logic",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  transformIgnorePatterns,
};

// *.test.tsx files run under the React Native preset of each platform.
const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: platform, platforms: ["android", "ios", "native"] },
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: ["<rootDir>/test/**/*.test.tsx"],
  setupFilesAfterEnv: [
    "<rootDir>/test/setup.js",
    "<rootDir>/test/support/environment.js",
  ],
  transformIgnorePatterns,
});

const threshold = { lines: 95, branches: 90 };

module.exports = {
  projects: [logicProject, ...["ios", "android"].map(createPlatformProject)],
  testTimeout: 60_000,
  collectCoverageFrom: ["src/{core,atoms,models}/**/*.ts", "!**/*.d.ts"],
  coverageReporters: ["text-summary", "html"],
  coverageThreshold: {
    "./src/core/": threshold,
    "./src/atoms/": threshold,
    "./src/models/": threshold,
  },
};
