import type { Page } from "@playwright/test";
import sharp from "sharp";

import { SCENARIOS } from "./scenarios";
import { openScenario } from "./scenarios/scenario";
import { expect, test } from "./support/fixtures";

// axe cannot measure text over a gradient, so these tests read the pixels behind the text.

const SCENARIO_NAMES = [
  "list-skipped",
  "ringing-last-step",
  "ringing-walking",
  "ringing-walking-hint",
  "ringing-holding",
];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];
const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG relative luminance of 8-bit sRGB channels. */
function getLuminance(channels: Iterable<number>): number {
  const [red, green, blue] = Array.from(channels, (channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getTextBoxes(page: Page) {
  return page.getByRole("main").evaluate((main) =>
    [...main.querySelectorAll(":not([aria-hidden=true], [aria-hidden=true] *)")]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text)
      .map((node) => {
        const range = new Range();
        range.selectNode(node);
        const { left, top, right, bottom } = range.getBoundingClientRect();
        const { color } = getComputedStyle(node.parentElement!);
        return { text: node.data, color, left, top, right, bottom };
      }),
  );
}

/** Returns the lowest contrast ratio of each text on the screen. */
async function measureContrast(page: Page) {
  const screenshot = await page.screenshot({
    style: "* { color: transparent !important } aside { display: none }",
  });
  const { data, info } = await sharp(screenshot)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (await getTextBoxes(page)).map(({ text, color, ...box }) => {
    const textLuminance = getLuminance(color.match(/\d+/g)!.map(Number));
    let minRatio = Infinity;
    for (let y = Math.ceil(box.top); y < box.bottom; y++) {
      for (let x = Math.ceil(box.left); x < box.right; x++) {
        const offset = (y * info.width + x) * info.channels;
        const luminance = getLuminance(data.subarray(offset, offset + 3));
        const ratio = (textLuminance + 0.05) / (luminance + 0.05);
        minRatio = Math.min(minRatio, Math.max(ratio, 1 / ratio));
      }
    }
    return { text, minRatio };
  });
}

for (const name of SCENARIO_NAMES) {
  test(`${name} has AA contrast over the sky`, async ({
    page,
    phone,
    panel,
    touch,
  }) => {
    const scenario = SCENARIOS.find((candidate) => candidate.name === name)!;
    await openScenario(scenario, { phone, panel, touch });

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await phone.finishTransitions();
      const results = await measureContrast(page);
      expect(results).not.toHaveLength(0);
      for (const { text, minRatio } of results) {
        expect
          .soft(minRatio, `"${text}" at width ${viewport.width}`)
          .toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      }
    }
  });
}
