import { checkAndroid } from "./native/android/checkAndroid";
import { checkIos } from "./native/ios/checkIos";

const problems = [
  ...checkAndroid().map((problem) => `Android: ${problem}`),
  ...checkIos().map((problem) => `iOS: ${problem}`),
];

if (problems.length > 0) {
  console.error(problems.join("\n"));
  process.exitCode = 1;
} else {
  console.log("The Android and iOS projects pass their static checks.");
}
