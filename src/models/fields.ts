import * as v from "valibot";

export interface IntegerRange {
  min: number;
  max: number;
}

export function isInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function createIntegerSchema(
  name: string,
  range: IntegerRange,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.check(
      (value) => isInRange(value, range),
      ({ input }) =>
        `${name} must be an integer from ${range.min} to ${range.max}, received ${input}`,
    ),
  );
}

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An ISO 8601 instant. */
export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => !Number.isNaN(Date.parse(value))),
);

/** Date reads 30 February as 2 March, but the Android scheduler would reject every trigger with it. */
function isCanonicalTimestamp(timestamp: string): boolean {
  return new Date(timestamp).toJSON() === timestamp;
}

/** A local date, such as 2027-01-10. */
export const LocalDateSchema = v.pipe(
  v.string(),
  v.check((value) => isCanonicalTimestamp(`${value}T00:00:00.000Z`)),
);

export const OCCURRENCE_KEY_LENGTH = "YYYY-MM-DDTHH:mm".length;

/** The local date and time of one occurrence, such as 2027-01-10T07:00. */
export const OccurrenceKeySchema = v.pipe(
  v.string(),
  v.check((value) => isCanonicalTimestamp(`${value}:00.000Z`)),
);
