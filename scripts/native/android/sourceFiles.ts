import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

/** File contents by relative path, with forward slashes. */
export type SourceFiles = Record<string, string>;

export function readSourceFiles(directory: string): SourceFiles {
  const entries = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((file) => statSync(path.join(directory, file)).isFile())
    .map((file) => [
      file.replaceAll(path.sep, "/"),
      readFileSync(path.join(directory, file), "utf8"),
    ]);
  return Object.fromEntries(entries);
}

/** Returns the capture groups of each match. pattern must have the g flag. */
export function findMatches(text: string, pattern: RegExp): string[][] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1));
}
