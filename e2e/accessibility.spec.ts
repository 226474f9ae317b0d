import AxeBuilder from "@axe-core/playwright";

import { SCENARIOS } from "./scenarios";
import { COLOR_SCHEMES, openScenario } from "./scenarios/scenario";
import { expect, test } from "./support/fixtures";
import type { Phone } from "./support/Phone";

async function getSeriousViolations(phone: Phone, excludedSelector: string) {
  let isFinished = false;
  // Legacy mode differs only for iframes, and saves opening a second page.
  const analysis = new AxeBuilder({ page: phone.page })
    .setLegacyMode()
    .exclude(excludedSelector)
    .options({ resultTypes: ["violations"] })
    .analyze()
    .finally(() => (isFinished = true));
  // axe yields with setTimeout between rules.
  while (!isFinished) {
    await phone.runClock(1);
  }
  return (await analysis).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

for (const scenario of SCENARIOS) {
  test.describe(() => {
    test.use({ expectedError: scenario.expectedError });

    test(`${scenario.name} has no serious axe violation`, async ({
      phone,
      panel,
      touch,
    }) => {
      const target = await openScenario(scenario, { phone, panel, touch });

      for (const colorScheme of COLOR_SCHEMES) {
        await phone.setColorScheme(colorScheme);
        expect(await getSeriousViolations(phone, "aside"), colorScheme).toEqual(
          [],
        );
      }
      await expect(target).toBeVisible();
    });
  });
}

test.describe(() => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the control panel has no serious axe violation", async ({ phone }) => {
    await phone.launchApp();

    expect(await getSeriousViolations(phone, "main")).toEqual([]);
  });
});
