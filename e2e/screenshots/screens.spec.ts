import type { Locator } from "@playwright/test";

import { SCENARIOS } from "../scenarios";
import { COLOR_SCHEMES, openScenario } from "../scenarios/scenario";
import { test } from "../support/fixtures";
import { emulateFontScale } from "../support/fontScale";
import { getScreenshotPath } from "./paths";

const DEVICES = [
  { name: "390x844", width: 390, height: 844, hasSystemBars: true },
  { name: "320x568", width: 320, height: 568 },
  { name: "320x568-large-text", width: 320, height: 568, fontScale: 2 },
  {
    name: "820x1180",
    width: 820,
    height: 1180,
    hasSystemBars: true,
    deviceScaleFactor: 1,
  },
];

/** Scrolls the container of `target` down by most of its height. Returns false at the end. */
function scrollToNextPage(target: Locator): Promise<boolean> {
  return target.evaluate((element) => {
    const container = [
      ...element.closest("main")!.querySelectorAll("div"),
    ].find(
      (candidate) =>
        candidate.checkVisibility() &&
        getComputedStyle(candidate).overflowY === "auto",
    )!;
    const previousTop = container.scrollTop;
    container.scrollTop += 0.9 * container.clientHeight;
    return container.scrollTop > previousTop;
  });
}

for (const {
  name: deviceName,
  hasSystemBars = false,
  fontScale,
  deviceScaleFactor = 2,
  ...viewport
} of DEVICES) {
  for (const scenario of SCENARIOS) {
    test.describe(() => {
      test.use({
        viewport,
        deviceScaleFactor,
        expectedError: scenario.expectedError,
      });

      test(`${scenario.name} at ${deviceName}`, async ({
        page,
        phone,
        panel,
        touch,
      }) => {
        if (fontScale) {
          await emulateFontScale(page, fontScale);
        }
        const preview = { ...scenario.seed?.preview, hasSystemBars };
        const target = await openScenario(
          { ...scenario, seed: { ...scenario.seed, preview } },
          { phone, panel, touch },
        );
        await target.scrollIntoViewIfNeeded();

        let pageNumber = 1;
        do {
          for (const colorScheme of COLOR_SCHEMES) {
            await phone.setColorScheme(colorScheme);
            await page.screenshot({
              path: getScreenshotPath(
                deviceName,
                colorScheme,
                scenario.name,
                pageNumber,
              ),
              style: "aside { display: none }",
            });
          }
          pageNumber++;
        } while (scenario.capturesAllPages && (await scrollToNextPage(target)));
      });
    });
  }
}
