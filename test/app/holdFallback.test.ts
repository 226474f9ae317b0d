import { createStillSamples } from "../../dev/motion/syntheticSamples";
import {
  holdSecondsAtom,
  isHoldFallbackAtom,
} from "../../src/atoms/ringing/ringingAtoms";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

describe("the hold fallback", () => {
  test("is enabled if the sensor is unavailable when the alarm fires", async () => {
    const phone = await startScheduledPhone();
    phone.motion.isAvailable = false;
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(true);
  });

  test.each([
    [2750, false],
    [3000, true],
  ])(
    "after %i ms without samples is enabled: %s",
    async (durationMs, isEnabled) => {
      const phone = await startRingingPhone();
      phone.motion.isSilent = true;
      await phone.runTimers(durationMs);
      expect(phone.readAtom(isHoldFallbackAtom)).toBe(isEnabled);
    },
  );

  test("is not enabled by stillness", async () => {
    const phone = await startRingingPhone();
    await phone.motion.emitSamples(createStillSamples(10_000));
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(false);
  });

  test("is not enabled by a time in the background without samples", async () => {
    const phone = await startRingingPhone();
    phone.motion.isSilent = true;
    phone.lifecycle.setForeground(false);
    await phone.runTimers(10_000);
    phone.lifecycle.setForeground(true);
    await phone.runTimers(1000);
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(false);
  });

  test("is not enabled by a suspended thread", async () => {
    const phone = await startRingingPhone();
    phone.clock.advanceWithoutTimers(10_000);
    await phone.runTimers(250);
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(false);
  });

  test("cannot dismiss while the sensor works", async () => {
    const phone = await startRingingPhone();
    await phone.holdButton(61_000);
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });
});

describe("after a sensor error", () => {
  let phone;

  beforeEach(async () => {
    phone = await startRingingPhone();
    phone.motion.reportUnavailable();
  });

  test.each([
    [59_750, "ringing"],
    [60_000, "dismissed"],
  ])("a hold of %i ms leaves the session %s", async (durationMs, state) => {
    await phone.holdButton(durationMs);
    expect(phone.getSessions()).toMatchObject([{ state }]);
  });

  test("releasing the button resets the hold", async () => {
    await phone.holdButton(40_000);
    await phone.holdButton(25_000);
    expect(phone.readAtom(holdSecondsAtom)).toBe(25);
  });

  test("moving to the background resets the hold", async () => {
    phone.commands.setHoldPressed(true);
    await phone.runTimers(10_000);
    phone.lifecycle.setForeground(false);
    await phone.runTimers(60_000);
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("setting the clock forward does not complete the hold", async () => {
    phone.commands.setHoldPressed(true);
    await phone.setTime(getTimestamp("Mon 07:05"));
    await phone.runTimers(1000);
    expect(phone.readAtom(holdSecondsAtom)).toBe(1);
  });

  test("Snooze stays available", async () => {
    expect(await phone.commands.snoozeSessions()).toBe("snoozed");
  });

  test("the next ring uses the sensor again", async () => {
    await phone.commands.snoozeSessions();
    phone.motion.isAvailable = true;
    await phone.advanceTo(getTimestamp("Mon 07:09"));
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(false);
  });

  test("a counted step ends the fallback", async () => {
    phone.motion.isAvailable = true;
    await phone.walkSteps(10);
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(false);
  });

  test("a counted step does not interrupt a hold", async () => {
    phone.motion.isAvailable = true;
    phone.commands.setHoldPressed(true);
    await phone.walkSteps(10);
    expect(phone.readAtom(isHoldFallbackAtom)).toBe(true);
  });
});
