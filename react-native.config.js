module.exports = {
  dependencies: {
    // Android rings through the app's own module. This package would add the INTERNET permission.
    "react-native-notify-kit": { platforms: { android: null } },
  },
};
