import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { createAndroidIconFiles } from "./icons/androidIcons";
import { createIosIconFiles } from "./icons/iosIcons";
import type { IconFiles } from "./icons/renderIcon";

const PROJECT_ROOT = path.join(__dirname, "..");

async function writeFiles(
  outputDirectory: string,
  files: IconFiles,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(PROJECT_ROOT, outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    console.log(path.relative(PROJECT_ROOT, filePath));
  }
}

async function generateIcons(): Promise<void> {
  await writeFiles("android/app/src/main/res", await createAndroidIconFiles());
  await writeFiles("ios/Sunstep/Images.xcassets", await createIosIconFiles());
}

generateIcons();
