import { within } from "@testing-library/react-native";

import { buildAlarm, EVERY_DAY, MONDAY_TO_FRIDAY } from "../../fakes/builders";
import { openStoredAlarm } from "../../support/openScreens";
import {
  getAccessibleName,
  getAlarmRow,
  getAnnouncements,
  getHeading,
  getSwitch,
  getText,
  queryAlarmRows,
  queryButton,
  queryHeading,
  queryText,
} from "../../support/queries";
import {
  createScreenPhone,
  mountApp,
  renderApp,
} from "../../support/renderApp";
import {
  pressButton,
  pressByRole,
  requestDelete,
  swipeRowLeft,
} from "../../support/userActions";

const renderOneAlarm = (overrides = {}) =>
  renderApp({ alarms: [buildAlarm(overrides)] });

describe("rows", () => {
  test("are sorted by time of day and named by their values", async () => {
    await renderApp({
      alarms: [
        buildAlarm({ id: "a", hour: 21, enabled: false }),
        buildAlarm({ id: "b", label: "Exam", repeatDays: MONDAY_TO_FRIDAY }),
        buildAlarm({ id: "c", stepGoal: 500, evilMode: true }),
        buildAlarm({ id: "d", hour: 6, minute: 45, repeatDays: [0, 6] }),
      ],
    });

    expect(queryAlarmRows().map(getAccessibleName)).toEqual([
      "06:45 alarm · Sat, Sun · 30 steps",
      "07:00 alarm · Exam · Mon–Fri · 30 steps",
      "07:00 alarm · Once · Tomorrow · 500 steps · Evil Mode",
      "21:00 alarm · Once · 30 steps",
    ]);
  });

  test("show the Evil Mode badge only when evilMode is true", async () => {
    await renderApp({
      alarms: [buildAlarm({ id: "a", evilMode: true }), buildAlarm()],
    });

    const [evilRow, normalRow] = queryAlarmRows();
    expect(within(evilRow).getByText("Evil Mode")).toBeOnTheScreen();
    expect(within(normalRow).queryByText("Evil Mode")).toBeNull();
  });
});

describe("toggle", () => {
  test("on schedules the alarm and announces the time until it rings", async () => {
    const phone = await renderOneAlarm({ enabled: false });

    await pressByRole("switch", "07:00 alarm");

    expect(getSwitch("07:00 alarm")).toBeChecked();
    expect(phone.scheduler.getTriggers()).toHaveLength(1);
    expect(getAnnouncements()).toEqual(["Rings in 7 h 12 min"]);
  });

  test("stays on and shows the toast after a failed write", async () => {
    const phone = await renderOneAlarm();
    phone.store.failsOnWrite = true;

    await pressByRole("switch", "07:00 alarm");

    expect(getSwitch("07:00 alarm")).toBeChecked();
    expect(getText("Could not save, try again")).toBeOnTheScreen();
  });
});

describe("next alarm card", () => {
  test("shows the earliest enabled occurrence", async () => {
    await renderApp({
      alarms: [
        buildAlarm({ id: "disabled", hour: 5, enabled: false }),
        buildAlarm({ id: "tuesday", hour: 6, repeatDays: [2] }),
        buildAlarm(),
      ],
    });

    expect(getText("Next alarm · Tomorrow 07:00")).toBeOnTheScreen();
    expect(getText("Rings in 7 h 12 min")).toBeOnTheScreen();
  });

  test("counts down across midnight", async () => {
    const phone = await renderOneAlarm();

    await phone.advanceTo("2027-01-11T00:01+01:00");

    expect(getText("Next alarm · Today 07:00")).toBeOnTheScreen();
    expect(getText("Rings in 6 h 59 min")).toBeOnTheScreen();
  });

  test("follows a time zone change", async () => {
    const phone = await renderOneAlarm();

    await phone.setTimeZone("Europe/London");

    expect(getText("Rings in 8 h 12 min")).toBeOnTheScreen();
  });

  test("shows elapsed time across a daylight saving transition", async () => {
    await renderApp({
      now: "2027-03-27T23:00+01:00",
      alarms: [buildAlarm({ hour: 8, minute: 30, repeatDays: EVERY_DAY })],
    });

    expect(getText("Rings in 8 h 30 min")).toBeOnTheScreen();
  });

  test("says when all alarms are off", async () => {
    await renderOneAlarm({ enabled: false });

    expect(getText("All alarms are off")).toBeOnTheScreen();
  });
});

