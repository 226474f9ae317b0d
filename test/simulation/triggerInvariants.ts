import assert from "node:assert/strict";

// Each function takes the transitions of runScenario, and throws if its invariant is violated.

function describeAlarmTrigger(alarmId, day, fields) {
  const { hour, minute, toneId, skippedDate } = fields;
  return `${alarmId} on ${day} at ${hour}:${minute} with ${toneId}, except on ${skippedDate}`;
}

const describeSnoozeTrigger = (alarmId, time) =>
  `${alarmId} snoozed until ${new Date(time).toISOString()}`;

function assertTriggersMatch(triggers, { alarms, sessions }) {
  const actualTriggers = triggers.map((trigger) =>
    trigger.kind === "snooze"
      ? describeSnoozeTrigger(trigger.alarmId, trigger.atMs)
      : describeAlarmTrigger(
          trigger.alarmId,
          trigger.weekday ?? trigger.date,
          trigger,
        ),
  );
  const alarmTriggers = alarms
    .filter(({ enabled }) => enabled)
    .flatMap((alarm) =>
      (alarm.repeatDays.length > 0 ? alarm.repeatDays : [alarm.onceDate]).map(
        (day) => describeAlarmTrigger(alarm.id, day, alarm),
      ),
    );
  const snoozeTriggers = sessions
    .filter(({ state }) => state === "snoozed")
    .map(({ alarmId, nextRingAt }) =>
      describeSnoozeTrigger(alarmId, nextRingAt),
    );
  assert.deepEqual(
    actualTriggers.sort(),
    [...alarmTriggers, ...snoozeTriggers].sort(),
  );
}

const NO_RECORDS = { alarms: [], sessions: [] };

export function assertTriggersFollowStorage(transitions) {
  for (const { after } of transitions) {
    if (after.isHealthy) {
      assertTriggersMatch(
        after.triggers,
        after.isGranted ? after.stored : NO_RECORDS,
      );
    }
  }
}

const isRefused = ({ result }) => result === "failed" || result === "blocked";

export function assertRefusalChangesNothing(transitions) {
  for (const { before, after } of transitions.filter(isRefused)) {
    assert.deepEqual(after.stored, before.stored);
    assert.deepEqual(after.app, before.app);
  }
}

export function assertRefusalRestoresTriggers(transitions) {
  for (const { before, after } of transitions.filter(isRefused)) {
    const canRestore = ["getStatus", "replaceTriggers"].every(
      (method) => !after.failingSchedulerMethods.includes(method),
    );
    if (!after.app.isLoaded) {
      assert.deepEqual(after.triggers, before.triggers);
    } else if (canRestore) {
      assertTriggersMatch(
        after.triggers,
        after.isGranted ? after.app : NO_RECORDS,
      );
    }
  }
}
