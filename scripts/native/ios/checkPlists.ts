import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "plist";
import * as v from "valibot";

import { APP_DIRECTORY, listFiles } from "./projectFiles";

// The icon font's pod copies its file into the bundle.
const FONT_DIRECTORIES = [
  "assets/fonts",
  "node_modules/@react-native-vector-icons/material-design-icons/fonts",
];

function createListSchema(expectedItems: string[]): v.GenericSchema<string[]> {
  const expectedText = expectedItems.toSorted().join(", ");
  return v.pipe(
    v.array(v.string()),
    v.check(
      (items) => items.toSorted().join(", ") === expectedText,
      ({ input }) =>
        `Expected ${expectedText} but received ${input.join(", ")}`,
    ),
  );
}

function createInfoSchema(): v.GenericSchema {
  const DescriptionSchema = v.pipe(v.string(), v.nonEmpty());
  const SceneSchema = v.object({
    UISceneDelegateClassName: v.literal("$(PRODUCT_MODULE_NAME).SceneDelegate"),
  });
  const fontNames = FONT_DIRECTORIES.flatMap((directory) =>
    listFiles(directory, ".ttf"),
  ).map((filePath) => path.basename(filePath));
  return v.object({
    NSAlarmKitUsageDescription: DescriptionSchema,
    NSMotionUsageDescription: DescriptionSchema,
    UIAppFonts: createListSchema(fontNames),
    UIApplicationSceneManifest: v.object({
      UISceneConfigurations: v.object({
        UIWindowSceneSessionRoleApplication: v.tuple([SceneSchema]),
      }),
    }),
    UIBackgroundModes: createListSchema(["audio"]),
    UISupportedInterfaceOrientations: createListSchema([
      "UIInterfaceOrientationPortrait",
    ]),
    // React Native's StatusBar requires false.
    UIViewControllerBasedStatusBarAppearance: v.literal(false),
  });
}

function checkPlist(fileName: string, schema: v.GenericSchema): string[] {
  const filePath = path.join(APP_DIRECTORY, fileName);
  const { issues = [] } = v.safeParse(
    schema,
    parse(readFileSync(filePath, "utf8")),
  );
  return issues.map(
    (issue) => `${filePath}: ${v.getDotPath(issue)}: ${issue.message}`,
  );
}

export function checkPlists(): string[] {
  return [
    ...checkPlist("Info.plist", createInfoSchema()),
    ...checkPlist(
      "Sunstep.entitlements",
      v.object({
        "com.apple.developer.usernotifications.time-sensitive": v.literal(true),
      }),
    ),
    ...checkPlist(
      "PrivacyInfo.xcprivacy",
      v.object({
        NSPrivacyAccessedAPITypes: v.pipe(v.array(v.unknown()), v.nonEmpty()),
        NSPrivacyCollectedDataTypes: v.strictTuple([]),
        NSPrivacyTracking: v.literal(false),
      }),
    ),
  ];
}
