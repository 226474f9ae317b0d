import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** The part of the output of `react-native config` that is checked. */
export interface AutolinkingConfig {
  project: { android: { packageName: string } };
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } | null } }
  >;
}

const FORBIDDEN_TEXTS = [
  {
    file: "build.gradle",
    text: "jcenter()",
    reason: "Gradle 9 has removed it",
  },
  {
    file: "src/main/AndroidManifest.xml",
    text: "android.permission.INTERNET",
    reason: "a release build has no network access",
  },
];

const REQUIRED_PACKAGES = [
  "@react-native-vector-icons/material-design-icons",
  "react-native-screens",
  "react-native-sensors",
  "react-native-sound",
];

function checkLibrary(name: string, sourceDirectory: string): string[] {
  return FORBIDDEN_TEXTS.filter(({ file, text }) => {
    const filePath = path.join(sourceDirectory, file);
    return (
      existsSync(filePath) && readFileSync(filePath, "utf8").includes(text)
    );
  }).map(
    ({ file, text, reason }) => `${name} has ${text} in ${file}, but ${reason}`,
  );
}

export function checkAutolinking(
  dependencies: AutolinkingConfig["dependencies"],
): string[] {
  return [
    ...REQUIRED_PACKAGES.filter(
      (name) => !dependencies[name]?.platforms.android,
    ).map((name) => `${name} is not autolinked`),
    ...Object.entries(dependencies).flatMap(([name, { platforms }]) =>
      platforms.android ? checkLibrary(name, platforms.android.sourceDir) : [],
    ),
  ];
}
