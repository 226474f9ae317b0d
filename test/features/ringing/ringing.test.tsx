import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createIrregularMotionSamples } from "../../../dev/motion/syntheticSamples";
import { buildAlarm, buildSettings } from "../../fakes/builders";
import {
  getAccessibleName,
  getAnnouncements,
  getButton,
  getHeading,
  getStepRing,
  getText,
  queryButton,
  queryHeading,
  queryText,
} from "../../support/queries";
import {
  renderApp,
  renderRingingApp,
  runAction,
} from "../../support/renderApp";
import { performAccessibilityAction } from "../../support/userActions";

const HOLD_BUTTON = "Hold for 60 seconds to stop";

describe("walking", () => {
  test("starts with the time, the label, the count and the hint", async () => {
    await renderRingingApp({ label: "Exam" });

    expect(getHeading("07:00")).toBeOnTheScreen();
    expect(getText("Exam")).toBeOnTheScreen();
    expect(getText("0 / 30")).toBeOnTheScreen();
    expect(getText("Hold the phone and walk")).toBeOnTheScreen();
  });

  test("updates the count and the remaining steps", async () => {
    const phone = await renderRingingApp();

    await phone.walkSteps(12);

    expect(getText("12 / 30")).toBeOnTheScreen();
    expect(getText("18 steps to go")).toBeOnTheScreen();
    expect(getStepRing()).toHaveAccessibilityValue({ now: 12, max: 30 });
  });

  test("says that the tone is quieter until 5 s after the last step", async () => {
    const phone = await renderRingingApp();
    await phone.walkSteps(10);
    expect(getText("Quieter while you keep walking")).toBeOnTheScreen();

    await phone.runTimers(5_000);

    expect(queryText("Quieter while you keep walking")).toBeNull();
  });

  test("asks for steady steps after 10 s of movement without a step", async () => {
    const phone = await renderRingingApp();

    await phone.emitSamples(createIrregularMotionSamples(12_000));

    expect(getText("Take steady steps")).toBeOnTheScreen();
  });

  test("shows Good morning for 3 s, then the list", async () => {
    const phone = await renderRingingApp({ stepGoal: 10 });
    await phone.walkSteps(10);
    const endedAtMs = Date.parse(phone.store.getValue("sessions")[0].endedAt);

    await phone.advanceTo(endedAtMs + 2_999);
    expect(getHeading("Good morning")).toBeOnTheScreen();
    await phone.advanceTo(endedAtMs + 3_000);
    expect(getHeading("Alarms")).toBeOnTheScreen();
  });

  test("announces the hint, every tenth remaining step and the end", async () => {
    const phone = await renderRingingApp({ stepGoal: 20 });

    await phone.walkSteps(20);

    expect(getAnnouncements()).toEqual([
      "Hold the phone and walk",
      "10 steps to go",
      "Good morning",
    ]);
  });
});

describe("shaking", () => {
  test("shows and announces the configured penalty", async () => {
    const settings = buildSettings({ shakePenalty: 25 });
    const phone = await renderRingingApp({}, { settings });

    await phone.shakeOnce();

    expect(getText("0 / 55")).toBeOnTheScreen();
    expect(getText("Shaking detected: +25 steps")).toBeOnTheScreen();
    expect(getAnnouncements()).toContain("Shaking detected: +25 steps");
  });

  test("replaces the hint for at most 2.5 s", async () => {
    const phone = await renderRingingApp();
    await phone.shakeOnce();

    await phone.runTimers(2_500);

    expect(queryText(/Shaking detected/)).toBeNull();
    expect(getText("Hold the phone and walk")).toBeOnTheScreen();
  });
});

describe("overlapping alarms", () => {
  async function ringTwoAlarms() {
    const phone = await renderApp({
      alarms: [
        buildAlarm({ id: "a", label: "First", stepGoal: 10 }),
        buildAlarm({ id: "b", minute: 2, stepGoal: 50, evilMode: true }),
      ],
    });
    await phone.fireNextAlarm();
    await phone.fireNextAlarm();
    return phone;
  }

  test("show the earliest, without Snooze if one has Evil Mode", async () => {
    await ringTwoAlarms();

    expect(getText("First")).toBeOnTheScreen();
    expect(queryButton(/Snooze/)).toBeNull();
  });

  test("continue with the later one and the same count", async () => {
    const phone = await ringTwoAlarms();

    await phone.walkSteps(12);

    expect(getText("12 / 50")).toBeOnTheScreen();
    expect(queryHeading("Good morning")).toBeNull();
  });
});

describe("hold fallback", () => {
  const fireHoldEvent = (eventName) =>
    runAction(() => fireEvent(getButton(HOLD_BUTTON), eventName));

  // VoiceOver reports a double tap as accessibilityTap, and TalkBack as the activate action.
  const activateWithScreenReader = () =>
    Platform.OS === "ios"
      ? fireHoldEvent("accessibilityTap")
      : performAccessibilityAction(getButton(HOLD_BUTTON), "activate");

  async function ringWithoutSensor() {
    const phone = await renderRingingApp();
    await runAction(phone.motion.reportUnavailable);
    return phone;
  }

  test("replaces the step target after a sensor error, and keeps Snooze", async () => {
    await ringWithoutSensor();

    expect(getText("The motion sensor is not responding.")).toBeOnTheScreen();
    expect(queryText("0 / 30")).toBeNull();
    expect(screen.getAllByRole("button").map(getAccessibleName)).toEqual([
      HOLD_BUTTON,
      "Snooze · 3 left",
    ]);
  });

  test("starts after 3 s without samples", async () => {
    const phone = await renderRingingApp();
    phone.motion.isSilent = true;

    await phone.runTimers(3_000);

    expect(getButton(HOLD_BUTTON)).toBeOnTheScreen();
    expect(getAnnouncements()).toContain("Steps cannot be counted");
  });

  describe.each([
    ["touch", () => fireHoldEvent("pressIn"), () => fireHoldEvent("pressOut")],
    ["screen reader", activateWithScreenReader, activateWithScreenReader],
  ])("by %s", (_, startHold, releaseHold) => {
    test("dismisses the alarm after 60 s", async () => {
      const phone = await ringWithoutSensor();
      await startHold();
      await phone.runTimers(59_000);
      expect(getText("1 s")).toBeOnTheScreen();

      await phone.runTimers(1_000);

      expect(getHeading("Good morning")).toBeOnTheScreen();
      expect(phone.player.toneId).toBeNull();
    });

    test("resets to 60 s on release", async () => {
      const phone = await ringWithoutSensor();
      await startHold();
      await phone.runTimers(5_000);

      await releaseHold();
      await phone.runTimers(60_000);

      expect(getText("60 s")).toBeOnTheScreen();
    });
  });

  test("announces the remaining time", async () => {
    const phone = await ringWithoutSensor();
    await activateWithScreenReader();

    await phone.runTimers(10_000);

    expect(getAnnouncements().at(-1)).toBe("50 seconds to go");
  });
});
