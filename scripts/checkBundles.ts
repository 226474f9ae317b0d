// Builds the release bundle of each platform with Metro and compiles it with hermesc.
// Jest and Vite can both pass while this fails.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "out/bundles";
const MAX_BUNDLE_BYTES = 3_500_000;

const DEVELOPMENT_DIRECTORIES = [
  "dev",
  "test",
  "e2e",
  "bench",
  "scripts",
  "node_modules/react-native-web",
];
const FORBIDDEN_DIRECTORIES = {
  android: [...DEVELOPMENT_DIRECTORIES, "node_modules/react-native-notify-kit"],
  ios: DEVELOPMENT_DIRECTORIES,
};

const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: "osx-bin",
  linux: "linux64-bin",
  win32: "win64-bin",
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    `--platform=${platform}`,
    "--entry-file=index.js",
    "--dev=false",
    "--minify=true",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync(
    process.execPath,
    ["node_modules/react-native/cli.js", "bundle", ...options],
    { stdio: "inherit" },
  );
  execFileSync(
    HERMESC_PATH,
    ["-O", "-w", "-emit-binary", "-out", `${bundlePath}.hbc`, bundlePath],
    { stdio: "inherit" },
  );
}

function findForbiddenSources(
  bundlePath: string,
  directories: string[],
): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8"),
  );
  return sources.filter((source) =>
    directories.some((directory) =>
      source.startsWith(path.resolve(directory) + path.sep),
    ),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const [platform, directories] of Object.entries(FORBIDDEN_DIRECTORIES)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);

  const byteCount = statSync(bundlePath).size;
  console.log(
    `${platform}: ${byteCount} bytes minified, ${statSync(`${bundlePath}.hbc`).size} bytes of bytecode`,
  );
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle must have at most ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
    );
  }
  const forbiddenSources = findForbiddenSources(bundlePath, directories);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle must not contain ${forbiddenSources.join(", ")}`,
    );
  }
}
