require("react-native-gesture-handler/jestSetup");
require("react-native-reanimated").setUpTests();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("react-native-localize", () =>
  require("react-native-localize/mock/jest"),
);
