// The stored sample was written in this zone. Workers inherit it.
process.env.TZ = "America/New_York";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/components/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/components/setup.ts"],
  // The preset looks for Babel's settings in the working directory, which is the repository's root.
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: require.resolve("./babel.config.js"),
        caller: { name: "metro", bundler: "metro", platform },
      },
    ],
  },
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    "^axios$": require.resolve("axios"),
    "^uuid$": require.resolve("uuid"),
  },
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 120_000 };
