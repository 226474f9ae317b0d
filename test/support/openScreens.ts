import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm } from "../fakes/builders";
import type { FakeServicesOptions } from "../fakes/fakeServices";
import { getAlarmRow } from "./queries";
import { renderApp } from "./renderApp";
import { pressButton, pressElement } from "./userActions";

export const LABEL_FIELD = "Why are you getting up?";

export async function openNewAlarm(options?: FakeServicesOptions) {
  const phone = await renderApp(options);
  await pressButton("Add alarm");
  return phone;
}

export async function openStoredAlarm(overrides?: Partial<Alarm>) {
  const phone = await renderApp({ alarms: [buildAlarm(overrides)] });
  await pressElement(getAlarmRow());
  return phone;
}

export async function openSettings(options?: FakeServicesOptions) {
  const phone = await renderApp(options);
  await pressButton("Settings");
  return phone;
}

export async function startTestWalk(options?: FakeServicesOptions) {
  const phone = await openSettings(options);
  await pressButton("Start test");
  return phone;
}
