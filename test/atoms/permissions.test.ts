import {
  notificationStatusAtom,
  permissionsAtom,
} from "../../src/atoms/dataAtoms";
import { buildDraft, EVERY_DAY } from "../fakes/builders";
import {
  getTimestamp,
  startScheduledPhone,
  startSnoozedPhone,
} from "../fakes/phoneStates";

describe("while the permission is undetermined", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone(
      { enabled: false },
      { permissions: { notifications: "undetermined" } },
    );
  });

  test("launch shows no prompt", () => {
    expect(phone.scheduler.promptCount).toBe(0);
  });

  test.each([
    ["saveAlarm", buildDraft()],
    ["toggleAlarm", true],
  ])("%s prompts and then schedules", async (command, argument) => {
    await phone.commands[command]("alarm-1", argument);
    expect(phone.scheduler.promptCount).toBe(1);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
  });

  test("a refused prompt stores the alarm as enabled with nothing scheduled", async () => {
    phone.scheduler.promptAnswer = "denied";
    await phone.commands.saveAlarm("alarm-1", buildDraft());
    expect(phone.store.getValue("alarms")).toMatchObject([
      { enabled: true, scheduledIds: [] },
    ]);
    expect(phone.scheduler.getTriggers()).toEqual([]);
  });

  test("an open prompt does not delay other commands", async () => {
    phone.scheduler.requestPermission = () => new Promise(() => {});
    await phone.launchApp();
    void phone.commands.saveAlarm("alarm-2", buildDraft());
    expect(await phone.commands.deleteAlarm("alarm-1")).toBe("saved");
  });

  test("changePermission prompts and reads the answer", async () => {
    await phone.commands.changePermission("notifications");
    expect(phone.readAtom(notificationStatusAtom)).toBe("granted");
    expect(phone.scheduler.openedSettings).toEqual([]);
  });
});

describe.each(["notifications", "alarmChannel", "exactAlarms"])(
  "when %s is denied in the system settings",
  (kind) => {
    let phone;

    beforeEach(async () => {
      phone = await startScheduledPhone({ repeatDays: EVERY_DAY });
      await phone.setPermissions({ [kind]: "denied" });
    });

    test("the next foreground reads the denial and removes the triggers", () => {
      expect(phone.readAtom(notificationStatusAtom)).toBe("denied");
      expect(phone.scheduler.getTriggers()).toEqual([]);
    });

    test("changePermission opens that permission's page", async () => {
      await phone.commands.changePermission(kind);
      expect(phone.scheduler.openedSettings).toEqual([kind]);
    });

    test("a later grant schedules everything without another save", async () => {
      await phone.setPermissions({ [kind]: "granted" });
      expect(phone.scheduler.getTriggers()).toHaveLength(7);
    });

    test("an occurrence before the grant neither rings nor is missed", async () => {
      await phone.advanceTo(getTimestamp("Mon 07:10"));
      await phone.setPermissions({ [kind]: "granted" });
      expect(phone.getSessions()).toEqual([]);
    });
  },
);

test("a grant restores the trigger of a snooze", async () => {
  const phone = await startSnoozedPhone();
  await phone.setPermissions({ notifications: "denied" });
  await phone.setPermissions({ notifications: "granted" });
  expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:09"));
});

test("a denied full-screen permission is reported and leaves the alarm scheduled", async () => {
  const phone = await startScheduledPhone();
  await phone.setPermissions({ fullScreen: "denied" });
  expect(phone.readAtom(permissionsAtom)).toEqual({
    notifications: "granted",
    fullScreen: "denied",
  });
  expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
});

test("start-up keeps the last known status if getStatus throws", async () => {
  const phone = await startScheduledPhone();
  phone.failingSchedulerMethods = ["getStatus"];
  await phone.launchApp();
  expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
});
