import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm } from "./builders";
import { startFakePhone } from "./fakePhone";
import type { FakeServicesOptions } from "./fakeServices";

const DAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const SUNDAY_DATE = 10;

/** Converts a Berlin time in the fake clock's first week, such as "Mon 07:00" (2027-01-11), to an ISO instant. */
export function getTimestamp(weekTime) {
  const [dayName, time] = weekTime.split(" ");
  const date = SUNDAY_DATE + DAY_NAMES.indexOf(dayName);
  return new Date(`2027-01-${date}T${time}+01:00`).toISOString();
}

/** Returns a phone at Sun 23:48 on which "alarm-1" is scheduled for Mon 07:00. */
export function startScheduledPhone(
  alarm?: Partial<Alarm>,
  options?: FakeServicesOptions,
) {
  return startFakePhone({ alarms: [buildAlarm(alarm)], ...options });
}

/** Returns a phone at Mon 07:00 on which "alarm-1" has just fired. */
export async function startRingingPhone(
  alarm?: Partial<Alarm>,
  options?: FakeServicesOptions,
) {
  const phone = await startScheduledPhone(alarm, options);
  await phone.advanceTo(getTimestamp("Mon 07:00"));
  return phone;
}

/** Returns a phone at Mon 07:00 on which "alarm-1" is snoozed until 07:09. */
export async function startSnoozedPhone(alarm?: Partial<Alarm>) {
  const phone = await startRingingPhone(alarm);
  await phone.commands.snoozeSessions();
  return phone;
}
