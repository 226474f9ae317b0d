import { AlarmSchema } from "../../models/Alarm";
import { RingSessionSchema } from "../../models/RingSession";
import type { StoredData } from "../../models/StoredData";
import type { Clock, Store } from "../platform/services";
import { parseRecords, type ParseResult, parseSettings } from "./parse";

type StorageKey = keyof StoredData;

// An alarm's lastOccurrenceKey must never be stored without its session, or that ring is lost.
const WRITE_ORDER: StorageKey[] = ["sessions", "alarms", "settings"];

export interface Repository {
  /** Rejects on a read error. `damagedKeys` lists the keys whose text was not fully valid. */
  load(): Promise<{ data: StoredData; damagedKeys: StorageKey[] }>;
  /** Writes each value that is not the one last loaded or saved. It stops at the first failure. */
  save(data: StoredData): Promise<void>;
}

export function createRepository(store: Store, clock: Clock): Repository {
  const savedValues = new Map<StorageKey, unknown>();
  const damagedTexts = new Map<StorageKey, string>();

  async function loadValue<Value>(
    key: StorageKey,
    parseText: (text: string | null) => ParseResult<Value>,
  ): Promise<Value> {
    const text = await store.load(key);
    const { value, isIntact } = parseText(text);
    if (isIntact || text === null) {
      savedValues.set(key, value);
    } else {
      damagedTexts.set(key, text);
    }
    return value;
  }

  async function saveValue(key: StorageKey, value: unknown): Promise<void> {
    const damagedText = damagedTexts.get(key);
    if (damagedText !== undefined) {
      await store.save(`${key}.backup.${clock.getNowMs()}`, damagedText);
      damagedTexts.delete(key);
    }
    await store.save(key, JSON.stringify(value));
    savedValues.set(key, value);
  }

  return {
    async load() {
      const [alarms, sessions, settings] = await Promise.all([
        loadValue("alarms", (text) => parseRecords(AlarmSchema, text)),
        loadValue("sessions", (text) => parseRecords(RingSessionSchema, text)),
        loadValue("settings", parseSettings),
      ]);
      return {
        data: { alarms, sessions, settings },
        damagedKeys: [...damagedTexts.keys()],
      };
    },
    async save(data) {
      for (const key of WRITE_ORDER) {
        if (data[key] !== savedValues.get(key)) {
          await saveValue(key, data[key]);
        }
      }
    },
  };
}
