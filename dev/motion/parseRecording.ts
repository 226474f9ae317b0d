import type { MotionSample } from "../../src/core/motion/types";

const COLUMNS = ["t", "x", "y", "z"];
const HEADER = COLUMNS.join(",");
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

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

/** Parses a CSV with the header t,x,y,z: t in milliseconds, x, y and z in g. */
export function parseRecording(text: string): MotionSample[] {
  const [header = { lineNumber: 1, fields: [] }, ...rows] = splitRows(text);
  validateHeader(header);
  return rows.map(parseSample);
}
