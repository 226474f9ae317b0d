import { expect, test } from "./support/fixtures";
import { emulateFontScale } from "./support/fontScale";
import type { Phone } from "./support/Phone";
import { createRingingSeed, LONGEST_LABEL } from "./support/seedData";

/** The smallest phone for each layout of the Ringing screen. */
const DEVICES = [
  { width: 320, height: 568, hasSystemBars: false },
  { width: 360, height: 720, hasSystemBars: true },
];

async function expectUnclipped(phone: Phone, texts: string[]) {
  for (const text of texts) {
    await expect(phone.getByText(text)).toBeInViewport({ ratio: 0.99 });
  }
}

for (const { hasSystemBars, ...viewport } of DEVICES) {
  test.describe(`at 200% font scale and width ${viewport.width}`, () => {
    test.use({ viewport });
    test.beforeEach(({ page }) => emulateFontScale(page, 2));

    test("a ring with the longest values needs no scrolling", async ({
      phone,
    }) => {
      await phone.launchApp({
        ...createRingingSeed({
          label: LONGEST_LABEL,
          stepsCounted: 120,
          targetSteps: 500,
        }),
        preview: { hasSystemBars },
      });

      await expectUnclipped(phone, [
        LONGEST_LABEL,
        "120 / 500",
        "Hold the phone and walk",
        "Snooze · 3 left",
      ]);
    });

    test("the hold fallback needs no scrolling", async ({ phone }) => {
      await phone.launchApp({
        ...createRingingSeed(),
        preview: { hasSystemBars, isSensorAvailable: false },
      });

      await expectUnclipped(phone, [
        "60 s",
        "The motion sensor is not responding.",
        "Hold for 60 seconds to stop",
        "Snooze · 3 left",
      ]);
    });
  });
}
