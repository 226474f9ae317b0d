import { checkPlists } from "./checkPlists";
import { checkModuleSelectors, checkSwiftSyntax } from "./checkSources";
import { checkXcodeProject } from "./checkXcodeProject";

/** Returns a message for each problem in the iOS project that can be found without Xcode. */
export function checkIos(): string[] {
  return [
    ...checkSwiftSyntax(),
    ...checkModuleSelectors(),
    ...checkXcodeProject(),
    ...checkPlists(),
  ];
}
