import { expect, test } from "./support/fixtures";
import { emulateFontScale } from "./support/fontScale";
import { createRingingSeed, LONGEST_LABEL } from "./support/seedData";

test.use({ viewport: { width: 320, height: 568 } });

test("the Ringing screen fits the smallest phone at 200% font scale", async ({
  page,
  phone,
}) => {
  await emulateFontScale(page, 2);

  await phone.launch(
    createRingingSeed({
      label: LONGEST_LABEL,
      stepsCounted: 120,
      targetSteps: 500,
    }),
  );

  for (const text of [
    LONGEST_LABEL,
    "120 / 500",
    "Hold the phone and walk",
    "Snooze · 3 left",
  ]) {
    await expect(phone.getByText(text)).toBeInViewport({ ratio: 0.99 });
  }
});
