import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { TONES } from "../src/models/Tone";
import { renderTone } from "./tones/renderTone";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/tones");

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const tone of TONES) {
  const wavBytes = renderTone(tone);
  writeFileSync(path.join(OUTPUT_DIRECTORY, tone.file), wavBytes);
  console.log(`${tone.file}: ${wavBytes.length} bytes`);
}
