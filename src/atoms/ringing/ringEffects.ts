import { atom } from "jotai/vanilla";

import type { MotionSample } from "../../core/motion/types";
import type { Unsubscribe } from "../../core/platform/services";
import { getRingId } from "../../core/scheduling/ring";
import { getRingVolume } from "../../core/session/volume";
import type { RingSession } from "../../models/RingSession";
import { getTone } from "../../models/Tone";
import type { Runtime } from "../runtime";
import { primarySessionAtom, ringingSessionsAtom } from "../sessionAtoms";
import { updateHold } from "./hold";
import {
  holdSecondsAtom,
  isHoldFallbackAtom,
  walkStatusAtom,
} from "./ringingAtoms";
import { createWalkMonitor } from "./walkMonitor";

const UPDATE_INTERVAL_MS = 250;
const SENSOR_TIMEOUT_MS = 3_000;

const primaryRingIdAtom = atom((get) => {
  const session = get(primarySessionAtom);
  return session && getRingId(session);
});

/** Runs the tone, vibration, sensor and keep-awake until the returned function is called. */
export function startRingEffects(
  runtime: Runtime,
  firstSession: RingSession,
): Unsubscribe {
  const { services, state, commands } = runtime;
  const { clock, player, motion, keepAwake, lifecycle } = services;
  const monitor = createWalkMonitor(runtime, firstSession);
  let lastUpdateMs = -Infinity;
  // Summed per timer tick, not read from the clock, so that a suspended thread does not count.
  let timeWithoutSamplesMs = 0;
  let cancelTimer = clock.startTimer(UPDATE_INTERVAL_MS, handleTimer);

  function updateOutputs(): void {
    const session = state.get(primarySessionAtom);
    if (session) {
      lastUpdateMs = clock.getMonotonicMs();
      player.setVolume(
        getRingVolume(
          clock.getNowMs() - Date.parse(session.ringStartedAt),
          monitor.isWalking(),
        ),
      );
      player.setVibrating(
        state.get(ringingSessionsAtom).some(({ vibrate }) => vibrate) &&
          !monitor.isMoving(),
      );
      state.set(walkStatusAtom, monitor.getStatus());
      updateHold(runtime);
    }
  }

  function startPrimaryRing(): void {
    const session = state.get(primarySessionAtom);
    if (session) {
      commands.setHoldPressed(false);
      monitor.setSensitivity(session);
      updateOutputs();
      player.play(getTone(session.toneId).id);
    }
  }

  function handleTimer(): void {
    cancelTimer = clock.startTimer(UPDATE_INTERVAL_MS, handleTimer);
    timeWithoutSamplesMs = lifecycle.isForeground()
      ? timeWithoutSamplesMs + UPDATE_INTERVAL_MS
      : 0;
    if (timeWithoutSamplesMs >= SENSOR_TIMEOUT_MS) {
      state.set(isHoldFallbackAtom, true);
    }
    updateOutputs();
  }

  function handleSample(sample: MotionSample): void {
    timeWithoutSamplesMs = 0;
    monitor.processSample(sample);
    // Android pauses timers while the display is off, so samples drive the outputs too.
    if (clock.getMonotonicMs() - lastUpdateMs > UPDATE_INTERVAL_MS) {
      updateOutputs();
    }
  }

  function handleLifecycleChange(isForeground: boolean): void {
    timeWithoutSamplesMs = 0;
    if (isForeground) {
      // Android applies keep-awake to the current activity, which may be a new one.
      keepAwake.activate();
    } else {
      commands.setHoldPressed(false);
    }
  }

  keepAwake.activate();
  startPrimaryRing();
  const subscriptions = [
    state.sub(primaryRingIdAtom, startPrimaryRing),
    lifecycle.onChange(handleLifecycleChange),
    motion.subscribe(handleSample, () => state.set(isHoldFallbackAtom, true)),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelTimer();
    player.stop();
    keepAwake.deactivate();
    commands.setHoldPressed(false);
    state.set(holdSecondsAtom, 0);
    state.set(isHoldFallbackAtom, false);
    state.set(walkStatusAtom, "idle");
  };
}
