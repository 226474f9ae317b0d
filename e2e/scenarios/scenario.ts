import type { Locator } from "@playwright/test";

import { type Drivers, expect } from "../support/fixtures";
import type { Seed } from "../support/Phone";

export const COLOR_SCHEMES = ["dark", "light"] as const;

/** One state of one screen. */
export interface Scenario {
  name: string;
  seed?: Seed;
  /** Leads from the launched app to the state. */
  enterState?: (drivers: Drivers) => Promise<void>;
  /** Text that identifies the state. */
  expectedText: string | RegExp;
  expectedError?: RegExp;
  /** Takes a screenshot of each page of the scrolling content. */
  capturesAllPages?: boolean;
}

/** Brings the app into the scenario's state, and returns the element with its expectedText. */
export async function openScenario(
  { seed, enterState, expectedText }: Scenario,
  drivers: Drivers,
): Promise<Locator> {
  const { phone } = drivers;
  const target = phone.getByText(expectedText).first();
  await phone.launchApp(seed);
  await enterState?.(drivers);
  await phone.runClockUntilVisible(target);
  await phone.finishRendering();
  await expect(target).toBeVisible();
  return target;
}
