import { millisecondsInSecond } from "date-fns/constants";

import {
  GRAVITY_G,
  SAMPLE_INTERVAL_MS,
} from "../../src/core/motion/thresholds";
import type { MotionSample } from "../../src/core/motion/types";

const PULSE_DURATION_MS = 200;

/** Vertical acceleration, without gravity, for timeMs from 0 up to durationMs. */
export interface Waveform {
  durationMs: number;
  getAccelerationG(timeMs: number): number;
}

interface Oscillation {
  cycleCount: number;
  frequencyHz: number;
  amplitudeG: number;
}

export function createPause(durationMs: number): Waveform {
  return { durationMs, getAccelerationG: () => 0 };
}

export function createSineWave({
  cycleCount,
  frequencyHz,
  amplitudeG,
}: Oscillation): Waveform {
  const periodMs = millisecondsInSecond / frequencyHz;
  return {
    durationMs: cycleCount * periodMs,
    getAccelerationG: (timeMs) =>
      amplitudeG * Math.sin((2 * Math.PI * timeMs) / periodMs),
  };
}

/** Heel strikes: each cycle starts with a half-sine pulse of PULSE_DURATION_MS. */
export function createPulseTrain({
  cycleCount,
  frequencyHz,
  amplitudeG,
}: Oscillation): Waveform {
  const periodMs = millisecondsInSecond / frequencyHz;
  return {
    durationMs: cycleCount * periodMs,
    getAccelerationG(timeMs) {
      const phase = (timeMs % periodMs) / PULSE_DURATION_MS;
      return phase < 1 ? amplitudeG * Math.sin(Math.PI * phase) : 0;
    },
  };
}

export function concatenateWaveforms(...waveforms: Waveform[]): Waveform {
  return waveforms.reduce((first, second) => ({
    durationMs: first.durationMs + second.durationMs,
    getAccelerationG: (timeMs) =>
      timeMs < first.durationMs
        ? first.getAccelerationG(timeMs)
        : second.getAccelerationG(timeMs - first.durationMs),
  }));
}

/** The readings of a phone that lies face up and moves along waveform. */
export function sampleWaveform(
  waveform: Waveform,
  intervalMs = SAMPLE_INTERVAL_MS,
): MotionSample[] {
  const sampleCount = Math.round(waveform.durationMs / intervalMs);
  return Array.from({ length: sampleCount }, (_, index) => {
    const t = index * intervalMs;
    return { x: 0, y: 0, z: GRAVITY_G + waveform.getAccelerationG(t), t };
  });
}
