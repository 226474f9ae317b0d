import { SAMPLE_INTERVAL_MS } from "./thresholds";
import type { MotionSample } from "./types";
import { getMagnitude } from "./vector";

const MAX_GAP_MS = 500;

export type SampleHandler = (sample: MotionSample) => void;

interface Segment {
  emitSample: SampleHandler;
  previous: MotionSample;
  nextTimeMs: number;
}

/** Rejects non-finite values and all-zero readings, which hold no measurement. */
function isValidSample(sample: MotionSample): boolean {
  const magnitudeG = getMagnitude(sample);
  return (
    Number.isFinite(sample.t) && Number.isFinite(magnitudeG) && magnitudeG > 0
  );
}

function interpolateSample(
  start: MotionSample,
  end: MotionSample,
  timeMs: number,
): MotionSample {
  const fraction = (timeMs - start.t) / (end.t - start.t);
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
    z: start.z + fraction * (end.z - start.z),
    t: timeMs,
  };
}

/**
 * Interpolates samples to SAMPLE_INTERVAL_MS. A gap or a clock jump starts a
 * new segment, whose samples go to the handler that startSegment returns.
 */
export function createResampler(
  startSegment: (firstSample: MotionSample) => SampleHandler,
): SampleHandler {
  let segment: Segment | null = null;

  return (sample) => {
    if (!isValidSample(sample)) return;
    if (!segment || Math.abs(sample.t - segment.previous.t) > MAX_GAP_MS) {
      segment = {
        emitSample: startSegment(sample),
        previous: sample,
        nextTimeMs: sample.t + SAMPLE_INTERVAL_MS,
      };
      segment.emitSample(sample);
      return;
    }
    if (sample.t <= segment.previous.t) return;
    while (segment.nextTimeMs <= sample.t) {
      segment.emitSample(
        interpolateSample(segment.previous, sample, segment.nextTimeMs),
      );
      segment.nextTimeMs += SAMPLE_INTERVAL_MS;
    }
    segment.previous = sample;
  };
}
