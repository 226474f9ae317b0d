import { getRingId } from "../../../../src/core/scheduling/ring";
import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import { toTimestamp } from "../../../../src/core/time/localTime";
import { getNextOccurrence } from "../../../../src/core/time/occurrence";
import { buildSnoozedSession } from "../../../fakes/builders";
import { assertProperty, createScheduledPhone } from "./generatedScenarios";

/** Returns the alarm's occurrences after nowMs and before endMs. */
function listOccurrences(alarm, time, endMs) {
  const atMs = getNextOccurrence(alarm, time)?.atMs ?? Infinity;
  return atMs < endMs
    ? [
        { label: alarm.label, atMs },
        ...listOccurrences(alarm, { ...time, nowMs: atMs }, endMs),
      ]
    : [];
}

const getNextOccurrenceMs = ({ alarms, time }) =>
  Math.min(...alarms.map((alarm) => getNextOccurrence(alarm, time).atMs));

async function startNextRings(scenario) {
  const { phone, scheduler, time } = scenario;
  phone.clock.advanceTime(getNextOccurrenceMs(scenario) - time.nowMs);
  phone.center.deliverDueNotifications();
  const rings = await scheduler.getRings();
  await scheduler.extendRings(rings);
  return rings;
}

/** Returns the ids on a phone that has these alarms and sessions, and on which nothing has rung. */
async function getExpectedIds({ phone, alarmKitMode, time }, alarms, sessions) {
  const nowMs = phone.clock.getNowMs();
  const triggers = getAllTriggers(alarms, sessions).map((trigger) =>
    trigger.kind === "snooze" ? trigger : { ...trigger, dueAfterMs: nowMs },
  );
  const reference = await createScheduledPhone(alarmKitMode, triggers, {
    ...time,
    nowMs,
  });
  return reference.phone.getScheduledIds();
}

test("never has more than 60 notifications, even while all are replaced", () =>
  assertProperty(0, async ({ phone, scheduler, alarms }) => {
    phone.clock.setTimeZone("Asia/Tokyo");

    await scheduler.replaceTriggers(getAllTriggers(alarms, []));

    expect(phone.center.maxPendingCount).toBeLessThanOrEqual(60);
  }));

test("never has more than 60 notifications during a ring", () =>
  assertProperty(1, async (scenario) => {
    await startNextRings(scenario);

    expect(scenario.phone.center.maxPendingCount).toBeLessThanOrEqual(60);
  }));

test("alerts first at the next occurrence", () =>
  assertProperty(0, (scenario) => {
    expect(scenario.phone.getNextAlertMs()).toBe(getNextOccurrenceMs(scenario));
  }));

test("follows the next occurrence with a notification every 30 s for over 5 minutes", () =>
  assertProperty(1, (scenario) => {
    const nextMs = getNextOccurrenceMs(scenario);
    const expectedTimesMs = Array.from(
      { length: 11 },
      (_, index) => nextMs + (index + 1) * 30_000,
    );

    expect(scenario.phone.getNotificationTimesMs()).toEqual(
      expect.arrayContaining(expectedTimesMs),
    );
  }));

test("never omits an occurrence in favour of a later one", () =>
  assertProperty(1, ({ phone, scheduler, alarms, time }) => {
    const endMs = scheduler.getCoverageEndMs() ?? Infinity;
    const occurrences = alarms.flatMap((alarm) =>
      listOccurrences(alarm, time, endMs),
    );
    const hasNotification = ({ label, atMs }) =>
      [...phone.center.pending.values()].some(
        ({ notification, trigger }) =>
          notification.title === label &&
          [0, 30_000].includes(trigger.timestamp - atMs),
      );

    expect(occurrences.filter(hasNotification)).toEqual(occurrences);
  }));

test("has no two system alarms in one minute", () =>
  assertProperty(1, async (scenario) => {
    await startNextRings(scenario);

    const minutes = scenario.phone.manager
      .getAlarms()
      .map(({ atMs }) => Math.floor(atMs / 60_000));

    expect(minutes).toEqual([...new Set(minutes)]);
  }));

test("keeps nothing of a dismissed ring", () =>
  assertProperty(1, async (scenario) => {
    const rings = await startNextRings(scenario);

    await scenario.scheduler.finishRings(rings.map(getRingId));

    expect(scenario.phone.getScheduledIds()).toEqual(
      await getExpectedIds(scenario, scenario.alarms, []),
    );
  }));

test("keeps only the snooze of a snoozed ring", () =>
  assertProperty(1, async (scenario) => {
    const rings = await startNextRings(scenario);
    const session = buildSnoozedSession({
      ...rings[0],
      nextRingAt: toTimestamp(rings[0].startedAtMs + 540_000),
    });

    await scenario.scheduler.scheduleSnooze(session);
    await scenario.scheduler.finishRings(rings.map(getRingId));

    expect(scenario.phone.getScheduledIds()).toEqual(
      await getExpectedIds(scenario, scenario.alarms, [session]),
    );
  }));

test("keeps nothing of an alarm that is switched off or deleted", () =>
  assertProperty(1, async (scenario) => {
    const { phone, scheduler, alarms, time } = scenario;
    const nextMs = getNextOccurrenceMs(scenario);
    const nextAlarm = alarms.find(
      (alarm) => getNextOccurrence(alarm, time).atMs === nextMs,
    );
    const otherAlarms = alarms.filter((alarm) => alarm !== nextAlarm);

    await scheduler.cancel(getAllTriggers([nextAlarm], []).map(({ id }) => id));

    expect(phone.getScheduledIds()).toEqual(
      await getExpectedIds(scenario, otherAlarms, []),
    );
  }));

test("changes nothing when a new process plans the same triggers", () =>
  assertProperty(0, async ({ phone, alarms }) => {
    const expectedIds = phone.getScheduledIds();
    phone.notifee.createTriggerNotification.mockClear();

    await phone
      .launchApp()
      .scheduler.replaceTriggers(getAllTriggers(alarms, []).reverse());

    expect(phone.getScheduledIds()).toEqual(expectedIds);
    expect(phone.notifee.createTriggerNotification).not.toHaveBeenCalled();
    expect(phone.alarmKit.cancelAlarm).not.toHaveBeenCalled();
  }));
