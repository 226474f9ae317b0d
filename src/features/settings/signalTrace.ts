export const TRACE_HEIGHT_DP = 72;

const WINDOW_MS = 4_000;
const VERTICAL_MARGIN_DP = 6;
/** A deviation from 1 g of this size takes about three quarters of the half height. */
const SIGNAL_SCALE_G = 2.5;

interface Point {
  timeMs: number;
  signalG: number;
}

export interface TracePaths {
  signal: string;
  steps: string;
}

interface SignalTrace {
  addSignal(timeMs: number, signalG: number): void;
  addStep(timeMs: number, signalG: number): void;
  getPaths(width: number): TracePaths;
}

/** Compresses large values, so that gentle steps are visible and shakes stay inside the chart. */
export function getTraceY(signalG: number): number {
  const halfHeight = TRACE_HEIGHT_DP / 2;
  return (
    halfHeight -
    Math.tanh((signalG - 1) / SIGNAL_SCALE_G) *
      (halfHeight - VERTICAL_MARGIN_DP)
  );
}

/** Keeps the last WINDOW_MS of the conditioned signal and its steps, and converts them to SVG paths. */
export function createSignalTrace(): SignalTrace {
  let signalPoints: Point[] = [];
  let stepPoints: Point[] = [];
  let endMs = 0;
  const isInWindow = ({ timeMs }: Point): boolean =>
    timeMs <= endMs && endMs - timeMs <= WINDOW_MS;

  return {
    addSignal(timeMs, signalG) {
      endMs = timeMs;
      signalPoints.push({ timeMs, signalG });
    },
    addStep(timeMs, signalG) {
      stepPoints.push({ timeMs, signalG });
    },
    getPaths(width) {
      signalPoints = signalPoints.filter(isInWindow);
      stepPoints = stepPoints.filter(isInWindow);
      const formatPoint = ({ timeMs, signalG }: Point): string =>
        `${(width * (1 - (endMs - timeMs) / WINDOW_MS)).toFixed(1)} ${getTraceY(signalG).toFixed(1)}`;
      return {
        signal: signalPoints
          .map(
            (point, index) => `${index === 0 ? "M" : "L"}${formatPoint(point)}`,
          )
          .join(""),
        // With round caps, a very short line is a dot.
        steps: stepPoints.map((point) => `M${formatPoint(point)}h0.1`).join(""),
      };
    },
  };
}
