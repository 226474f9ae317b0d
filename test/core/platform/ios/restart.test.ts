import { getRingId } from "../../../../src/core/scheduling/ring";
import { FIRST_RING_ID } from "../../../fakes/builders";
import { scheduleAlarm } from "./fakeIphone";

let phone, scheduler;

beforeEach(async () => {
  ({ phone, scheduler } = await scheduleAlarm("granted"));
});

async function getRingIdsAfterRestart() {
  return (await phone.launchApp().scheduler.getRings()).map(getRingId);
}

describe("a new process, before replaceTriggers,", () => {
  test("reports a ring whose notifications were all delivered", async () => {
    phone.advanceToRingSeconds(1800);

    expect(await getRingIdsAfterRestart()).toEqual([FIRST_RING_ID]);
  });

  test("reports a ring whose delivered notifications were cleared", async () => {
    phone.advanceToRingSeconds(100);
    phone.center.delivered.clear();
    expect(await getRingIdsAfterRestart()).toEqual([FIRST_RING_ID]);
  });

  test("reports a ring that the previous process extended", async () => {
    phone.advanceToRingSeconds(10);
    await scheduler.extendRings(await scheduler.getRings());

    expect(await getRingIdsAfterRestart()).toEqual([FIRST_RING_ID]);
  });

  test("does not report a finished ring", async () => {
    phone.advanceToRingSeconds(100);
    await scheduler.finishRings([FIRST_RING_ID]);

    expect(await getRingIdsAfterRestart()).toEqual([]);
  });

  test("does not report a ring before its local time in a new zone", async () => {
    phone.clock.setTimeZone("Europe/London");
    phone.advanceToRingSeconds(60);

    expect(await getRingIdsAfterRestart()).toEqual([]);
  });

  test("keeps every scheduled alert", async () => {
    const expectedIds = phone.getScheduledIds();

    await phone.launchApp().scheduler.finishRings(["unknown-id"]);

    expect(phone.getScheduledIds()).toEqual(expectedIds);
  });

  test("reads the notifications again after a read error", async () => {
    phone.advanceToRingSeconds(1);
    phone.notifee.getTriggerNotifications.mockRejectedValueOnce(
      new Error("read error"),
    );
    scheduler = phone.launchApp().scheduler;
    await Promise.allSettled([scheduler.getRings()]);

    expect(await scheduler.getRings()).toHaveLength(1);
  });
});
