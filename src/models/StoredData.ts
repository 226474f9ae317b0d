import type { Alarm } from "./Alarm";
import type { RingSession } from "./RingSession";
import { INITIAL_SETTINGS, type Settings } from "./Settings";

/** Each property is stored as JSON under its own name. */
export interface StoredData {
  alarms: Alarm[];
  /** In order of creation. */
  sessions: RingSession[];
  settings: Settings;
}

export const EMPTY_DATA: StoredData = {
  alarms: [],
  sessions: [],
  settings: INITIAL_SETTINGS,
};
