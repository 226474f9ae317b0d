import type { Locator } from "@playwright/test";

import { createWalkSamples } from "../../dev/motion/syntheticSamples";
import type { Phone } from "./Phone";

/** Drives the preview's control panel at phone width, where it is collapsed between uses. */
export class ControlPanel {
  readonly root: Locator;
  private readonly phone: Phone;

  constructor(phone: Phone) {
    this.phone = phone;
    this.root = phone.page.getByRole("complementary", { name: "Preview" });
  }

  getReading(name: "Speaker" | "Vibration" | "Motion" | "Display"): Locator {
    return this.root.getByLabel(name, { exact: true });
  }

  getClockField(): Locator {
    return this.root.getByLabel("Date and time");
  }

  async toggleExpanded(): Promise<void> {
    await this.root.getByRole("button", { name: "Controls" }).tap();
  }

  async tapButton(name: string): Promise<void> {
    await this.runExpanded(() =>
      this.root.getByRole("button", { name, exact: true }).tap(),
    );
  }

  async toggleOption(label: string): Promise<void> {
    await this.runExpanded(() => this.root.getByLabel(label).tap());
  }

  async selectOption(name: string, value: string): Promise<void> {
    await this.runExpanded(() =>
      this.root.getByRole("combobox", { name }).selectOption(value),
    );
  }

  async replayRecording(name: string, text: string): Promise<void> {
    await this.root
      .getByLabel("Replay recording")
      .setInputFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
    await this.root.getByText(`${name}:`).waitFor({ state: "attached" });
  }

  /** Starts a synthetic walk. It proceeds as the clock runs. */
  async replayWalk(stepCount: number): Promise<void> {
    const rows = createWalkSamples(stepCount).map(({ t, x, y, z }) =>
      [t, x, y, z].join(),
    );
    await this.replayRecording(
      `walk-${stepCount}.csv`,
      ["t,x,y,z", ...rows].join("\n"),
    );
  }

  async walkUntilDismissed(): Promise<void> {
    await this.tapButton("Walk");
    await this.phone.runClockUntilVisible(this.phone.getByText("Good morning"));
  }

  private async runExpanded(action: () => Promise<unknown>): Promise<void> {
    await this.toggleExpanded();
    await action();
    await this.toggleExpanded();
    await this.phone.finishTransitions();
  }
}
