import { test } from "@playwright/test";
import sharp from "sharp";

import { getScreenshotPath, OUTPUT_DIRECTORY } from "./paths";

const SCREENS = [
  ["dark", "list"],
  ["light", "editor"],
  ["dark", "ringing-walking"],
  ["dark", "ringing-penalty"],
  ["dark", "ringing-dismissed"],
];
const WIDTH_PX = 390;
const HEIGHT_PX = 844;
const GAP_PX = 24;
const CORNER_RADIUS_PX = 40;

function drawOutline(attributes: string): Buffer {
  return Buffer.from(
    `<svg width="${WIDTH_PX}" height="${HEIGHT_PX}"><rect width="100%" height="100%" rx="${CORNER_RADIUS_PX}" ${attributes} /></svg>`,
  );
}

/** Rounds the corners, and adds a border that shows on light and dark pages. */
function frameScreenshot(path: string): Promise<Buffer> {
  return sharp(path)
    .resize(WIDTH_PX, HEIGHT_PX)
    .composite([
      { input: drawOutline('fill="none" stroke="#7C78A866" stroke-width="4"') },
      { input: drawOutline('fill="black"'), blend: "dest-in" },
    ])
    .toBuffer();
}

test("compose the README strip", async () => {
  const frames = await Promise.all(
    SCREENS.map(([colorScheme, name]) =>
      frameScreenshot(getScreenshotPath("390x844", colorScheme, name)),
    ),
  );
  const width = frames.length * (WIDTH_PX + GAP_PX) - GAP_PX;
  await sharp({
    create: { width, height: HEIGHT_PX, channels: 4, background: "#0000" },
  })
    .composite(
      frames.map((input, index) => ({
        input,
        left: index * (WIDTH_PX + GAP_PX),
        top: 0,
      })),
    )
    .png({ compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/screens.png`);
});
