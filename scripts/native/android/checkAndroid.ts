import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { codegenConfig } from "../../../package.json";
import { type AutolinkingConfig, checkAutolinking } from "./checkAutolinking";
import { checkManifest } from "./checkManifest";
import { checkNotificationActions } from "./checkNotification";
import {
  checkResources,
  checkToneMapping,
  checkXmlSyntax,
} from "./checkResources";
import { checkSpec } from "./checkSpec";
import { readSourceFiles } from "./sourceFiles";

function runPackageScript(script: string, scriptArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join("node_modules", script), ...scriptArguments],
    {
      encoding: "utf8",
    },
  );
}

/** Runs the two commands of React Native's Gradle plugin, and returns the Java sources. */
function generateJavaSpecs(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "sunstep-codegen-"));
  const schemaPath = path.join(outputDirectory, "schema.json");
  try {
    runPackageScript(
      "@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js",
      ["--platform=android", schemaPath, codegenConfig.jsSrcsDir],
    );
    runPackageScript("react-native/scripts/generate-specs-cli.js", [
      "--platform=android",
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return Object.values(readSourceFiles(path.join(outputDirectory, "java")));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns a message for each problem. The working directory must be the project root. */
export function checkAndroid(): string[] {
  const files = readSourceFiles("android/app/src/main");
  const { project, dependencies }: AutolinkingConfig = JSON.parse(
    runPackageScript("react-native/cli.js", ["config", "--platform=android"]),
  );
  return [
    ...generateJavaSpecs().flatMap((source) => checkSpec(source, files)),
    ...checkAutolinking(dependencies),
    ...checkXmlSyntax(files),
    ...checkManifest(files, project.android.packageName),
    ...checkResources(files, readdirSync("assets/tones")),
    ...checkToneMapping(files),
    ...checkNotificationActions(files),
  ];
}
