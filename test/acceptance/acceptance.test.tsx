import { within } from "@testing-library/react-native";

import { createGentleWalkSamples } from "../../dev/motion/syntheticSamples";
import { buildAlarm, buildSettings, MONDAY_TO_FRIDAY } from "../fakes/builders";
import {
  getAdjustable,
  getAlarmRow,
  getButton,
  getHeading,
  getStepRing,
  getSwitch,
  getText,
  queryButton,
} from "../support/queries";
import { renderApp, renderRingingApp } from "../support/renderApp";
import {
  adjustValue,
  enterText,
  enterWheelText,
  pressButton,
  pressByRole,
  swipeRowLeft,
} from "../support/userActions";

test("empty start: a fresh install shows No alarms yet and the Add button", async () => {
  await renderApp({ permissions: { notifications: "undetermined" } });

  expect(getText("No alarms yet")).toBeOnTheScreen();
  expect(getButton("Add alarm")).toBeEnabled();
});

test("create an alarm: a Mon–Fri alarm shows its values and schedules 5 triggers", async () => {
  const phone = await renderApp();

  await pressButton("Add alarm");
  await enterWheelText("Hour", "07");
  await enterWheelText("Minute", "00");
  for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) {
    await pressByRole("checkbox", day);
  }
  await enterText("Why are you getting up?", "Exam");
  await enterText("Steps to stop", "40");
  await pressButton("Save");

  const row = within(getAlarmRow());
  for (const text of ["07:00", "Exam", "Mon–Fri", "40 steps"]) {
    expect(row.getByText(text)).toBeOnTheScreen();
  }
  expect(phone.scheduler.getTriggers()).toMatchObject(
    MONDAY_TO_FRIDAY.map((weekday) => ({ weekday, hour: 7, minute: 0 })),
  );
});

test("walk to dismiss: 40 steps stop the tone and log a dismissed session", async () => {
  const phone = await renderRingingApp({ stepGoal: 40 });
  expect(phone.player.toneId).toBe("first-light");

  await phone.walkSteps(40);

  expect(getHeading("Good morning")).toBeOnTheScreen();
  expect(phone.player.toneId).toBeNull();
  expect(phone.store.getValue("sessions")).toMatchObject([
    { state: "dismissed", stepsCounted: 40 },
  ]);
});

test("shake penalty: a hard shake raises the target from 30 to 40 and shows the warning", async () => {
  const phone = await renderRingingApp(
    { stepGoal: 30 },
    { settings: buildSettings({ shakePenalty: 10 }) },
  );

  await phone.shakeOnce();

  expect(getText("0 / 40")).toBeOnTheScreen();
  expect(getText("Shaking detected: +10 steps")).toBeOnTheScreen();
});

test("Evil Mode: the ring has no Snooze button", async () => {
  const phone = await renderApp();
  await pressButton("Add alarm");
  await pressByRole("switch", "Evil Mode");
  await pressButton("Save");

  await phone.fireNextAlarm();

  expect(getStepRing()).toBeOnTheScreen();
  expect(queryButton(/Snooze/)).toBeNull();
});

test("snooze limit: with maxSnoozes 2, the third ring has no Snooze button", async () => {
  const phone = await renderRingingApp({ maxSnoozes: 2 });

  await pressButton("Snooze · 2 left");
  await phone.fireNextAlarm();
  await pressButton("Snooze · 1 left");
  await phone.fireNextAlarm();

  expect(getStepRing()).toBeOnTheScreen();
  expect(queryButton(/Snooze/)).toBeNull();
  expect(phone.store.getValue("sessions")).toMatchObject([
    { state: "ringing", snoozesUsed: 2 },
  ]);
});

test("permission denied: the banner shows, Save warns and nothing is scheduled", async () => {
  const phone = await renderApp({ permissions: { notifications: "denied" } });

  await pressButton("Add alarm");
  await pressButton("Save");

  expect(getText("Alarms cannot ring: allow notifications")).toBeOnTheScreen();
  expect(
    getText("Saved, but it cannot ring until you allow notifications"),
  ).toBeOnTheScreen();
  expect(phone.scheduler.getTriggers()).toEqual([]);
});

test("toggle off: the triggers are cancelled and the alarm does not ring", async () => {
  const phone = await renderApp({
    alarms: [buildAlarm({ repeatDays: MONDAY_TO_FRIDAY })],
  });
  expect(phone.scheduler.getTriggers()).toHaveLength(5);
  const alarmTimeMs = phone.scheduler.getNextTriggerMs();

  await pressByRole("switch", "07:00 alarm");
  await phone.advanceTo(alarmTimeMs);

  expect(getSwitch("07:00 alarm")).not.toBeChecked();
  expect(phone.scheduler.getTriggers()).toEqual([]);
  expect(phone.player.playedToneIds).toEqual([]);
});

test("delete: a confirmed swipe empties the list and leaves no trigger", async () => {
  const phone = await renderApp({ alarms: [buildAlarm()] });
  expect(phone.scheduler.getTriggers()).toHaveLength(1);

  await swipeRowLeft(getAlarmRow());
  await pressButton("Delete");

  expect(getText("No alarms yet")).toBeOnTheScreen();
  expect(phone.scheduler.getTriggers()).toEqual([]);
});

test("calibration: the meter counts more gentle steps at sensitivity 10 than at 1", async () => {
  const phone = await renderApp({
    settings: buildSettings({ stepSensitivity: 1 }),
  });
  async function countGentleSteps() {
    await pressButton("Start test");
    await phone.emitSamples(createGentleWalkSamples(12));
    await pressButton("Stop test");
    return Number(getText(/^\d+ steps?$/).children[0]);
  }
  await pressButton("Settings");
  const countAtSensitivity1 = await countGentleSteps();

  await adjustValue("Step sensitivity", 9);
  const countAtSensitivity10 = await countGentleSteps();

  expect(getAdjustable("Step sensitivity")).toHaveAccessibilityValue({
    now: 10,
  });
  expect(countAtSensitivity10).toBeGreaterThan(countAtSensitivity1);
});

test("one-time alarm: it shows as disabled after its walk", async () => {
  const phone = await renderRingingApp({ repeatDays: [], stepGoal: 10 });

  await phone.completeWalk(10);

  expect(getSwitch("07:00 alarm")).not.toBeChecked();
});

test("tone choice: the next ring plays the tone picked in the Editor", async () => {
  const phone = await renderApp();
  await pressButton("Add alarm");

  await pressButton("Tone · First Light");
  await pressByRole("radio", "Bugle Call");
  await pressButton("Back");
  await pressButton("Save");
  await phone.fireNextAlarm();

  expect(phone.player.playedToneIds).toEqual(["bugle-call"]);
});
