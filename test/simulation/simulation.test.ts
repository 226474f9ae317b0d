import fc from "fast-check";

import {
  assertDueOccurrencesAreLogged,
  assertOneSessionPerOccurrence,
  assertTriggersFireOnTime,
} from "./occurrenceInvariants";
import { runScenario } from "./runScenario";
import { scenarioArbitrary } from "./scenarios";
import {
  assertActiveSessionsPersist,
  assertDismissalNeedsTargetOrHold,
  assertOutputsFollowRinging,
  assertSnoozeLimitHolds,
  assertSystemRingsFollowSessions,
  assertTargetNeverFalls,
} from "./sessionInvariants";
import {
  assertRefusalChangesNothing,
  assertRefusalRestoresTriggers,
  assertTriggersFollowStorage,
} from "./triggerInvariants";

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 100);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1000;

const INVARIANTS = {
  "after a successful start-up, the triggers are those of the enabled alarms and snoozed sessions, or none without permission":
    assertTriggersFollowStorage,
  "no occurrence has two sessions": assertOneSessionPerOccurrence,
  "a due occurrence of a scheduled alarm rings or is logged as missed":
    assertDueOccurrencesAreLogged,
  "triggers fire at each occurrence and at no other time, also while the app is closed":
    assertTriggersFireOnTime,
  "a session is dismissed only by reaching its target or completing the hold":
    assertDismissalNeedsTargetOrHold,
  "an active session is never removed, and is missed only after 60 minutes without interaction":
    assertActiveSessionsPersist,
  "the tone, sensor and keep-awake are on while a session rings, and released afterwards":
    assertOutputsFollowRinging,
  "the scheduler's unfinished rings are those of the ringing sessions":
    assertSystemRingsFollowSessions,
  "snoozesUsed never exceeds the limit": assertSnoozeLimitHolds,
  "a stored targetSteps never falls": assertTargetNeverFalls,
  "a refused save changes neither storage nor what the list shows":
    assertRefusalChangesNothing,
  "a refused save restores the triggers at once, unless the scheduler also fails":
    assertRefusalRestoresTriggers,
};

// Every test generates the same scenarios from SEED, so each scenario runs once for all invariants.
const violationsByScenario = new Map();

async function findViolations(scenario) {
  const cacheKey = JSON.stringify(scenario);
  if (!violationsByScenario.has(cacheKey)) {
    const transitions = await runScenario(scenario);
    const violations = new Map();
    for (const [title, assertInvariant] of Object.entries(INVARIANTS)) {
      try {
        assertInvariant(transitions);
      } catch (error) {
        violations.set(title, error.message);
      }
    }
    violationsByScenario.set(cacheKey, violations);
  }
  return violationsByScenario.get(cacheKey);
}

test.each(Object.keys(INVARIANTS))(
  "%s",
  (title) =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        expect((await findViolations(scenario)).get(title)).toBeUndefined();
      }),
      { numRuns: RUN_COUNT, seed: SEED, includeErrorInReport: true },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
