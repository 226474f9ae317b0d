import { existsSync } from "node:fs";
import path from "node:path";

import {
  type PBXBuildFile,
  PBXFileReference,
  XcodeProject,
} from "@bacons/xcode";

import { TONES } from "../../../src/models/Tone";
import { APP_DIRECTORY, listFiles } from "./projectFiles";

const PROJECT_PATH = "ios/Sunstep.xcodeproj/project.pbxproj";

// These are newer than the deployment target, where a strong link would crash at launch.
const WEAK_FRAMEWORKS = [
  "ActivityKit.framework",
  "AlarmKit.framework",
  "AppIntents.framework",
];

// The podspec of react-native-sound omits it, and Objective-C++ imports are not linked automatically.
const AUDIO_FRAMEWORK = "AVFoundation.framework";

function getFilePaths(buildFiles: PBXBuildFile[]): string[] {
  return buildFiles.flatMap(({ props: { fileRef } }) =>
    PBXFileReference.is(fileRef)
      ? path.relative(".", fileRef.getRealPath())
      : [],
  );
}

function findMissingNames(
  buildFiles: PBXBuildFile[],
  expectedNames: string[],
): string[] {
  const names = getFilePaths(buildFiles).map((filePath) =>
    path.basename(filePath),
  );
  return expectedNames.filter((name) => !names.includes(name));
}

function checkBuildPhase(
  phaseName: string,
  buildFiles: PBXBuildFile[],
  expectedPaths: string[],
): string[] {
  const filePaths = getFilePaths(buildFiles);
  return [
    ...filePaths
      .filter((filePath) => !existsSync(filePath))
      .map(
        (filePath) => `${phaseName} references the missing file ${filePath}`,
      ),
    ...expectedPaths
      .filter((filePath) => !filePaths.includes(filePath))
      .map((filePath) => `${phaseName} does not include ${filePath}`),
  ];
}

export function checkXcodeProject(): string[] {
  const target = XcodeProject.open(PROJECT_PATH).rootObject.getMainAppTarget();
  if (!target) {
    return [`${PROJECT_PATH}: the app target is missing`];
  }
  const frameworks = target.getFrameworksBuildPhase().props.files;
  const weakFrameworks = frameworks.filter(({ props }) =>
    props.settings?.ATTRIBUTES?.includes("Weak"),
  );

  return [
    ...checkBuildPhase(
      "Sources",
      target.getSourcesBuildPhase().props.files,
      listFiles(APP_DIRECTORY, ".swift", ".mm"),
    ),
    ...checkBuildPhase(
      "Resources",
      target.getResourcesBuildPhase().props.files,
      [
        ...listFiles(APP_DIRECTORY, ".storyboard", ".xcassets", ".xcprivacy"),
        ...listFiles("assets/fonts", ".ttf"),
        ...TONES.map(({ file }) => path.join("assets/tones", file)),
      ],
    ),
    ...findMissingNames(frameworks, [AUDIO_FRAMEWORK]).map(
      (name) => `${name} is not linked`,
    ),
    ...findMissingNames(weakFrameworks, WEAK_FRAMEWORKS).map(
      (name) => `${name} is not weakly linked`,
    ),
    ...target.props.buildConfigurationList.props.buildConfigurations
      .filter(
        ({ props }) =>
          !existsSync(`ios/${props.buildSettings.CODE_SIGN_ENTITLEMENTS}`),
      )
      .map(
        ({ props }) => `CODE_SIGN_ENTITLEMENTS of ${props.name} names no file`,
      ),
  ].map((problem) => `${PROJECT_PATH}: ${problem}`);
}
