import "../support/devToolsHook";

import { tzOffset } from "@date-fns/tz/tzOffset";
import { fireEvent } from "@testing-library/react-native";

import {
  createIrregularMotionSamples,
  createStillSamples,
  createWalkSamples,
} from "../../dev/motion/syntheticSamples";
import { buildAlarm } from "../fakes/builders";
import { startTestWalk } from "../support/openScreens";
import {
  findClosestWithProp,
  getStepRing,
  queryAlarmRows,
} from "../support/queries";
import { recordRenders } from "../support/recordRenders";
import { renderApp, renderRingingApp, runAction } from "../support/renderApp";
import { pressByRole } from "../support/userActions";

jest.mock("@date-fns/tz/tzOffset", () => ({
  tzOffset: jest.fn(jest.requireActual("@date-fns/tz/tzOffset").tzOffset),
}));

const LIST_HEIGHT_DP = 750;
const ROW_HEIGHT_DP = 125;

const SAMPLES_WITHOUT_STEPS = [
  ["still", createStillSamples(5_000)],
  ["moving", createIrregularMotionSamples(5_000)],
];

describe("a list of 1,000 alarms", () => {
  const alarms = Array.from({ length: 1_000 }, (_, index) =>
    buildAlarm({
      id: `alarm-${index}`,
      hour: Math.floor(index / 60),
      minute: index % 60,
      repeatDays: index % 2 === 0 ? [] : [index % 7],
    }),
  );

  const fireLayout = (element, y, height) =>
    fireEvent(element, "layout", {
      nativeEvent: { layout: { x: 0, y, width: 390, height } },
    });

  /** Reports the layout that the native views would, and runs the list's render batches. */
  async function layOutList() {
    const rows = queryAlarmRows();
    const list = findClosestWithProp(rows[0], "onContentSizeChange");
    fireLayout(list, 0, LIST_HEIGHT_DP);
    fireEvent(list, "contentSizeChange", 390, alarms.length * ROW_HEIGHT_DP);
    rows.forEach((row, index) =>
      fireLayout(
        findClosestWithProp(row, "onFocusCapture"),
        index * ROW_HEIGHT_DP,
        ROW_HEIGHT_DP,
      ),
    );
    for (let batchIndex = 0; batchIndex < 10; batchIndex++) {
      await runAction(() => jest.advanceTimersByTime(100));
    }
  }

  test("mounts only the rows near the viewport", async () => {
    await renderApp({ alarms });

    await layOutList();

    const rowCount = queryAlarmRows().length;
    expect(rowCount).toBeGreaterThan(LIST_HEIGHT_DP / ROW_HEIGHT_DP);
    expect(rowCount).toBeLessThan(50);
  });

  test("renders one AlarmRow when one alarm is toggled", async () => {
    await renderApp({ alarms });

    const { counts } = await recordRenders(() =>
      pressByRole("switch", "00:03 alarm"),
    );

    expect(counts.AlarmRow).toBe(1);
  });

  test("makes no zone offset look-up when rows render", async () => {
    // No other test uses this zone, so its offsets are not cached.
    await renderApp({ alarms, timeZone: "America/Lima" });
    expect(tzOffset).toHaveBeenCalled();
    tzOffset.mockClear();

    const { counts } = await recordRenders(layOutList);

    expect(counts.AlarmRow).toBeGreaterThan(0);
    expect(tzOffset).not.toHaveBeenCalled();
  });
});

describe("Ringing", () => {
  test.each(SAMPLES_WITHOUT_STEPS)(
    "renders nothing for the samples of a %s phone",
    async (_, samples) => {
      const phone = await renderRingingApp();

      const { counts } = await recordRenders(() => phone.emitSamples(samples));

      expect(counts).toEqual({});
    },
  );

  test("renders only the progress components, once for each step", async () => {
    const phone = await renderRingingApp();
    const getStepCount = () => getStepRing().props["aria-valuenow"];
    const samples = createWalkSamples(20);
    // The first half confirms the rhythm, which also changes the hint.
    await phone.emitSamples(samples.slice(0, samples.length / 2));
    const initialStepCount = getStepCount();

    const { outermostCounts } = await recordRenders(() =>
      phone.emitSamples(samples.slice(samples.length / 2)),
    );

    const stepCount = getStepCount() - initialStepCount;
    expect(outermostCounts).toEqual({
      StepProgress: stepCount,
      SunriseScene: stepCount,
    });
  });
});

describe("Test walk", () => {
  test.each(SAMPLES_WITHOUT_STEPS)(
    "renders nothing for the samples of a %s phone",
    async (_, samples) => {
      const phone = await startTestWalk();

      const { counts } = await recordRenders(() => phone.emitSamples(samples));

      expect(counts).toEqual({});
    },
  );

  test("renders only the meter, at most once for each step", async () => {
    const phone = await startTestWalk();

    const { outermostCounts } = await recordRenders(() => phone.walkSteps(10));

    expect(Object.keys(outermostCounts)).toEqual(["TestWalkMeter"]);
    expect(outermostCounts.TestWalkMeter).toBeLessThanOrEqual(10);
  });
});
