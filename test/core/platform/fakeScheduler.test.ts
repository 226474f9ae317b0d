import { createFakeScheduler } from "../../../dev/fakes/fakeScheduler";
import { describeSchedulerContract } from "./schedulerContract";

describeSchedulerContract((clock) => {
  const scheduler = createFakeScheduler(clock);
  return {
    launchApp: () => scheduler,
    deliverDueTriggers: scheduler.fireDueTriggers,
    setNotificationPermission(status) {
      scheduler.permissions = { notifications: status };
    },
  };
});
