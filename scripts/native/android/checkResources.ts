import path from "node:path";

import { XMLValidator } from "fast-xml-parser";

import { TONES } from "../../../src/models/Tone";
import { findMatches, type SourceFiles } from "./sourceFiles";

/** Returns ids of the form type/name. */
function getDefinedResources(file: string, text: string): string[] {
  const matches = file.startsWith("res/values")
    ? findMatches(text, /<(\w+)\s+name="([\w.]+)"/g)
    : findMatches(file, /^res\/([a-z]+)[^/]*\/(\w+)\./g);
  return matches.map((match) => match.join("/"));
}

function getReferencedResources(file: string, text: string): string[] {
  const pattern = file.endsWith(".kt")
    ? /(?<![\w.])R\.(\w+)\.(\w+)/g
    : /[">]@(\w+)\/([\w.]+)/g;
  return findMatches(text, pattern).map((match) => match.join("/"));
}

/** toneFiles are the names in assets/tones, which Gradle adds as raw resources. */
export function checkResources(
  files: SourceFiles,
  toneFiles: string[],
): string[] {
  const entries = Object.entries(files);
  const definedIds = new Set([
    ...entries.flatMap(([file, text]) => getDefinedResources(file, text)),
    ...toneFiles.map((file) => `raw/${path.parse(file).name}`),
  ]);
  return entries.flatMap(([file, text]) =>
    getReferencedResources(file, text)
      .filter((id) => !definedIds.has(id))
      .map((id) => `${file} refers to the missing resource ${id}`),
  );
}

export function checkToneMapping(files: SourceFiles): string[] {
  const sources = Object.values(files);
  return TONES.map(
    ({ id, file }) => `"${id}" to R.raw.${path.parse(file).name}`,
  )
    .filter((entry) => !sources.some((source) => source.includes(entry)))
    .map((entry) => `TONE_RESOURCES has no entry ${entry}`);
}

export function checkXmlSyntax(files: SourceFiles): string[] {
  return Object.entries(files)
    .filter(([file]) => file.endsWith(".xml"))
    .flatMap(([file, text]) => {
      const result = XMLValidator.validate(text);
      return result === true
        ? []
        : `${file}:${result.err.line} ${result.err.msg}`;
    });
}
