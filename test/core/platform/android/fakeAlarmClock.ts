import { createFakeScheduler } from "../../../../dev/fakes/fakeScheduler";
import { createAndroidScheduler } from "../../../../src/core/platform/android/androidScheduler";

/**
 * A fake of the AlarmClockAndroid module on API 36. It schedules with the
 * preview's scheduler; the JUnit tests cover the Kotlin implementation.
 */
export function createFakeAlarmClock(clock) {
  const system = createFakeScheduler(clock);
  const capabilities = {
    apiLevel: 36,
    areNotificationsEnabled: true,
    hasNotificationDecision: true,
    isChannelEnabled: true,
    canScheduleExactAlarms: true,
    canUseFullScreenIntent: true,
  };
  const schedulerMethods = {
    getCapabilities: jest.fn(async () => ({ ...capabilities })),
    recordNotificationDecision: jest.fn(async () => {
      capabilities.hasNotificationDecision = true;
    }),
    openSystemSettings: jest.fn(system.openSystemSettings),
    upsertTriggers: jest.fn((json) =>
      system.replaceTriggers([...system.getTriggers(), ...JSON.parse(json)]),
    ),
    replaceTriggers: jest.fn((json) =>
      system.replaceTriggers(JSON.parse(json)),
    ),
    cancelTriggers: jest.fn(system.cancel),
    getRings: jest.fn(async () => JSON.stringify(await system.getRings())),
    extendRings: jest.fn((json) => system.extendRings(JSON.parse(json))),
    finishRings: jest.fn(system.finishRings),
    setLockScreenHold: jest.fn(system.setLockScreenHold),
    onChange: jest.fn((handler) => ({ remove: system.onFire(handler) })),
  };
  const output = { toneId: null, volume: 1, isVibrating: false };
  const updateOutput = (change) => Object.assign(output, change);
  const nativeModule = {
    ...schedulerMethods,
    playTone: jest.fn((toneId) => updateOutput({ toneId })),
    stopTone: jest.fn(() => updateOutput({ toneId: null, isVibrating: false })),
    limitVolume: jest.fn((volume) => updateOutput({ volume })),
    setVibrating: jest.fn((isVibrating) => updateOutput({ isVibrating })),
  };
  const showPrompt = jest.fn(async () => {
    capabilities.areNotificationsEnabled = system.promptAnswer === "granted";
  });

  return {
    system,
    capabilities,
    nativeModule,
    output,
    showPrompt,
    createScheduler: () => createAndroidScheduler(nativeModule, showPrompt),
    getSchedulerCallCount: () =>
      Object.values(schedulerMethods).flatMap(({ mock }) => mock.calls).length,
    setNotificationPermission(status) {
      capabilities.areNotificationsEnabled = status === "granted";
      capabilities.hasNotificationDecision = status !== "undetermined";
    },
  };
}