describe("Skip once", () => {
  test("shows the skipped date and the following occurrence", async () => {
    await renderOneAlarm({ repeatDays: MONDAY_TO_FRIDAY });

    await pressButton("Skip once");

    expect(getText("Skipping Mon 11 Jan")).toBeOnTheScreen();
    expect(getText("Next alarm · Tue 12 Jan 07:00")).toBeOnTheScreen();
  });

  test("is reverted by Undo", async () => {
    await renderOneAlarm({ repeatDays: EVERY_DAY, skippedDate: "2027-01-11" });

    await pressButton("Undo");

    expect(queryText(/Skipping/)).toBeNull();
    expect(getText("Next alarm · Tomorrow 07:00")).toBeOnTheScreen();
  });

  test("is not offered for a one-time alarm", async () => {
    await renderOneAlarm({ repeatDays: [] });

    expect(queryButton("Skip once")).toBeNull();
  });
});

describe("skipping in the Editor", () => {
  test("Skip once applies without Save", async () => {
    await openStoredAlarm({ repeatDays: EVERY_DAY });

    await pressButton("Skip once");
    await pressButton("Back");

    expect(getText("Skipping Mon 11 Jan")).toBeOnTheScreen();
  });

  test("Undo skip restores the countdown", async () => {
    await openStoredAlarm({ repeatDays: EVERY_DAY, skippedDate: "2027-01-11" });
    expect(getText("Rings in 1 d 7 h 12 min")).toBeOnTheScreen();

    await pressButton("Undo skip");

    expect(getText("Rings in 7 h 12 min")).toBeOnTheScreen();
  });
});

describe("coverage notice", () => {
  async function renderWithCoverageEnd(time) {
    const phone = createScreenPhone({ alarms: [buildAlarm()] });
    phone.scheduler.coverageEndMs = Date.parse(time);
    await mountApp(phone);
  }

  test("names the first unscheduled occurrence within 24 hours", async () => {
    await renderWithCoverageEnd("2027-01-11T09:30+01:00");

    expect(getText("Open Sunstep again soon")).toBeOnTheScreen();
    expect(getText(/does not fit \(Tomorrow, 09:30\)/)).toBeOnTheScreen();
  });

  test("is absent when the next 24 hours are scheduled", async () => {
    await renderWithCoverageEnd("2027-01-12T09:30+01:00");

    expect(queryText("Open Sunstep again soon")).toBeNull();
  });
});
describe("delete", () => {
  test.each([
    [[], "This alarm will no longer ring."],
    [EVERY_DAY, "This alarm will no longer ring every day."],
    [MONDAY_TO_FRIDAY, "This alarm will no longer ring Mon–Fri."],
  ])("asks first, with repeatDays %j", async (repeatDays, expectedBody) => {
    await renderOneAlarm({ repeatDays });

    await requestDelete();

    expect(getHeading("Delete the 07:00 alarm?")).toBeOnTheScreen();
    expect(getText(expectedBody)).toBeOnTheScreen();
  });

  test("is not requested by a short swipe", async () => {
    await renderOneAlarm();

    await swipeRowLeft(getAlarmRow(), 20);

    expect(queryHeading(/Delete/)).toBeNull();
  });

  test("keeps the alarm on Cancel", async () => {
    await renderOneAlarm();
    await requestDelete();

    await pressButton("Cancel");

    expect(queryHeading(/Delete/)).toBeNull();
    expect(getAlarmRow()).toBeOnTheScreen();
  });

  test("keeps the alarm and shows the toast after a failed write", async () => {
    const phone = await renderOneAlarm();
    phone.store.failsOnWrite = true;
    await requestDelete();

    await pressButton("Delete");

    expect(getAlarmRow()).toBeOnTheScreen();
    expect(getText("Could not save, try again")).toBeOnTheScreen();
  });
});
