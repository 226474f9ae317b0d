import { millisecondsInDay } from "date-fns/constants";
import { secondsToMilliseconds } from "date-fns/secondsToMilliseconds";
import { v4 as createUuid } from "uuid";

import { applyDraft } from "../src/core/scheduling/alarmChanges";
import { createRingSession } from "../src/core/session/reducer";
import {
  floorTo,
  toInstantMs,
  toLocalMs,
  toOccurrenceKey,
  toTimestamp,
  type ZonedTime,
} from "../src/core/time/localTime";
import { getTimeOfDayMs } from "../src/core/time/occurrence";
import {
  type Alarm,
  type AlarmDraft,
  DEFAULT_DRAFT,
} from "../src/models/Alarm";
import type { RingSession } from "../src/models/RingSession";
import { INITIAL_SETTINGS } from "../src/models/Settings";
import type { StoredData } from "../src/models/StoredData";

const DRAFTS: Partial<AlarmDraft>[] = [
  {
    hour: 7,
    minute: 0,
    repeatDays: [1, 2, 3, 4, 5],
    label: "Exam",
    stepGoal: 40,
  },
  {
    hour: 5,
    minute: 45,
    repeatDays: [6],
    label: "Early shift",
    stepGoal: 80,
    evilMode: true,
    toneId: "heavy-sleeper",
  },
  {
    hour: 9,
    minute: 30,
    repeatDays: [0],
    label: "Farmers’ market",
    toneId: "marimba-walk",
  },
];

type Outcome = Partial<RingSession> & { durationSec: number };

/** One outcome a day, ending yesterday. */
const OUTCOMES: Outcome[] = [
  { durationSec: 640, snoozesUsed: 1 },
  { durationSec: 410, penaltiesApplied: 2 },
  { durationSec: 730, snoozesUsed: 1 },
  { durationSec: 250 },
  { durationSec: 190, penaltiesApplied: 1 },
  { durationSec: 95 },
  { durationSec: 130 },
  {
    durationSec: 3600,
    state: "missed",
    stepsCounted: 0,
    isMissedNoticeDismissed: true,
  },
  { durationSec: 600, snoozesUsed: 1, penaltiesApplied: 1 },
  { durationSec: 48 },
];

function createSampleSession(
  alarm: Alarm,
  { durationSec, ...outcome }: Outcome,
  daysAgo: number,
  time: ZonedTime,
): RingSession {
  const todayMs = floorTo(
    toLocalMs(time.nowMs, time.timeZone),
    millisecondsInDay,
  );
  const localMs = todayMs - daysAgo * millisecondsInDay + getTimeOfDayMs(alarm);
  const startedAtMs = toInstantMs(localMs, time.timeZone);
  const ring = {
    alarmId: alarm.id,
    occurrenceKey: toOccurrenceKey(localMs),
    snoozesUsed: 0,
    startedAtMs,
  };
  const targetSteps =
    alarm.stepGoal +
    (outcome.penaltiesApplied ?? 0) * INITIAL_SETTINGS.shakePenalty;
  return {
    ...createRingSession(ring, alarm, INITIAL_SETTINGS),
    state: "dismissed",
    targetSteps,
    stepsCounted: targetSteps,
    endedAt: toTimestamp(startedAtMs + secondsToMilliseconds(durationSec)),
    ...outcome,
  };
}

export function createSampleData(
  time: ZonedTime,
): Omit<StoredData, "settings"> {
  const [weekdays, saturday, sunday] = DRAFTS.map((draft) =>
    applyDraft(createUuid(), undefined, { ...DEFAULT_DRAFT, ...draft }, time),
  );
  return {
    alarms: [weekdays, saturday, { ...sunday, enabled: false }],
    sessions: OUTCOMES.map((outcome, index) =>
      createSampleSession(weekdays, outcome, OUTCOMES.length - index, time),
    ),
  };
}
