import { readFileSync } from "node:fs";

import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { allGenerators } from "@react-native/codegen/lib/generators/RNCodegen";
import { TypeScriptParser } from "@react-native/codegen/lib/parsers/typescript/parser";

import { codegenConfig } from "../../../package.json";
import { APP_DIRECTORY, listFiles } from "./projectFiles";

const SPEC_PATH = "src/core/platform/native/NativeAlarmKitIOS.ts";
const MODULE_PATH = `${APP_DIRECTORY}/SystemAlarms/AlarmKitModule.mm`;
const BRIDGE_PATH = `${APP_DIRECTORY}/SystemAlarms/AlarmKitBridge.swift`;

registerDynamicLanguage({ swift });

export function checkSwiftSyntax(): string[] {
  return listFiles(APP_DIRECTORY, ".swift").flatMap((filePath) =>
    parse("swift", readFileSync(filePath, "utf8"))
      .root()
      // The parser represents a missing token as a node without text.
      .findAll({ rule: { any: [{ kind: "ERROR" }, { regex: "^$" }] } })
      .map(
        (node) =>
          `${filePath}:${node.range().start.line + 1}: Swift syntax error`,
      ),
  );
}

/** Returns the selector of each Objective-C method that settles a promise. */
function getPromiseSelectors(source: string): string[] {
  return [...source.matchAll(/^- \(void\)[^;{]+\)reject\b/gm)].map(
    ([signature]) => (signature.match(/\w+:/g) ?? []).join(""),
  );
}

/** Compares the native module with the protocol that codegen generates from its spec. */
export function checkModuleSelectors(): string[] {
  const { name } = codegenConfig;
  const schema = new TypeScriptParser().parseFile(SPEC_PATH);
  const header = allGenerators
    .generateModuleObjCpp(name, schema, undefined, true)
    .get(`${name}.h`);
  const selectors = getPromiseSelectors(header ?? "");
  if (selectors.length === 0) {
    return [`${SPEC_PATH}: codegen generated no methods`];
  }
  const moduleSelectors = getPromiseSelectors(
    readFileSync(MODULE_PATH, "utf8"),
  );
  const bridgeSource = readFileSync(BRIDGE_PATH, "utf8");
  return [
    ...selectors
      .filter((selector) => !moduleSelectors.includes(selector))
      .map((selector) => `${MODULE_PATH}: selector ${selector} is missing`),
    ...selectors
      .filter((selector) => !bridgeSource.includes(`@objc(${selector})`))
      .map((selector) => `${BRIDGE_PATH}: selector ${selector} is missing`),
  ];
}
