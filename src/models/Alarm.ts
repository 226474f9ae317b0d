import * as v from "valibot";

import {
  createIntegerSchema,
  IdSchema,
  LocalDateSchema,
  OccurrenceKeySchema,
  TimestampSchema,
} from "./fields";
import { DEFAULT_TONE } from "./Tone";

export const ALARM_RANGES = {
  hour: { min: 0, max: 23 },
  minute: { min: 0, max: 59 },
  stepGoal: { min: 10, max: 500 },
  maxSnoozes: { min: 0, max: 10 },
  snoozeMinutes: { min: 1, max: 30 },
};

export const MAX_LABEL_LENGTH = 60;

/** Weekday numbers in display order; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** Counts the code points of the trimmed label. */
export function getLabelLength(label: string): number {
  return Array.from(label.trim()).length;
}

/** The alarm fields that a session copies when it first fires. */
export const ringOptionEntries = {
  label: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (label) => getLabelLength(label) <= MAX_LABEL_LENGTH,
      ({ input }) =>
        `label must have at most ${MAX_LABEL_LENGTH} code points, received ${getLabelLength(input)}`,
    ),
  ),
  stepGoal: createIntegerSchema("stepGoal", ALARM_RANGES.stepGoal),
  evilMode: v.boolean(),
  maxSnoozes: createIntegerSchema("maxSnoozes", ALARM_RANGES.maxSnoozes),
  snoozeMinutes: createIntegerSchema(
    "snoozeMinutes",
    ALARM_RANGES.snoozeMinutes,
  ),
  toneId: v.string(),
  vibrate: v.fallback(v.boolean(), true),
};

const AlarmDraftSchema = v.object({
  hour: createIntegerSchema("hour", ALARM_RANGES.hour),
  minute: createIntegerSchema("minute", ALARM_RANGES.minute),
  repeatDays: v.pipe(
    v.array(v.picklist<readonly number[]>(WEEKDAYS)),
    v.transform((days) => [...new Set(days)].sort()),
  ),
  ...ringOptionEntries,
});

export const AlarmSchema = v.object({
  id: IdSchema,
  ...AlarmDraftSchema.entries,
  enabled: v.boolean(),
  scheduledIds: v.array(v.string()),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  /** The date of a one-time alarm, fixed when it is saved or enabled. */
  onceDate: v.fallback(v.nullable(LocalDateSchema), null),
  skippedDate: v.fallback(v.nullable(LocalDateSchema), null),
  lastOccurrenceKey: v.fallback(v.nullable(OccurrenceKeySchema), null),
  /** Only occurrences after this instant can be overdue. Null while nothing is scheduled. */
  dueAfter: v.fallback(v.nullable(TimestampSchema), null),
});

export type Alarm = v.InferOutput<typeof AlarmSchema>;

/** Returns Infinity while the alarm is not scheduled. */
export function getDueAfterMs({ dueAfter }: Alarm): number {
  return dueAfter === null ? Infinity : Date.parse(dueAfter);
}

/** The fields that the user edits. */
export type AlarmDraft = v.InferOutput<typeof AlarmDraftSchema>;

export const DEFAULT_DRAFT: AlarmDraft = {
  hour: 7,
  minute: 0,
  repeatDays: [],
  label: "",
  stepGoal: 30,
  evilMode: false,
  maxSnoozes: 3,
  snoozeMinutes: 9,
  toneId: DEFAULT_TONE.id,
  vibrate: true,
};

/** Returns only the draft fields, normalized. Throws if one is invalid. */
export function parseAlarmDraft(input: AlarmDraft): AlarmDraft {
  const draft = v.parse(AlarmDraftSchema, input);
  return draft.evilMode ? { ...draft, maxSnoozes: 0 } : draft;
}
