import * as v from "valibot";

import { DEFAULT_DRAFT, ringOptionEntries as options } from "./Alarm";
import {
  CountSchema,
  IdSchema,
  OCCURRENCE_KEY_LENGTH,
  OccurrenceKeySchema,
  TimestampSchema,
} from "./fields";
import { INITIAL_SETTINGS, SettingsSchema } from "./Settings";

const settings = SettingsSchema.entries;
const OptionalTimestampSchema = v.fallback(v.nullable(TimestampSchema), null);

export const RingSessionSchema = v.pipe(
  v.object({
    id: IdSchema,
    alarmId: IdSchema,
    firedAt: TimestampSchema,
    state: v.picklist(["ringing", "snoozed", "dismissed", "missed"]),
    targetSteps: v.pipe(CountSchema, v.minValue(1)),
    stepsCounted: CountSchema,
    penaltiesApplied: CountSchema,
    snoozesUsed: CountSchema,
    nextRingAt: v.nullable(TimestampSchema),
    endedAt: v.nullable(TimestampSchema),

    occurrenceKey: v.fallback(v.nullable(OccurrenceKeySchema), null),
    /** The start of the current ring; each snooze is followed by a new one. */
    ringStartedAt: OptionalTimestampSchema,
    lastInteractionAt: OptionalTimestampSchema,
    /** False for an occurrence that was found too late to ring. */
    hasRung: v.fallback(v.boolean(), true),
    isMissedNoticeDismissed: v.fallback(v.boolean(), false),

    // Copied from the alarm and the settings when the session first fires.
    label: v.fallback(options.label, DEFAULT_DRAFT.label),
    evilMode: v.fallback(options.evilMode, DEFAULT_DRAFT.evilMode),
    maxSnoozes: v.fallback(options.maxSnoozes, DEFAULT_DRAFT.maxSnoozes),
    snoozeMinutes: v.fallback(
      options.snoozeMinutes,
      DEFAULT_DRAFT.snoozeMinutes,
    ),
    toneId: v.fallback(options.toneId, DEFAULT_DRAFT.toneId),
    vibrate: options.vibrate,
    stepSensitivity: v.fallback(
      settings.stepSensitivity,
      INITIAL_SETTINGS.stepSensitivity,
    ),
    shakeSensitivity: v.fallback(
      settings.shakeSensitivity,
      INITIAL_SETTINGS.shakeSensitivity,
    ),
    shakePenalty: v.fallback(
      settings.shakePenalty,
      INITIAL_SETTINGS.shakePenalty,
    ),
  }),
  v.transform((session) => ({
    ...session,
    stepsCounted: Math.min(session.stepsCounted, session.targetSteps),
    occurrenceKey:
      session.occurrenceKey ?? session.firedAt.slice(0, OCCURRENCE_KEY_LENGTH),
    ringStartedAt: session.ringStartedAt ?? session.firedAt,
    lastInteractionAt: session.lastInteractionAt ?? session.firedAt,
  })),
);

export type RingSession = v.InferOutput<typeof RingSessionSchema>;

export function isRinging(session: RingSession): boolean {
  return session.state === "ringing";
}

export function isSnoozed(session: RingSession): boolean {
  return session.state === "snoozed";
}

/** An active session still needs its walk. */
export function isActive(session: RingSession): boolean {
  return isRinging(session) || isSnoozed(session);
}
