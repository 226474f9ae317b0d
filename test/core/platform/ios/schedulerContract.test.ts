import { describeSchedulerContract } from "../schedulerContract";
import { ALARM_KIT_MODES, createFakeIphone } from "./fakeIphone";

describe.each(ALARM_KIT_MODES)("with AlarmKit %s", (alarmKitMode) => {
  describeSchedulerContract((clock) => {
    const phone = createFakeIphone(alarmKitMode, clock);
    return {
      launchApp: () => phone.launchApp().scheduler,
      deliverDueTriggers: phone.center.deliverDueNotifications,
      setNotificationPermission(status) {
        phone.center.status = status;
      },
    };
  });
});
