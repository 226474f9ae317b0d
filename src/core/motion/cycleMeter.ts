import {
  createLowPassFilter,
  createSecondDifferenceFilter,
  createVectorFilter,
} from "./filters";
import { SAMPLE_INTERVAL_MS } from "./thresholds";
import {
  getDistance,
  getDotProduct,
  getMagnitude,
  type Vector,
} from "./vector";

const AXIS_CUTOFF_HZ = 3;
const MAX_CYCLE_MS = 1000;
const MAX_SAMPLE_COUNT = MAX_CYCLE_MS / SAMPLE_INTERVAL_MS;

/** The motion between two peaks. Vertical is the direction of its mean acceleration. */
export interface Cycle {
  durationMs: number;
  /** Above 1 when the cycle spans peaks that stayed below the step threshold. */
  oscillationCount: number;
  verticalRmsG: number;
  horizontalRmsG: number;
  /** RMS of the second difference of the unfiltered magnitude. */
  noiseRmsG: number;
}

interface CycleSample {
  acceleration: Vector;
  noiseG: number;
}

interface CycleMeter {
  addSample(sample: Vector): void;
  /** Measures the samples since the last call, at most the last MAX_CYCLE_MS. */
  finishCycle(): Cycle;
}

function getMeanAcceleration(samples: CycleSample[]): Vector {
  const mean = { x: 0, y: 0, z: 0 };
  for (const { acceleration } of samples) {
    mean.x += acceleration.x / samples.length;
    mean.y += acceleration.y / samples.length;
    mean.z += acceleration.z / samples.length;
  }
  return mean;
}

function getRms(values: number[]): number {
  return Math.hypot(...values) / Math.sqrt(values.length);
}

/** An oscillation crosses between -RMS and RMS twice. Returns at least 1. */
function countOscillations(values: number[]): number {
  const rms = getRms(values);
  const extremes = values.filter((value) => Math.abs(value) > rms);
  const crossings = extremes
    .slice(1)
    .filter((value, index) => Math.sign(value) !== Math.sign(extremes[index]));
  return Math.max(1, Math.ceil(crossings.length / 2));
}

function measureCycle(samples: CycleSample[]): Cycle {
  const gravity = getMeanAcceleration(samples);
  const gravityG = getMagnitude(gravity);
  const verticalG = samples.map(
    ({ acceleration }) =>
      getDotProduct(acceleration, gravity) / gravityG - gravityG,
  );
  const verticalRmsG = getRms(verticalG);
  const totalRmsG = getRms(
    samples.map(({ acceleration }) => getDistance(acceleration, gravity)),
  );
  return {
    durationMs: samples.length * SAMPLE_INTERVAL_MS,
    oscillationCount: countOscillations(verticalG),
    verticalRmsG,
    horizontalRmsG: Math.sqrt(Math.max(0, totalRmsG ** 2 - verticalRmsG ** 2)),
    noiseRmsG: getRms(samples.map(({ noiseG }) => noiseG)),
  };
}

export function createCycleMeter(firstSample: Vector): CycleMeter {
  const applyLowPass = createVectorFilter(
    (initialG) => createLowPassFilter(AXIS_CUTOFF_HZ, initialG),
    firstSample,
  );
  const extractNoise = createSecondDifferenceFilter(getMagnitude(firstSample));
  // Assumes stillness before firstSample, so that an immediate step is not a short cycle.
  const samples = Array<CycleSample>(MAX_SAMPLE_COUNT).fill({
    acceleration: firstSample,
    noiseG: 0,
  });

  return {
    addSample(sample) {
      samples.push({
        acceleration: applyLowPass(sample),
        noiseG: extractNoise(getMagnitude(sample)),
      });
      if (samples.length > MAX_SAMPLE_COUNT) samples.shift();
    },
    finishCycle: () => measureCycle(samples.splice(0)),
  };
}
