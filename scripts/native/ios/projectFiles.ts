import { readdirSync } from "node:fs";
import path from "node:path";

/** Paths are relative to the project root, which is the working directory of npm scripts. */
export const APP_DIRECTORY = "ios/Sunstep";

/** Returns the paths under directory that end in one of the extensions. */
export function listFiles(
  directory: string,
  ...extensions: string[]
): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => extensions.includes(path.extname(name)))
    .map((name) => path.join(directory, name));
}
