import * as v from "valibot";

import {
  INITIAL_SETTINGS,
  type Settings,
  SettingsSchema,
} from "../../models/Settings";

export interface ParseResult<Value> {
  /** Everything that was valid. */
  value: Value;
  isIntact: boolean;
}

const JsonArraySchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));
const JsonObjectSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.unknown()),
);

/** Keeps each valid record of a JSON array, and the first of several with one id. */
export function parseRecords<Item extends { id: string }>(
  schema: v.GenericSchema<unknown, Item>,
  text: string | null,
): ParseResult<Item[]> {
  const records = v.safeParse(JsonArraySchema, text ?? "[]");
  if (!records.success) {
    return { value: [], isIntact: false };
  }
  const itemsById = new Map<string, Item>();
  for (const record of records.output) {
    const item = v.safeParse(schema, record, { abortEarly: true });
    if (item.success && !itemsById.has(item.output.id)) {
      itemsById.set(item.output.id, item.output);
    }
  }
  return {
    value: [...itemsById.values()],
    isIntact: itemsById.size === records.output.length,
  };
}

/** Keeps each valid field of a JSON object; the others take their initial values. */
export function parseSettings(text: string | null): ParseResult<Settings> {
  if (text === null) {
    return { value: INITIAL_SETTINGS, isIntact: true };
  }
  const record = v.safeParse(JsonObjectSchema, text);
  const fields = record.success ? record.output : {};
  const schemaEntries = Object.entries(SettingsSchema.entries);
  const validEntries = schemaEntries
    .filter(([name, schema]) => v.is(schema, fields[name]))
    .map(([name]) => [name, fields[name]]);
  return {
    value: { ...INITIAL_SETTINGS, ...Object.fromEntries(validEntries) },
    isIntact: validEntries.length === schemaEntries.length,
  };
}
