import { expect, type Locator, type Page } from "@playwright/test";

import type { PhoneOptions } from "../../dev/previewState";
import type { StoredData } from "../../src/models/StoredData";
import { SUNDAY_NIGHT } from "./seedData";

/** Longer than each transition that a tap or a gesture starts. */
const TRANSITION_MS = 450;
const POLL_INTERVAL_MS = 250;
const POLL_TIMEOUT_MS = 60_000;

/** Each property except `now` is a localStorage entry. */
export interface Seed extends Partial<StoredData> {
  now?: string;
  preview?: Partial<PhoneOptions>;
}

/**
 * Drives the app. The page's clock is paused and advances only through these
 * methods, so the machine's load cannot expire a toast or change a gesture.
 */
export class Phone {
  readonly page: Page;
  /** react-native-web renders dialogs outside <main>. */
  private readonly app: Locator;

  constructor(page: Page) {
    this.page = page;
    this.app = page.locator("main, [aria-modal]");
  }

  async launchApp({
    now = SUNDAY_NIGHT,
    ...entries
  }: Seed = {}): Promise<void> {
    // pauseAt only moves forward.
    await this.page.clock.install({ time: 0 });
    await this.page.clock.pauseAt(now);
    const seedScript = await this.page.addInitScript((values) => {
      for (const [key, value] of Object.entries(values)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    }, entries);
    await this.openPage();
    await seedScript.dispose();
  }

  /** Closes the app and starts it again, at `now` if that is given. */
  async restartApp(now?: string): Promise<void> {
    await this.page.goto("about:blank");
    if (now) {
      await this.page.clock.setSystemTime(now);
    }
    await this.openPage();
  }

  getByRole(
    role: Parameters<Page["getByRole"]>[0],
    name?: string | RegExp,
  ): Locator {
    return this.app.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.app.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the toast, banner or field error that contains `text`. */
  getAlert(text: string): Locator {
    return this.getByRole("alert").filter({ hasText: text });
  }

  getAlarmRow(time: string): Locator {
    return this.getByRole("button", new RegExp(`^${time} alarm`));
  }

  getAlarmSwitch(time: string): Locator {
    return this.getByRole("switch", new RegExp(`^${time} alarm`));
  }

  getStepProgress(): Locator {
    return this.getByRole("progressbar", "Steps");
  }

  async tapElement(target: Locator): Promise<void> {
    await target.tap();
    await this.finishTransitions();
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.tapElement(this.getByRole("button", name));
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.getByRole("textbox", name).fill(text);
    await this.finishTransitions();
  }

  async setColorScheme(colorScheme: "dark" | "light"): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    // One frame delivers the change event, and React renders before the next.
    await this.waitForFrame();
    await this.waitForFrame();
  }

  /** Runs every timer and animation frame of the next durationMs. */
  async runClock(durationMs: number): Promise<void> {
    await this.page.clock.runFor(durationMs);
  }

  /** Jumps to `now` and fires each due timer once. */
  async advanceClockTo(now: string): Promise<void> {
    await this.page.clock.pauseAt(now);
    await this.finishTransitions();
  }

  async runClockUntilVisible(target: Locator): Promise<void> {
    let elapsedMs = 0;
    while (elapsedMs < POLL_TIMEOUT_MS && !(await target.isVisible())) {
      await this.runClock(POLL_INTERVAL_MS);
      elapsedMs += POLL_INTERVAL_MS;
    }
    await expect(target).toBeVisible();
  }

  async finishTransitions(): Promise<void> {
    // onLayout starts its timer only after a rendered frame.
    await this.waitForFrame();
    await this.runClock(TRANSITION_MS);
  }

  /** Also waits for fonts and CSS animations, which the paused clock does not control. */
  async finishRendering(): Promise<void> {
    await this.page.evaluate(async () => {
      await document.fonts.ready;
      await Promise.allSettled(
        document.getAnimations().map(({ finished }) => finished),
      );
    });
    await this.finishTransitions();
  }

  /** requestAnimationFrame is paused with the clock, but a new ResizeObserver also fires on the next frame. */
  private async waitForFrame(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise<void>((resolve) =>
          new ResizeObserver(() => resolve()).observe(document.body),
        ),
    );
  }

  private async openPage(): Promise<void> {
    await this.page.goto("/");
    await this.getByRole("heading")
      .or(this.getByRole("progressbar"))
      .first()
      .waitFor();
    await this.finishRendering();
  }
}
