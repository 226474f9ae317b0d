import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildAlarm, buildSession } from "../fakes/builders";
import { openNewAlarm, openSettings } from "../support/openScreens";
import {
  getAccessibleName,
  getAnnouncements,
  getButton,
  getText,
  queryAlarmRows,
  queryText,
} from "../support/queries";
import { relaunchApp, renderApp, renderRingingApp } from "../support/renderApp";
import { pressButton, pressByRole } from "../support/userActions";

const NOTIFICATIONS_BANNER = "Alarms cannot ring: allow notifications";

const buildMissedSession = (day) =>
  buildSession({
    firedAt: `2027-01-${day}T06:00:00.000Z`,
    endedAt: `2027-01-${day}T07:00:00.000Z`,
    state: "missed",
  });

describe("permission banner", () => {
  test.each([
    ["notifications", NOTIFICATIONS_BANNER],
    ["alarmChannel", "Alarms cannot ring: turn on alarm notifications"],
    ["exactAlarms", "Alarms cannot ring: allow alarms & reminders"],
    ["fullScreen", "Alarms will ring, but cannot open on the lock screen"],
    ["notificationSounds", "Alarms may be silent: turn on notification sounds"],
    ["systemAlarms", "Allow alarms so that Sunstep rings in silent mode"],
  ])("links to the settings page of denied %s", async (kind, expectedText) => {
    const phone = await renderApp({
      permissions: { notifications: "granted", [kind]: "denied" },
    });

    await pressButton("Open settings");

    expect(getText(expectedText)).toBeOnTheScreen();
    expect(phone.scheduler.openedSettings).toEqual([kind]);
  });

  test("names a required permission before an optional one", async () => {
    await renderApp({
      permissions: { fullScreen: "denied", notifications: "denied" },
    });

    expect(getText(NOTIFICATIONS_BANNER)).toBeOnTheScreen();
    expect(queryText(/lock screen/)).toBeNull();
  });

  test("replaces the countdown until the permission is granted", async () => {
    const phone = await renderApp({
      permissions: { notifications: "denied" },
      alarms: [buildAlarm()],
    });
    expect(queryText(/Rings in/)).toBeNull();

    await phone.setPermissions({ notifications: "granted" });

    expect(queryText(NOTIFICATIONS_BANNER)).toBeNull();
    expect(getText("Rings in 7 h 12 min")).toBeOnTheScreen();
  });
});

describe("an undetermined permission", () => {
  const permissions = { notifications: "undetermined" } as const;

  test("causes neither a prompt nor a banner at launch", async () => {
    const phone = await renderApp({ permissions });

    expect(phone.scheduler.promptCount).toBe(0);
    expect(queryText(NOTIFICATIONS_BANNER)).toBeNull();
  });

  test.each([
    ["granted", "Rings in 7 h 12 min"],
    ["denied", "Saved, but it cannot ring until you allow notifications"],
  ])("is requested at the first Save and %s", async (answer, expectedToast) => {
    const phone = await openNewAlarm({ permissions });
    phone.scheduler.promptAnswer = answer;

    await pressButton("Save");

    expect(phone.scheduler.promptCount).toBe(1);
    expect(getAnnouncements()).toEqual([expectedToast]);
  });

  test("is requested from the banner when an alarm is enabled", async () => {
    const phone = await renderApp({ permissions, alarms: [buildAlarm()] });

    await pressButton("Allow");

    expect(queryText(NOTIFICATIONS_BANNER)).toBeNull();
    expect(phone.scheduler.getTriggers()).toHaveLength(1);
  });
});

test("enabling an alarm warns when exact alarms are denied", async () => {
  await renderApp({
    permissions: { notifications: "granted", exactAlarms: "denied" },
    alarms: [buildAlarm({ enabled: false })],
  });

  await pressByRole("switch", "07:00 alarm");

  expect(
    getText("Saved, but it cannot ring until you allow alarms & reminders"),
  ).toBeOnTheScreen();
});

