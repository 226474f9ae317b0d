import { XMLParser } from "fast-xml-parser";

import type { SourceFiles } from "./sourceFiles";

interface ManifestElement {
  name: string;
  exported?: string;
  directBootAware?: string;
  "intent-filter"?: { action: ManifestElement[] }[];
}

interface Manifest {
  "uses-permission": ManifestElement[];
  application: ManifestElement &
    Partial<Record<"activity" | "receiver" | "service", ManifestElement[]>>;
}

// The system alarm must be set again after each of these broadcasts.
const REQUIRED_RECEIVER_ACTIONS = [
  "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.LOCKED_BOOT_COMPLETED",
  "android.intent.action.MY_PACKAGE_REPLACED",
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  isArray: (tag) =>
    [
      "uses-permission",
      "activity",
      "receiver",
      "service",
      "intent-filter",
      "action",
    ].includes(tag),
});

function hasKotlinClass(files: SourceFiles, qualifiedName: string): boolean {
  const segments = qualifiedName.split(".");
  const source = files[`java/${segments.join("/")}.kt`] ?? "";
  return (
    new RegExp(`^package ${segments.slice(0, -1).join("\\.")}$`, "m").test(
      source,
    ) && new RegExp(`^class ${segments.at(-1)}\\b`, "m").test(source)
  );
}

function checkReceiverActions(receivers: ManifestElement[]): string[] {
  const actionNames = receivers
    .flatMap((receiver) => receiver["intent-filter"] ?? [])
    .flatMap(({ action }) => action.map(({ name }) => name));
  return REQUIRED_RECEIVER_ACTIONS.filter(
    (name) => !actionNames.includes(name),
  ).map((name) => `no receiver handles ${name}`);
}

export function checkManifest(
  files: SourceFiles,
  packageName: string,
): string[] {
  const manifest: Manifest = parser.parse(
    files["AndroidManifest.xml"],
  ).manifest;
  const { activity = [], receiver = [], service = [] } = manifest.application;
  const problems = checkReceiverActions(receiver);

  for (const { name } of [
    manifest.application,
    ...activity,
    ...receiver,
    ...service,
  ]) {
    if (!hasKotlinClass(files, packageName + name)) {
      problems.push(`manifest component ${name} has no Kotlin class`);
    }
  }
  for (const { name, exported, directBootAware } of [...receiver, ...service]) {
    if (exported !== "false") {
      problems.push(
        `${name} must set exported="false", or another app can start it`,
      );
    }
    if (directBootAware !== "true") {
      problems.push(
        `${name} must set directBootAware="true" to run before the first unlock`,
      );
    }
  }
  if (
    manifest["uses-permission"].some(
      ({ name }) => name === "android.permission.INTERNET",
    )
  ) {
    problems.push("only the debug manifest may request INTERNET");
  }
  return problems;
}
