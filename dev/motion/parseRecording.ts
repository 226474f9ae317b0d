import type { MotionSample } from "../../src/core/motion/types";
import { getMagnitude } from "../../src/core/motion/vector";
import { getMedian } from "../getMedian";

const COLUMNS = ["t", "x", "y", "z"];
const HEADER = COLUMNS.join(",");
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const MIN_MEDIAN_INTERVAL_MS = 1;
const MAX_MEDIAN_INTERVAL_MS = 200;
// Above the hardest shake in g, below gravity in m/s².
const MAX_MEDIAN_MAGNITUDE_G = 8;

interface Row {
  lineNumber: number;
  fields: string[];
}

/** Returns the non-blank lines. trim() also removes a byte order mark. */
function splitRows(text: string): Row[] {
  return text
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({
      lineNumber: index + 1,
      fields: line.split(",").map((field) => field.trim()),
    }))
    .filter(({ fields }) => fields.some((field) => field !== ""));
}

function validateHeader({ lineNumber, fields }: Row): void {
  if (fields.join(",").toLowerCase() !== HEADER) {
    throw new Error(
      `Line ${lineNumber}: expected the header "${HEADER}", received "${fields.join(",")}". Start the file with that header and separate columns with commas.`,
    );
  }
}

function parseSample({ lineNumber, fields }: Row): MotionSample {
  if (fields.length !== COLUMNS.length) {
    throw new Error(
      `Line ${lineNumber}: expected ${COLUMNS.length} values, received ${fields.length} in "${fields.join(",")}". Write ${HEADER} separated by commas, with a point as the decimal separator.`,
    );
  }
  const [t, x, y, z] = fields.map((field, index) => {
    const value = Number(field);
    if (!DECIMAL_PATTERN.test(field) || !Number.isFinite(value)) {
      throw new Error(
        `Line ${lineNumber}: ${COLUMNS[index]} must be a finite number, received "${field}". Write an unquoted decimal number such as 0.98.`,
      );
    }
    return value;
  });
  return { x, y, z, t };
}

/** Rejects seconds, microseconds and reversed rows. Single gaps and clock jumps are valid. */
function validateTimeUnit(samples: MotionSample[], rows: Row[]): void {
  const intervalsMs = samples
    .slice(1)
    .map(({ t }, index) => t - samples[index].t);
  if (intervalsMs.length === 0) return;
  const nonZeroIntervalsMs = intervalsMs.filter(
    (intervalMs) => intervalMs !== 0,
  );
  const medianMs =
    nonZeroIntervalsMs.length > 0 ? getMedian(nonZeroIntervalsMs) : 0;
  if (medianMs < MIN_MEDIAN_INTERVAL_MS || medianMs > MAX_MEDIAN_INTERVAL_MS) {
    const { lineNumber } = rows[intervalsMs.indexOf(medianMs) + 1];
    throw new Error(
      `Line ${lineNumber}: t must typically rise by ${MIN_MEDIAN_INTERVAL_MS} to ${MAX_MEDIAN_INTERVAL_MS} per row, received ${medianMs.toFixed(3)}. Write t in milliseconds, oldest row first.`,
    );
  }
}

function validateAccelerationUnit(samples: MotionSample[], rows: Row[]): void {
  const magnitudesG = samples.map(getMagnitude);
  const medianG = getMedian(magnitudesG);
  if (medianG > MAX_MEDIAN_MAGNITUDE_G) {
    const { lineNumber } = rows[magnitudesG.indexOf(medianG)];
    throw new Error(
      `Line ${lineNumber}: the median magnitude must be at most ${MAX_MEDIAN_MAGNITUDE_G} g, received ${medianG.toFixed(2)}. Write x, y and z in g; divide m/s² by 9.81.`,
    );
  }
}

/** Parses a CSV with the header t,x,y,z: t in milliseconds, x, y and z in g. */
export function parseRecording(text: string): MotionSample[] {
  const [header = { lineNumber: 1, fields: [] }, ...rows] = splitRows(text);
  validateHeader(header);
  if (rows.length === 0) {
    throw new Error(
      `Line ${header.lineNumber + 1}: expected a sample, received the end of the file. Add rows such as 0,0,0,1.`,
    );
  }
  const samples = rows.map(parseSample);
  validateTimeUnit(samples, rows);
  validateAccelerationUnit(samples, rows);
  return samples;
}
