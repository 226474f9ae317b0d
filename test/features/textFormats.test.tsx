import { within } from "@testing-library/react-native";

import { buildAlarm } from "../fakes/builders";
import { LABEL_FIELD, openNewAlarm } from "../support/openScreens";
import {
  getAdjustable,
  getAlarmRow,
  getHeading,
  getSwitch,
  getText,
  getTextInput,
  queryAlarmRows,
} from "../support/queries";
import {
  createScreenPhone,
  mountApp,
  renderApp,
  renderRingingApp,
} from "../support/renderApp";
import {
  adjustValue,
  enterText,
  enterWheelText,
  pressButton,
  pressElement,
  swipeRowLeft,
} from "../support/userActions";

describe("a label with markup, placeholders and emoji stays unchanged", () => {
  const label = "<b>{{count}}</b> $t(common.back) & {{time}} 👩‍👩‍👧 🇩🇪";

  test("from the Editor to the row and back", async () => {
    await openNewAlarm();
    await enterText(LABEL_FIELD, label);

    await pressButton("Save");
    expect(getText(label)).toBeOnTheScreen();
    expect(getSwitch(`07:00 alarm · ${label}`)).toBeOnTheScreen();

    await pressElement(getAlarmRow());
    expect(getTextInput(LABEL_FIELD)).toHaveDisplayValue(label);
  });

  test("in the delete dialog", async () => {
    await renderApp({ alarms: [buildAlarm({ label })] });

    await swipeRowLeft(getAlarmRow());

    expect(getText(`“${label}” will no longer ring.`)).toBeOnTheScreen();
  });

  test("while ringing and under Good morning", async () => {
    const phone = await renderRingingApp({ label, stepGoal: 10 });
    expect(getText(label)).toBeOnTheScreen();

    await phone.walkSteps(10);

    expect(getHeading("Good morning")).toBeOnTheScreen();
    expect(getText(label)).toBeOnTheScreen();
  });

  test("on the snooze card", async () => {
    await renderRingingApp({ label });

    await pressButton(/^Snooze/);

    expect(getText(`${label} · 2 snoozes left`)).toBeOnTheScreen();
  });

  test("in the missed notice", async () => {
    const phone = await renderRingingApp({ label });

    await phone.advanceTo("2027-01-11T08:00+01:00");

    expect(getText(`Today, 07:00 · ${label}`)).toBeOnTheScreen();
  });
});

describe("on a 12-hour phone", () => {
  async function renderAlarmsAt(...hours) {
    const phone = createScreenPhone({
      alarms: hours.map((hour) =>
        buildAlarm({ id: `alarm-${hour}`, hour, minute: 30 }),
      ),
    });
    phone.clock.set24HourClock(false);
    await mountApp(phone);
    return phone;
  }

  test("the list shows 12:30 AM before 12:30 PM", async () => {
    await renderAlarmsAt(12, 0);

    const [firstRow, secondRow] = queryAlarmRows();
    expect(within(firstRow).getByText("12:30 AM")).toBeOnTheScreen();
    expect(within(secondRow).getByText("12:30 PM")).toBeOnTheScreen();
  });

  describe.each([
    [0, "AM"],
    [12, "PM"],
  ])("hour %d shows as 12 %s", (hour, period) => {
    test("on the next alarm card and in the delete dialog", async () => {
      await renderAlarmsAt(hour);
      expect(
        getText(`Next alarm · Tomorrow 12:30 ${period}`),
      ).toBeOnTheScreen();

      await swipeRowLeft(getAlarmRow());

      expect(getHeading(`Delete the 12:30 ${period} alarm?`)).toBeOnTheScreen();
    });

    test("in the Editor", async () => {
      await renderAlarmsAt(hour);

      await pressElement(getAlarmRow());

      expect(getAdjustable("Hour")).toHaveAccessibilityValue({ text: "12" });
      expect(getAdjustable("AM or PM")).toHaveAccessibilityValue({
        text: period,
      });
    });

    test("while ringing and on the snooze card", async () => {
      const phone = await renderAlarmsAt(hour);
      await phone.fireNextAlarm();
      expect(getHeading(`12:30 ${period}`)).toBeOnTheScreen();

      await pressButton(/^Snooze/);

      expect(getText(`Snoozed until 12:39 ${period}`)).toBeOnTheScreen();
    });

    test("in the missed notice and the history", async () => {
      const phone = await renderAlarmsAt(hour);
      await phone.fireNextAlarm();
      await phone.advanceTo("2027-01-11T14:00+01:00");
      expect(getText(`Today, 12:30 ${period}`)).toBeOnTheScreen();

      await pressButton("Settings");

      expect(getText(`Today, 12:30 ${period}`)).toBeOnTheScreen();
    });
  });

  test("the Editor stores 9 PM as hour 21", async () => {
    const phone = await renderAlarmsAt(0);
    await pressElement(getAlarmRow());

    await adjustValue("AM or PM", 1);
    await enterWheelText("Hour", "9");
    await pressButton("Save");

    expect(phone.store.getValue("alarms")).toMatchObject([{ hour: 21 }]);
  });

  test("the Editor rejects hour 13", async () => {
    await renderAlarmsAt(0);
    await pressElement(getAlarmRow());

    await enterWheelText("Hour", "13");

    expect(getText("Choose an hour between 1 and 12")).toBeOnTheScreen();
  });

  test("the list follows a change to the 24-hour format", async () => {
    const phone = await renderAlarmsAt(0);

    await phone.set24HourClock(true);

    expect(getText("00:30")).toBeOnTheScreen();
  });
});
