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

function measureCycle(samples: CycleSample[]): Cycle {
  const gravity = getMeanAcceleration(samples);
  const gravityG = getMagnitude(gravity);
  const squareSums = { vertical: 0, horizontal: 0, noise: 0 };
  for (const { acceleration, noiseG } of samples) {
    const totalG = getDistance(acceleration, gravity);
    const verticalG =
      getDotProduct(acceleration, gravity) / gravityG - gravityG;
    squareSums.vertical += verticalG ** 2;
    squareSums.horizontal += Math.max(0, totalG ** 2 - verticalG ** 2);
    squareSums.noise += noiseG ** 2;
  }
  return {
    durationMs: samples.length * SAMPLE_INTERVAL_MS,
    verticalRmsG: Math.sqrt(squareSums.vertical / samples.length),
    horizontalRmsG: Math.sqrt(squareSums.horizontal / samples.length),
    noiseRmsG: Math.sqrt(squareSums.noise / samples.length),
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
