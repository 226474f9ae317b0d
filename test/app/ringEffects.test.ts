import {
  createGentleWalkSamples,
  createIrregularMotionSamples,
} from "../../dev/motion/syntheticSamples";
import {
  stepCandidateCountAtom,
  walkStatusAtom,
} from "../../src/atoms/ringing/ringingAtoms";
import { buildSettings } from "../fakes/builders";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

describe("the tone", () => {
  test.each([
    ["arcade", "arcade"],
    ["removed-tone", "first-light"],
  ])("for the toneId %s is %s", async (toneId, expectedToneId) => {
    const phone = await startRingingPhone({ toneId });
    expect(phone.player.playedToneIds).toEqual([expectedToneId]);
  });

  test("stops a tone preview", async () => {
    const phone = await startScheduledPhone();
    phone.previewPlayer.play("arcade");
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    expect(phone.previewPlayer.toneId).toBeNull();
  });

  test("does not restart on steps, penalties or the next minute", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(10);
    await phone.shakeOnce();
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    expect(phone.player.playedToneIds).toHaveLength(1);
  });
});

describe("the volume", () => {
  test.each([
    [0, 0.2],
    [15_000, 0.6],
    [30_000, 1],
  ])("after %i ms is %d", async (elapsedMs, expectedVolume) => {
    const phone = await startRingingPhone();
    await phone.runTimers(elapsedMs);
    expect(phone.player.volume).toBeCloseTo(expectedVolume);
  });

  test("starts at 0.2 again after a snooze", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    await phone.commands.snoozeSessions();
    await phone.advanceTo(getTimestamp("Mon 07:10"));
    expect(phone.player.volume).toBe(0.2);
  });

  test.each([
    [0, 0.3],
    [3500, 0.3],
    [5000, 1],
  ])("%i ms after a walk is %d", async (elapsedMs, expectedVolume) => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    await phone.walkSteps(10);
    await phone.runTimers(elapsedMs);
    expect(phone.player.volume).toBe(expectedVolume);
  });

  test("does not drop for movement without steps", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    await phone.motion.emitSamples(createIrregularMotionSamples(5000));
    expect(phone.player.volume).toBe(1);
  });

  test("follows the samples while the system pauses timers", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    phone.clock.advanceTime = phone.clock.advanceWithoutTimers;
    await phone.walkSteps(10);
    expect(phone.player.volume).toBe(0.3);
  });
});

describe("vibration", () => {
  test.each([true, false])(
    "follows the alarm's vibrate value %s",
    async (vibrate) => {
      const phone = await startRingingPhone({ vibrate });
      await phone.runTimers(2000);
      expect(phone.player.isVibrating).toBe(vibrate);
    },
  );

  test("pauses once the phone moves", async () => {
    const phone = await startRingingPhone();
    await phone.motion.emitSamples(createIrregularMotionSamples(2000));
    expect(phone.player.isVibrating).toBe(false);
  });

  test("resumes when the phone has been still for 5 s", async () => {
    const phone = await startRingingPhone();
    await phone.motion.emitSamples(createIrregularMotionSamples(2000));
    await phone.runTimers(5250);
    expect(phone.player.isVibrating).toBe(true);
  });
});

test("keep-awake is applied again on each foreground", async () => {
  const phone = await startRingingPhone();
  phone.lifecycle.setForeground(false);
  phone.keepAwake.isActive = false;
  phone.lifecycle.setForeground(true);
  expect(phone.keepAwake.isActive).toBe(true);
});

describe("the walk status", () => {
  test("is walking while steps are counted", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(25);
    expect(phone.readAtom(walkStatusAtom)).toBe("walking");
  });

  test.each([
    [0, "penalty"],
    [3000, "idle"],
  ])("%i ms after a shake is %s", async (elapsedMs, expectedStatus) => {
    const phone = await startRingingPhone();
    await phone.shakeOnce();
    await phone.runTimers(elapsedMs);
    expect(phone.readAtom(walkStatusAtom)).toBe(expectedStatus);
  });

  test.each([
    [9000, "idle"],
    [12_000, "unsteady"],
  ])(
    "after %i ms of movement without a step is %s",
    async (durationMs, expectedStatus) => {
      const phone = await startRingingPhone();
      await phone.motion.emitSamples(createIrregularMotionSamples(durationMs));
      expect(phone.readAtom(walkStatusAtom)).toBe(expectedStatus);
    },
  );

  test("stays idle on a still phone", async () => {
    const phone = await startRingingPhone();
    await phone.runTimers(40_000);
    expect(phone.readAtom(walkStatusAtom)).toBe("idle");
  });
});

test("the first step is reported as a candidate before it is counted", async () => {
  const phone = await startRingingPhone();
  await phone.walkSteps(1);
  expect(phone.readAtom(stepCandidateCountAtom)).toBe(1);
});

test.each([
  [10_000, 0],
  [32_000, 12],
])(
  "at step sensitivity 1, after %i ms of movement without a step, %i of 12 gentle steps count",
  async (durationMs, stepsCounted) => {
    const phone = await startRingingPhone(
      {},
      { settings: buildSettings({ stepSensitivity: 1 }) },
    );
    await phone.motion.emitSamples(createIrregularMotionSamples(durationMs));
    await phone.runTimers(2000);
    await phone.motion.emitSamples(createGentleWalkSamples(12));
    expect(phone.getSessions()).toMatchObject([{ stepsCounted }]);
  },
);
