// A brute-force search over Intl's wall clock. It shares no code with src/.

import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../fakes/durations";

/** Every current UTC offset and transition instant is a multiple of this. */
export const SLOT_MS = 15 * MINUTE_MS;

const MAX_OFFSET_MS = 14 * HOUR_MS;
const SEARCH_DAY_COUNT = 23;

const zones = new Map();

function getZone(timeZone) {
  if (!zones.has(timeZone)) {
    // The Swedish locale formats as "2027-01-11 07:00".
    const format = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    zones.set(timeZone, { format, offsets: new Map(), instants: new Map() });
  }
  return zones.get(timeZone);
}

export function readOffsetMs(instantMs, timeZone) {
  const { format, offsets } = getZone(timeZone);
  const slotMs = instantMs - (instantMs % SLOT_MS);
  if (!offsets.has(slotMs)) {
    const wallClock = format.format(slotMs).replace(" ", "T");
    offsets.set(slotMs, Date.parse(`${wallClock}Z`) - slotMs);
  }
  return offsets.get(slotMs);
}

/** Scans forward until the wall clock shows localMs or has jumped past it. */
function scanForInstantMs(localMs, timeZone) {
  let instantMs = localMs - MAX_OFFSET_MS;
  while (instantMs + readOffsetMs(instantMs, timeZone) < localMs) {
    instantMs += SLOT_MS;
  }
  const isSkipped = instantMs + readOffsetMs(instantMs, timeZone) > localMs;
  return isSkipped
    ? localMs - readOffsetMs(instantMs - SLOT_MS, timeZone)
    : instantMs;
}

function getLocalTime(localMs, timeZone) {
  const { instants } = getZone(timeZone);
  if (!instants.has(localMs)) {
    const localDate = new Date(localMs);
    instants.set(localMs, {
      key: localDate.toISOString().slice(0, 16),
      date: localDate.toISOString().slice(0, 10),
      weekday: localDate.getUTCDay(),
      atMs: scanForInstantMs(localMs, timeZone),
    });
  }
  return instants.get(localMs);
}

/** Returns the alarm's occurrences within SEARCH_DAY_COUNT days of nowMs, earliest first. */
export function listOccurrences(alarm, { nowMs, timeZone }) {
  const todayLocalMs =
    nowMs - (nowMs % DAY_MS) + alarm.hour * HOUR_MS + alarm.minute * MINUTE_MS;
  return Array.from({ length: 2 * SEARCH_DAY_COUNT + 1 }, (_, index) =>
    getLocalTime(todayLocalMs + (index - SEARCH_DAY_COUNT) * DAY_MS, timeZone),
  ).filter(({ date, weekday }) =>
    alarm.repeatDays.length === 0
      ? date === alarm.onceDate
      : alarm.repeatDays.includes(weekday) && date !== alarm.skippedDate,
  );
}

export function findNextOccurrence(alarm, time) {
  return listOccurrences(alarm, time).find(
    ({ key, atMs }) => atMs > time.nowMs && key !== alarm.lastOccurrenceKey,
  );
}
