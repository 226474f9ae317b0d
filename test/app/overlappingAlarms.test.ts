import {
  completedSessionAtom,
  primarySessionAtom,
  remainingSnoozeCountAtom,
} from "../../src/atoms/sessionAtoms";
import { buildAlarm } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import { getTimestamp } from "../fakes/phoneStates";

/** "alarm-1" (07:00, 30 steps) still rings when "alarm-2" (07:02, 50 steps) fires. */
async function startOverlappingRings(secondAlarm = {}, firstAlarm = {}) {
  const phone = await startFakePhone({
    alarms: [
      buildAlarm({
        id: "alarm-2",
        minute: 2,
        stepGoal: 50,
        toneId: "arcade",
        ...secondAlarm,
      }),
      buildAlarm(firstAlarm),
    ],
  });
  await phone.advanceTo(getTimestamp("Mon 07:02"));
  return phone;
}

test("two alarms with the same time each get a session", async () => {
  const phone = await startOverlappingRings({ minute: 0 });
  expect(phone.getSessions()).toMatchObject([
    { state: "ringing" },
    { state: "ringing" },
  ]);
});

test("the earliest session owns the screen and the only tone", async () => {
  const phone = await startOverlappingRings();
  expect(phone.readAtom(primarySessionAtom).alarmId).toBe("alarm-1");
  expect(phone.player.playedToneIds).toEqual(["first-light"]);
});

test("the earliest session owns the screen when both fired while the app was closed", async () => {
  const phone = await startFakePhone({
    alarms: [buildAlarm({ id: "alarm-2", minute: 2 }), buildAlarm()],
  });
  phone.terminateApp();
  await phone.advanceTo(getTimestamp("Mon 07:03"));
  await phone.launchApp();
  expect(phone.readAtom(primarySessionAtom).alarmId).toBe("alarm-1");
});

test("a penalty applies to every ringing session", async () => {
  const phone = await startOverlappingRings();
  await phone.shakeOnce();
  expect(phone.getSessions()).toMatchObject([
    { targetSteps: 40 },
    { targetSteps: 60 },
  ]);
});

test("the later session takes over, with its steps, when the first is dismissed", async () => {
  const phone = await startOverlappingRings();
  await phone.walkSteps(30);
  expect(phone.readAtom(primarySessionAtom)).toMatchObject({
    alarmId: "alarm-2",
    stepsCounted: 30,
  });
  expect(phone.readAtom(completedSessionAtom)).toBeNull();
  expect(phone.player.toneId).toBe("arcade");
});

test("50 steps end and log a 30-step alarm and a 50-step Evil Mode alarm", async () => {
  const phone = await startOverlappingRings({ evilMode: true });
  await phone.walkSteps(50);
  expect(phone.store.getValue("sessions")).toMatchObject([
    { state: "dismissed", stepsCounted: 30 },
    { state: "dismissed", stepsCounted: 50 },
  ]);
  expect(phone.player.toneId).toBeNull();
});

test("Snooze is unavailable if one session forbids it", async () => {
  const phone = await startOverlappingRings({ evilMode: true });
  expect(phone.readAtom(remainingSnoozeCountAtom)).toBe(0);
  expect(await phone.commands.snoozeSessions()).toBe("unavailable");
});

test("Snooze snoozes every session for its own length", async () => {
  const phone = await startOverlappingRings({ snoozeMinutes: 5 });
  await phone.commands.snoozeSessions();
  expect(phone.getSessions()).toMatchObject([
    { state: "snoozed", nextRingAt: getTimestamp("Mon 07:11") },
    { state: "snoozed", nextRingAt: getTimestamp("Mon 07:07") },
  ]);
});

test("the phone vibrates if only the later alarm has vibration", async () => {
  const phone = await startOverlappingRings({}, { vibrate: false });
  await phone.runTimers(250);
  expect(phone.player.isVibrating).toBe(true);
});

test("a hold dismisses every session that rang throughout it", async () => {
  const phone = await startOverlappingRings();
  phone.motion.reportUnavailable();
  await phone.holdButton(60_000);
  expect(phone.getSessions()).toMatchObject([
    { state: "dismissed" },
    { state: "dismissed" },
  ]);
});

test("a hold does not dismiss an alarm that fires during it", async () => {
  const phone = await startOverlappingRings({ minute: 3 });
  phone.motion.reportUnavailable();
  await phone.runTimers(1000);
  await phone.holdButton(60_000);
  expect(phone.getSessions()).toMatchObject([
    { state: "dismissed" },
    { state: "ringing" },
  ]);
});
