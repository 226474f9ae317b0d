import { setTimeout } from "node:timers/promises";

import type { CDPSession, Locator } from "@playwright/test";

import type { Phone } from "./Phone";

/** A pan gesture ignores the distance of the event that activates it. */
const MAX_MOVE_DISTANCE_PX = 16;
/** Slow enough that a release has no momentum. */
const DRAG_INTERVAL_MS = 120;
const FLING_INTERVAL_MS = 10;
/**
 * The app measures velocity on the paused clock, but Chromium measures it in real
 * time. Without this pause it may start a fling, which consumes the next tap.
 */
const BROWSER_VELOCITY_RESET_MS = 150;

interface Offset {
  x?: number;
  y?: number;
}

/** One finger. Chromium receives its events as it does those of a real touchscreen. */
export class Touchscreen {
  private readonly phone: Phone;
  private readonly session: CDPSession;
  private point = { x: 0, y: 0 };

  constructor(phone: Phone, session: CDPSession) {
    this.phone = phone;
    this.session = session;
  }

  /** Touches `target` at an offset from its centre. */
  async pressElement(
    target: Locator,
    { x = 0, y = 0 }: Offset = {},
  ): Promise<void> {
    await target.scrollIntoViewIfNeeded();
    const box = (await target.boundingBox())!;
    this.point = {
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2 + y,
    };
    await this.dispatchEvent("touchStart");
  }

  async movePointer(
    { x = 0, y = 0 }: Offset,
    eventIntervalMs = DRAG_INTERVAL_MS,
  ): Promise<void> {
    const eventCount = Math.ceil(Math.hypot(x, y) / MAX_MOVE_DISTANCE_PX);
    for (let index = 0; index < eventCount; index++) {
      await this.phone.runClock(eventIntervalMs);
      this.point.x += x / eventCount;
      this.point.y += y / eventCount;
      await this.dispatchEvent("touchMove");
    }
  }

  async releasePointer(): Promise<void> {
    await this.dispatchEvent("touchEnd");
    await this.phone.finishTransitions();
  }

  async tapElement(target: Locator, offset: Offset): Promise<void> {
    await this.pressElement(target, offset);
    await this.releasePointer();
  }

  async dragElement(
    target: Locator,
    offset: Offset,
    eventIntervalMs?: number,
  ): Promise<void> {
    await this.pressElement(target);
    await this.movePointer(offset, eventIntervalMs);
    await setTimeout(BROWSER_VELOCITY_RESET_MS);
    await this.releasePointer();
  }

  async flingElement(target: Locator, offset: Offset): Promise<void> {
    await this.dragElement(target, offset, FLING_INTERVAL_MS);
  }

  private async dispatchEvent(
    type: "touchStart" | "touchMove" | "touchEnd",
  ): Promise<void> {
    await this.session.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: type === "touchEnd" ? [] : [this.point],
    });
  }
}
