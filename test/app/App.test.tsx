import { fireEvent, screen } from "@testing-library/react-native";
import { useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS } from "../../src/ui/tokens";
import { buildAlarm, EVERY_DAY } from "../fakes/builders";
import {
  getAlarmRow,
  getButton,
  getHeading,
  getText,
  queryHeading,
  queryText,
} from "../support/queries";
import {
  createScreenPhone,
  mountApp,
  relaunchApp,
  renderApp,
  renderRingingApp,
  runAction,
} from "../support/renderApp";
import { pressButton } from "../support/userActions";

const RING_TIME = "2027-01-11T07:00+01:00";

/** Returns a phone whose system started a ring while the app was closed. */
function createRingingPhone(alarms) {
  const phone = createScreenPhone({ now: RING_TIME, alarms });
  phone.scheduler.fireRing({
    alarmId: "alarm-1",
    occurrenceKey: "2027-01-11T07:00",
    snoozesUsed: 0,
    startedAtMs: Date.parse(RING_TIME),
  });
  return phone;
}

describe("start-up", () => {
  test("shows the splash screen while storage loads", async () => {
    const phone = createScreenPhone();
    phone.store.load = () => new Promise(() => {});

    await mountApp(phone);

    expect(screen.getByRole("progressbar")).toHaveAccessibleName("Loading");
    expect(queryText("No alarms yet")).toBeNull();
  });

  test("during a ring opens Ringing, which closes to the list after the walk", async () => {
    const phone = createRingingPhone([buildAlarm({ stepGoal: 10 })]);

    await mountApp(phone);
    expect(getText("0 / 10")).toBeOnTheScreen();
    expect(queryHeading("Alarms")).toBeNull();

    await phone.completeWalk(10);
    expect(getHeading("Alarms")).toBeOnTheScreen();
  });

  test("during a ring of a deleted alarm opens the list", async () => {
    await mountApp(createRingingPhone([]));

    expect(getText("No alarms yet")).toBeOnTheScreen();
  });

  test("after a termination at 12 / 40 resumes the ring", async () => {
    const phone = await renderRingingApp({ stepGoal: 40 });
    await phone.walkSteps(12);

    await relaunchApp(phone, "2027-01-11T07:04+01:00");

    expect(getText("12 / 40")).toBeOnTheScreen();
  });

  test("after a termination during a snooze shows when it ends", async () => {
    const phone = await renderRingingApp();
    await pressButton(/^Snooze/);

    await relaunchApp(phone, "2027-01-11T07:03+01:00");

    expect(getText("Snoozed until 07:09")).toBeOnTheScreen();
  });

  test("in the minute of a dismissal shows tomorrow's ring and one history entry", async () => {
    const phone = await renderRingingApp({
      stepGoal: 10,
      repeatDays: EVERY_DAY,
    });
    await phone.walkSteps(10);

    await relaunchApp(phone, "2027-01-11T07:00:40+01:00");

    expect(getText("Next alarm · Tomorrow 07:00")).toBeOnTheScreen();
    await pressButton("Settings");
    expect(getText("Today, 07:00")).toBeOnTheScreen();
  });
});

describe("a storage read error", () => {
  async function mountWithReadError(phone) {
    phone.store.failsOnRead = true;
    await mountApp(phone);
    return phone;
  }

  test("offers Retry as the only enabled control", async () => {
    await mountWithReadError(createScreenPhone());

    expect(getHeading("Could not load your alarms")).toBeOnTheScreen();
    expect(
      screen.getByRole("button", { disabled: false }),
    ).toHaveAccessibleName("Retry");
  });

  test("is replaced by the alarms after a successful Retry", async () => {
    const phone = await mountWithReadError(
      createScreenPhone({ alarms: [buildAlarm()] }),
    );
    phone.store.failsOnRead = false;

    await pressButton("Retry");

    expect(getAlarmRow()).toBeOnTheScreen();
  });

  test("lets a ring open with the default step goal", async () => {
    await mountWithReadError(
      createRingingPhone([buildAlarm({ stepGoal: 80 })]),
    );

    expect(getText("0 / 30")).toBeOnTheScreen();
  });
});

describe("a ring", () => {
  test("is still shown after the app returns from the background", async () => {
    const phone = await renderRingingApp();
    phone.motion.isSilent = true;

    await phone.setForeground(false);
    await phone.runTimers(10_000);
    await phone.setForeground(true);

    expect(getText("0 / 30")).toBeOnTheScreen();
  });

  test("keeps its tone and counts steps while the app is unmounted", async () => {
    const phone = await renderRingingApp();

    screen.unmount();
    await phone.walkSteps(10);
    expect(phone.player.toneId).toBe("first-light");

    await mountApp(phone);
    expect(getText("10 / 30")).toBeOnTheScreen();
    expect(phone.player.playedToneIds).toHaveLength(1);
  });

  test("that ends while the app is unmounted is followed by the list", async () => {
    const phone = await renderRingingApp({ stepGoal: 10 });
    screen.unmount();
    await phone.completeWalk(10);

    await mountApp(phone);

    expect(getHeading("Alarms")).toBeOnTheScreen();
  });
});

describe("a render error", () => {
  /** An unknown time zone makes each component that formats a time throw. */
  async function causeRenderError(phone) {
    // React reports an error that a boundary catches to console.error.
    jest.spyOn(console, "error").mockImplementation(jest.fn());
    await runAction(() => phone.clock.setTimeZone("Invalid/Zone"));
    expect(phone.loggedErrors).toContainEqual(
      expect.objectContaining({ operation: "render" }),
    );
  }

  test("shows a message, and Try again restores the list", async () => {
    const phone = await renderApp({ alarms: [buildAlarm()] });
    await causeRenderError(phone);
    expect(getHeading("Something went wrong")).toBeOnTheScreen();

    await phone.setTimeZone("Europe/Berlin");
    await pressButton("Try again");

    expect(getAlarmRow()).toBeOnTheScreen();
  });

  test("while ringing leaves the alarm stoppable by walking", async () => {
    const phone = await renderRingingApp({ stepGoal: 10 });
    await causeRenderError(phone);
    expect(getHeading("0 / 10")).toBeOnTheScreen();
    expect(phone.player.toneId).toBe("first-light");

    await phone.walkSteps(10);

    expect(phone.player.toneId).toBeNull();
    expect(phone.store.getValue("sessions")[0].state).toBe("dismissed");
  });

  test("while ringing without a sensor leaves the alarm stoppable by the hold", async () => {
    const phone = await renderRingingApp();
    await runAction(phone.motion.reportUnavailable);
    await causeRenderError(phone);

    fireEvent(getButton("Hold for 60 seconds to stop"), "pressIn");
    await phone.runTimers(60_000);

    expect(phone.store.getValue("sessions")[0].state).toBe("dismissed");
  });
});

describe("theme", () => {
  afterEach(() => useColorScheme.mockReturnValue("light"));

  test.each([
    ["light", LIGHT_COLORS],
    ["dark", DARK_COLORS],
  ])("follows the system's %s color scheme", async (colorScheme, colors) => {
    useColorScheme.mockReturnValue(colorScheme);

    await renderApp();

    expect(getHeading("Alarms")).toHaveStyle({ color: colors.onSurface });
  });
});
