import { SAMPLE_INTERVAL_MS } from "../../src/core/motion/thresholds";
import type { MotionSample } from "../../src/core/motion/types";
import type { MotionSource } from "../../src/core/platform/services";
import { createStillSamples } from "../motion/syntheticSamples";
import { getPhoneOptions, isMovingAtom, previewStore } from "../previewState";
import { createEmitter } from "./emitter";

const [STILL_SAMPLE] = createStillSamples(SAMPLE_INTERVAL_MS);

export interface ReplayMotionSource extends MotionSource {
  /** Replaces the current motion with these samples, at their recorded pace. */
  replaySamples(samples: MotionSample[]): void;
}

/** Emits a still phone whenever it has nothing to replay. */
export function createReplayMotionSource(): ReplayMotionSource {
  const sampleEmitter = createEmitter<MotionSample>();
  let pendingSamples: MotionSample[] = [];

  function takeDueSamples(nowMs: number): MotionSample[] {
    if (pendingSamples.length === 0) {
      return [{ ...STILL_SAMPLE, t: nowMs }];
    }
    const firstFutureIndex = pendingSamples.findIndex(({ t }) => t > nowMs);
    return pendingSamples.splice(
      0,
      firstFutureIndex === -1 ? pendingSamples.length : firstFutureIndex,
    );
  }

  setInterval(() => {
    const samples = takeDueSamples(performance.now());
    previewStore.set(isMovingAtom, pendingSamples.length > 0);
    if (getPhoneOptions().isSensorAvailable) {
      samples.forEach(sampleEmitter.emit);
    }
  }, SAMPLE_INTERVAL_MS);

  return {
    subscribe(onSample, onUnavailable) {
      if (!getPhoneOptions().isSensorAvailable) {
        queueMicrotask(onUnavailable);
      }
      return sampleEmitter.subscribe(onSample);
    },
    replaySamples(samples) {
      const startMs = performance.now();
      pendingSamples = samples.map((sample) => ({
        ...sample,
        t: startMs + sample.t - samples[0].t,
      }));
      previewStore.set(isMovingAtom, samples.length > 0);
    },
  };
}