describe("Ready to ring in Settings", () => {
  const permissions = {
    notifications: "undetermined",
    alarmChannel: "granted",
    fullScreen: "denied",
  } as const;

  test("lists the status of each permission that the phone has", async () => {
    await openSettings({ permissions });

    const rows = screen.getAllByRole("button", { name: / · / });
    expect(rows.map(getAccessibleName)).toEqual([
      "Notifications · Not asked yet",
      "Alarm notifications · Allowed",
      "Show on lock screen · Not allowed",
    ]);
  });

  test("requests an undetermined permission", async () => {
    await openSettings({ permissions });

    await pressButton("Notifications · Not asked yet");

    expect(getButton("Notifications · Allowed")).toBeOnTheScreen();
  });

  test("opens the system settings of a determined permission", async () => {
    const phone = await openSettings({ permissions });

    await pressButton("Show on lock screen · Not allowed");

    expect(phone.scheduler.openedSettings).toEqual(["fullScreen"]);
  });
});

describe("silent mode hint", () => {
  const MAY_BE_MUTED = "Alarms may not sound while your phone is on silent.";

  test.each(
    Platform.select({
      android: [[{}, "Rings on silent, unless Do Not Disturb blocks alarms."]],
      ios: [
        [{}, MAY_BE_MUTED],
        [{ systemAlarms: "denied" }, MAY_BE_MUTED],
        [
          { systemAlarms: "granted" },
          "Alarms ring even while your phone is on silent.",
        ],
      ],
    }),
  )("shows in the list and the Editor with %j", async (extra, expectedHint) => {
    await renderApp({ permissions: { notifications: "granted", ...extra } });
    expect(getText(expectedHint)).toBeOnTheScreen();

    await pressButton("Add alarm");

    expect(getText(expectedHint)).toBeOnTheScreen();
  });
});

describe("missed notice", () => {
  test("names an alarm that rang for 60 minutes without interaction", async () => {
    const phone = await renderRingingApp({ label: "Exam" });

    await phone.advanceTo("2027-01-11T08:00+01:00");

    expect(getText("You missed an alarm")).toBeOnTheScreen();
    expect(getText("Today, 07:00 · Exam")).toBeOnTheScreen();
  });

  test("lists the latest three misses and counts the others", async () => {
    await renderApp({
      sessions: ["06", "07", "08", "09"].map(buildMissedSession),
    });

    expect(getText("You missed 4 alarms")).toBeOnTheScreen();
    expect(
      getText(
        "Yesterday, 07:00 Fri 8 Jan, 07:00 Thu 7 Jan, 07:00 and 1 more alarm",
      ),
    ).toBeOnTheScreen();
  });

  test("stays dismissed after a relaunch", async () => {
    const phone = await renderApp({ sessions: [buildMissedSession("09")] });

    await pressButton("Got it");
    await relaunchApp(phone);

    expect(getText("No alarms yet")).toBeOnTheScreen();
    expect(queryText("You missed an alarm")).toBeNull();
  });

  test("remains, with the toast, when its dismissal cannot be saved", async () => {
    const phone = await renderApp({ sessions: [buildMissedSession("09")] });
    phone.store.failsOnWrite = true;

    await pressButton("Got it");

    expect(getText("You missed an alarm")).toBeOnTheScreen();
    expect(getText("Could not save, try again")).toBeOnTheScreen();
  });
});

describe("recovery notice", () => {
  test("shows beside the valid alarms when a stored record is invalid", async () => {
    await renderApp({ alarms: [buildAlarm(), { id: "invalid" }] });

    expect(getText("Some saved data was damaged")).toBeOnTheScreen();
    expect(queryAlarmRows()).toHaveLength(1);
  });

  test("closes on Got it", async () => {
    await renderApp({ alarms: "not JSON" });

    await pressButton("Got it");

    expect(queryText("Some saved data was damaged")).toBeNull();
  });
});
