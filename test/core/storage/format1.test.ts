import {
  hasRecoveryNoticeAtom,
  storedDataAtom,
} from "../../../src/atoms/dataAtoms";
import { startFakePhone } from "../../fakes/fakePhone";
// Installed apps hold data like this. Every version must load the fixture; do not edit it.
import fixture from "../../fixtures/storageFormat1.json";

const startWithData = (data) =>
  startFakePhone({ now: "2027-01-11T06:05:00Z", ...data });

describe.each(Object.entries(fixture))("format 1 with %s", (_name, data) => {
  test("loads without a recovery notice", async () => {
    const phone = await startWithData(data);
    expect(phone.readAtom(hasRecoveryNoticeAtom)).toBe(false);
  });

  test("keeps every value except scheduledIds, which start-up derives", async () => {
    const phone = await startWithData(data);
    expect(phone.readAtom(storedDataAtom)).toMatchObject({
      ...data,
      alarms: data.alarms.map((alarm) => ({
        ...alarm,
        scheduledIds: expect.any(Array),
      })),
    });
  });

  test("schedules five triggers", async () => {
    const phone = await startWithData(data);
    expect(phone.scheduler.getTriggers()).toHaveLength(5);
  });
});

describe("with only the required fields", () => {
  test("an alarm vibrates", async () => {
    const phone = await startWithData(fixture.requiredFields);
    expect(phone.getAlarms()[0].vibrate).toBe(true);
  });

  test("dismissing the ringing session disables its one-time alarm", async () => {
    const phone = await startWithData(fixture.requiredFields);
    await phone.walkSteps(28);
    expect(phone.getAlarms()[1].enabled).toBe(false);
  });
});
