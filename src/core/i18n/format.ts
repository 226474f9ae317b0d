import {
  daysInWeek,
  millisecondsInDay,
  minutesInDay,
  minutesInHour,
  secondsInMinute,
} from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";
import { parseISO } from "date-fns/parseISO";

import { WEEKDAYS } from "../../models/Alarm";
import { toLocalDate } from "../time/localTime";
import { i18n } from "./i18n";

export const HOURS_PER_PERIOD = 12;

/** From this duration on, seconds are left out. */
const SECONDS_PRECISION_LIMIT_MIN = 10;
const MIN_DAY_RANGE_LENGTH = 3;

const RELATIVE_DAY_KEYS = new Map<
  number,
  "time.yesterday" | "time.today" | "time.tomorrow"
>([
  [-1, "time.yesterday"],
  [0, "time.today"],
  [1, "time.tomorrow"],
]);

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function formatHour(hour: number, uses24HourClock: boolean): string {
  return uses24HourClock
    ? formatTwoDigits(hour)
    : String(hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD);
}

/** `period` is empty on a 24-hour clock. */
export function formatTimeParts(
  localMs: number,
  uses24HourClock: boolean,
): { digits: string; period: string } {
  const date = new Date(localMs);
  const hour = date.getUTCHours();
  return {
    digits: `${formatHour(hour, uses24HourClock)}:${formatTwoDigits(date.getUTCMinutes())}`,
    period: uses24HourClock
      ? ""
      : i18n.t(hour < HOURS_PER_PERIOD ? "time.am" : "time.pm"),
  };
}

export function formatTime(localMs: number, uses24HourClock: boolean): string {
  const { digits, period } = formatTimeParts(localMs, uses24HourClock);
  return `${digits} ${period}`.trim();
}

/** Returns a date such as "Tue 5 Jan". */
export function formatDate(localMs: number): string {
  return format(parseISO(toLocalDate(localMs)), "EEE d MMM");
}

/** Returns "Yesterday", "Today", "Tomorrow" or the date. */
export function formatDay(localMs: number, localNowMs: number): string {
  const dayOffset =
    Math.floor(localMs / millisecondsInDay) -
    Math.floor(localNowMs / millisecondsInDay);
  const key = RELATIVE_DAY_KEYS.get(dayOffset);
  return key ? i18n.t(key) : formatDate(localMs);
}

export function formatWeekday(
  weekday: (typeof WEEKDAYS)[number],
  width: "short" | "abbreviated" | "wide",
): string {
  return enUS.localize.day(weekday, { width });
}

/** Returns "Once", "Every day", a range such as "Mon–Fri", or a list such as "Mon, Thu". */
export function formatRepeatDays(repeatDays: number[]): string {
  const days = WEEKDAYS.filter((day) => repeatDays.includes(day));
  if (days.length === 0) {
    return i18n.t("time.once");
  }
  if (days.length === daysInWeek) {
    return i18n.t("time.everyDay");
  }
  const names = days.map((day) => formatWeekday(day, "abbreviated"));
  const firstIndex = WEEKDAYS.indexOf(days[0]);
  const isConsecutive = days.every(
    (day, index) => day === WEEKDAYS[firstIndex + index],
  );
  return isConsecutive && days.length >= MIN_DAY_RANGE_LENGTH
    ? `${names[0]}–${names.at(-1)}`
    : names.join(", ");
}

function formatUnits(
  counts: ["days" | "hours" | "minutes" | "seconds", number][],
): string {
  return counts
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`time.${unit}`, { count }))
    .join(" ");
}

/** Returns the elapsed time until atMs, rounded up to the minute: "Rings in 7 h 12 min". */
export function formatRingsIn(atMs: number, nowMs: number): string {
  const minuteCount = differenceInMinutes(atMs, nowMs, {
    roundingMethod: "ceil",
  });
  const duration = formatUnits([
    ["days", Math.floor(minuteCount / minutesInDay)],
    ["hours", Math.floor((minuteCount % minutesInDay) / minutesInHour)],
    ["minutes", minuteCount % minutesInHour],
  ]);
  return i18n.t("time.ringsIn", { duration });
}

export function formatWakeDuration(durationMs: number): string {
  const secondCount = Math.max(millisecondsToSeconds(durationMs), 1);
  const minuteCount = Math.floor(secondCount / secondsInMinute);
  return formatUnits([
    ["hours", Math.floor(minuteCount / minutesInHour)],
    ["minutes", minuteCount % minutesInHour],
    [
      "seconds",
      minuteCount < SECONDS_PRECISION_LIMIT_MIN
        ? secondCount % secondsInMinute
        : 0,
    ],
  ]);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(" · ");
}
