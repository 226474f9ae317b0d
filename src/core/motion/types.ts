/** One accelerometer reading: x, y and z in g with gravity included, t in milliseconds. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
  t: number;
}

export interface Sensitivity {
  stepSensitivity: number;
  shakeSensitivity: number;
}

/** Pipeline output. Each timeMs is on the timeline of MotionSample.t. */
export interface MotionListener {
  /** The conditioned signal, once per resampled sample. */
  onSignal?(timeMs: number, signalG: number): void;
  /** A peak above the step threshold, before its rhythm is confirmed. */
  onStepCandidate?(): void;
  /** One credited step, with the time and height of its peak in the conditioned signal. */
  onStep?(peakTimeMs: number, peakG: number): void;
  /** One penalty, after suppression. */
  onShake?(): void;
  /** The phone moved during the last durationMs. Its own vibration is not movement. */
  onMovement?(durationMs: number): void;
}

export interface MotionPipeline {
  processSample(sample: MotionSample): void;
  setSensitivity(sensitivity: Sensitivity): void;
}
