import { millisecondsInDay } from "date-fns/constants";

import { createSampleData } from "../../dev/sampleData";
import { buildSession } from "../../test/fakes/builders";
import type { Drivers } from "../support/fixtures";
import { getTimestamp, SUNDAY_NIGHT } from "../support/seedData";
import type { Scenario } from "./scenario";

/** Returns the preview's ten sample sessions, one a day, moved back by dayOffset days. */
function createHistory(dayOffset: number) {
  return createSampleData({
    nowMs: Date.parse(SUNDAY_NIGHT) - dayOffset * millisecondsInDay,
    timeZone: "Europe/Berlin",
  }).sessions;
}

async function openSettings({ phone }: Drivers): Promise<void> {
  await phone.tapButton("Settings");
}

async function startTestWalk(drivers: Drivers): Promise<void> {
  await openSettings(drivers);
  await drivers.phone.tapButton("Start test");
}

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: "settings",
    enterState: openSettings,
    expectedText: "Test walk",
    capturesAllPages: true,
  },
  {
    name: "settings-test-walk",
    async enterState(drivers) {
      await startTestWalk(drivers);
      await drivers.panel.replayWalk(20);
      await drivers.phone.runClock(4_500);
    },
    expectedText: "Stop test",
  },
  {
    name: "settings-no-sensor",
    seed: { preview: { isSensorAvailable: false } },
    enterState: startTestWalk,
    expectedText: /^The motion sensor is not responding/,
  },
  {
    name: "settings-penalty-error",
    async enterState(drivers) {
      await openSettings(drivers);
      await drivers.phone.fillField("Shake penalty", "99");
    },
    expectedText: "Choose between 5 and 50 extra steps",
  },
  {
    name: "settings-android-permissions",
    seed: {
      preview: {
        permissions: {
          notifications: "granted",
          alarmChannel: "denied",
          exactAlarms: "granted",
          fullScreen: "denied",
        },
      },
    },
    enterState: openSettings,
    expectedText: "Show on lock screen",
  },
  {
    name: "settings-ios-permissions",
    seed: {
      preview: {
        permissions: {
          notifications: "granted",
          notificationSounds: "denied",
          systemAlarms: "undetermined",
        },
      },
    },
    enterState: openSettings,
    expectedText: "Not asked yet",
    capturesAllPages: true,
  },
  {
    name: "settings-history",
    seed: { sessions: createHistory(0) },
    enterState: openSettings,
    expectedText: "Yesterday, 07:00",
  },
  {
    name: "settings-history-full",
    seed: {
      sessions: [20, 10, 0].flatMap(createHistory),
      preview: { uses24HourClock: false },
    },
    enterState: openSettings,
    expectedText: "Yesterday, 7:00 AM",
  },
  {
    name: "settings-history-only-missed",
    seed: {
      now: getTimestamp("Mon", "09:15"),
      sessions: [
        buildSession({
          state: "missed",
          endedAt: getTimestamp("Mon", "08:00"),
        }),
      ],
    },
    enterState: openSettings,
    expectedText: "No walks yet",
  },
];
