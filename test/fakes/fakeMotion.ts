import { createEmitter } from "../../dev/fakes/emitter";
import {
  GRAVITY_G,
  SAMPLE_INTERVAL_MS,
} from "../../src/core/motion/thresholds";
import type { MotionSample } from "../../src/core/motion/types";
import { flushPromises } from "./flushPromises";

// Far below 50 Hz, so that an hour of ringing is cheap, but within the sensor timeout.
const STILL_SAMPLE_INTERVAL_MS = 1000;

/** A MotionSource on a fake clock. Between calls of emitSamples, the phone lies still. */
export function createFakeMotion(clock) {
  const sampleEmitter = createEmitter<MotionSample>();
  const unavailableEmitter = createEmitter();
  let cancelStillTimer;

  function emitSample({ x, y, z }) {
    restartStillTimer();
    if (motion.isAvailable && !motion.isSilent) {
      sampleEmitter.emit({ x, y, z, t: clock.getMonotonicMs() });
    }
  }

  function restartStillTimer() {
    cancelStillTimer?.();
    if (sampleEmitter.getHandlerCount() > 0) {
      cancelStillTimer = clock.startTimer(STILL_SAMPLE_INTERVAL_MS, () =>
        emitSample({ x: 0, y: 0, z: GRAVITY_G }),
      );
    }
  }

  const motion = {
    /** While false, each new subscriber is told that the sensor is unavailable. */
    isAvailable: true,
    /** While true, the sensor reports neither samples nor an error. */
    isSilent: false,

    subscribe(onSample, onUnavailable) {
      const unsubscribeSamples = sampleEmitter.subscribe(onSample);
      const unsubscribeErrors = unavailableEmitter.subscribe(onUnavailable);
      restartStillTimer();
      if (!motion.isAvailable) {
        onUnavailable();
      }
      return () => {
        unsubscribeSamples();
        unsubscribeErrors();
        restartStillTimer();
      };
    },
    getSubscriberCount: sampleEmitter.getHandlerCount,

    /** Emits each sample at its time `t`, relative to the first. The clock and pending commands advance in between. */
    async emitSamples(samples: MotionSample[]) {
      let previousTimeMs = samples[0].t - SAMPLE_INTERVAL_MS;
      for (const sample of samples) {
        restartStillTimer();
        clock.advanceTime(sample.t - previousTimeMs);
        previousTimeMs = sample.t;
        emitSample(sample);
        await flushPromises();
      }
    },
    reportUnavailable() {
      motion.isAvailable = false;
      unavailableEmitter.emit();
    },
  };
  return motion;
}
