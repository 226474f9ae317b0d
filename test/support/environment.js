const { format } = require("node:util");

// Jest has no layout, and a swipeable row opens only after it has measured its views.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: () => ({ x: 0, y: 0, width: 0, height: 0, pageX: 0, pageY: 0 }),
}));

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const consoleMessages = [];

beforeEach(() => {
  jest.clearAllMocks();
  // Animations and toasts advance only when a test advances them.
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
  for (const method of ["error", "warn", "log"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...parts) => consoleMessages.push(format(...parts)));
  }
});

// Console output, such as a React warning, fails the test.
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
