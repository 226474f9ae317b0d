import { createGentleWalkSamples } from "../../dev/motion/syntheticSamples";
import { createPulseTrain, sampleWaveform } from "../../dev/motion/waveforms";
import { nextAlarmAtom } from "../../src/atoms/dataAtoms";
import { ringSourceAtom } from "../../src/atoms/sessionAtoms";
import { buildSession, buildSettings, EVERY_DAY } from "../fakes/builders";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

const MONDAY_RING = {
  alarmId: "alarm-1",
  occurrenceKey: "2027-01-11T07:00",
  snoozesUsed: 0,
  startedAtMs: Date.parse(getTimestamp("Mon 07:00")),
};

describe("a delivered ring", () => {
  test("stores a ringing session whose target is the step goal", async () => {
    const phone = await startRingingPhone({ stepGoal: 40 });
    expect(phone.store.getValue("sessions")).toMatchObject([
      {
        alarmId: "alarm-1",
        state: "ringing",
        firedAt: getTimestamp("Mon 07:00"),
        targetSteps: 40,
        stepsCounted: 0,
      },
    ]);
  });

  test("creates one session for an event, a tap and a cold start", async () => {
    const phone = await startRingingPhone();
    await phone.deliverRing(MONDAY_RING);
    await phone.launchApp();
    expect(phone.getSessions()).toHaveLength(1);
  });

  test("is finished at once if its session has ended", async () => {
    const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
    await phone.walkSteps(30);
    await phone.advanceTo(getTimestamp("Mon 07:05"));
    await phone.deliverRing(MONDAY_RING);
    expect(await phone.scheduler.getRings()).toEqual([]);
    expect(phone.readAtom(ringSourceAtom)).toBeNull();
  });

  test.each([
    ["deleted", (commands) => commands.deleteAlarm("alarm-1")],
    ["disabled", (commands) => commands.toggleAlarm("alarm-1", false)],
  ])("is finished at once if its alarm is %s", async (_name, changeAlarm) => {
    const phone = await startScheduledPhone();
    await changeAlarm(phone.commands);
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    await phone.deliverRing(MONDAY_RING);
    expect(await phone.scheduler.getRings()).toEqual([]);
    expect(phone.getSessions()).toEqual([]);
  });

  test("can be dismissed in an unknown time zone", async () => {
    const phone = await startScheduledPhone();
    await phone.advanceTo(getTimestamp("Mon 06:59"));
    phone.clock.setTimeZone("Unknown/Zone");
    await phone.deliverRing(MONDAY_RING);
    await phone.walkSteps(30);
    expect(phone.getSessions()).toMatchObject([{ state: "dismissed" }]);
  });
});

test("an open app rings on time without a delivery", async () => {
  const phone = await startScheduledPhone();
  await phone.advanceTo(getTimestamp("Mon 06:59:50"));
  await phone.runTimers(10_000);
  expect(await phone.scheduler.getRings()).toEqual([MONDAY_RING]);
  expect(phone.player.toneId).toBe("first-light");
});

test("an alarm rings when getRings throws", async () => {
  const phone = await startScheduledPhone();
  phone.failingSchedulerMethods = ["getRings"];
  await phone.advanceTo(getTimestamp("Mon 07:00"));
  expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
});

test("reopening at 07:00:40 after dismissal leaves one session and rings next tomorrow", async () => {
  const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
  await phone.walkSteps(30);
  await phone.advanceTo(getTimestamp("Mon 07:00:40"));
  await phone.launchApp();
  expect(phone.getSessions()).toMatchObject([{ state: "dismissed" }]);
  expect(phone.readAtom(nextAlarmAtom).occurrence.key).toBe("2027-01-12T07:00");
});

test("a 06:30 alarm rings after a reboot at 03:00 and still needs its walk", async () => {
  const phone = await startScheduledPhone({ hour: 6, minute: 30 });
  await phone.powerOffUntil(getTimestamp("Mon 03:00"));
  await phone.advanceTo(getTimestamp("Mon 06:32"));
  await phone.launchApp();
  expect(phone.getSessions()).toMatchObject([
    { state: "ringing", firedAt: getTimestamp("Mon 06:30"), targetSteps: 30 },
  ]);
});

describe("a session", () => {
  test("copies the alarm's options and the settings when it first fires", async () => {
    const options = {
      label: "Exam",
      toneId: "arcade",
      maxSnoozes: 2,
      snoozeMinutes: 4,
      vibrate: false,
    };
    const settings = {
      stepSensitivity: 7,
      shakeSensitivity: 3,
      shakePenalty: 25,
    };
    const phone = await startRingingPhone(options, {
      settings: buildSettings(settings),
    });
    expect(phone.getSessions()).toMatchObject([{ ...options, ...settings }]);
  });

  test("keeps its penalty after a change in the settings", async () => {
    const phone = await startRingingPhone();
    await phone.commands.updateSettings({ shakePenalty: 50 });
    await phone.shakeOnce();
    expect(phone.getSessions()).toMatchObject([
      { targetSteps: 40, penaltiesApplied: 1 },
    ]);
  });

  test.each([
    [10, 1, 1],
    [1, 10, 0],
  ])(
    "keeps shakeSensitivity %i after the setting changes to %i",
    async (shakeSensitivity, changedSensitivity, penaltiesApplied) => {
      const phone = await startRingingPhone(
        {},
        { settings: buildSettings({ shakeSensitivity }) },
      );
      await phone.commands.updateSettings({
        shakeSensitivity: changedSensitivity,
      });
      await phone.launchApp();
      const pulse = createPulseTrain({
        cycleCount: 1,
        frequencyHz: 1,
        amplitudeG: 1,
      });
      await phone.motion.emitSamples(sampleWaveform(pulse));
      expect(phone.getSessions()).toMatchObject([{ penaltiesApplied }]);
    },
  );

  test("keeps its step sensitivity after a change in the settings", async () => {
    const phone = await startRingingPhone(
      {},
      { settings: buildSettings({ stepSensitivity: 10 }) },
    );
    await phone.commands.updateSettings({ stepSensitivity: 1 });
    await phone.launchApp();
    await phone.motion.emitSamples(createGentleWalkSamples(12));
    expect(phone.getSessions()).toMatchObject([{ stepsCounted: 12 }]);
  });
});

test("the 31st session evicts the oldest from storage", async () => {
  const sessions = Array.from({ length: 30 }, (_, index) =>
    buildSession({ alarmId: `deleted-${index}`, state: "dismissed" }),
  );
  const phone = await startRingingPhone({}, { sessions });
  expect(phone.store.getValue("sessions")).toEqual([
    ...sessions.slice(1),
    buildSession(),
  ]);
});
