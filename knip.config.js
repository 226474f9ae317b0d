module.exports = {
  entry: ["src/core/platform/alarmServices.{android,ios}.ts"],
  // Metro resolves this import to the file of the platform.
  ignoreUnresolved: ["./src/core/platform/alarmServices"],
  // The Babel preset inserts imports of the first, and vite.config.mts aliases the second.
  ignoreDependencies: ["@babel/runtime", "react-native-web"],
};
