import { i18n } from "../src/core/i18n/i18n";
import { deviceLifecycle } from "../src/core/platform/deviceLifecycle";
import { deviceStore } from "../src/core/platform/deviceStore";
import type { Clock, Services, Store } from "../src/core/platform/services";
import { browserClock } from "./fakes/browserClock";
import {
  createBrowserAlarmPlayer,
  createBrowserTonePlayer,
} from "./fakes/browserPlayer";
import { createFakeScheduler, type FakeScheduler } from "./fakes/fakeScheduler";
import {
  createReplayMotionSource,
  type ReplayMotionSource,
} from "./fakes/replayMotionSource";
import {
  getPhoneOptions,
  isKeptAwakeAtom,
  panelMessageAtom,
  previewStore,
  updatePhoneOptions,
} from "./previewState";

const TRIGGER_POLL_INTERVAL_MS = 1_000;

export interface PreviewServices extends Services {
  scheduler: FakeScheduler;
  motion: ReplayMotionSource;
}

const createStoreError = (operation: string, key: string): Error =>
  new Error(`Simulated ${operation} failure for key "${key}"`);

const failingStore: Store = {
  load(key) {
    const { failsReads, stallsReads } = getPhoneOptions();
    if (stallsReads) {
      return new Promise(() => {});
    }
    return failsReads
      ? Promise.reject(createStoreError("read", key))
      : deviceStore.load(key);
  },
  save: (key, text) =>
    getPhoneOptions().failsWrites
      ? Promise.reject(createStoreError("write", key))
      : deviceStore.save(key, text),
  remove: deviceStore.remove,
};

const failingClock: Clock = {
  ...browserClock,
  getTimeZone: () =>
    getPhoneOptions().hasUnknownTimeZone
      ? "Etc/Unknown"
      : browserClock.getTimeZone(),
};

function createPreviewScheduler(): FakeScheduler {
  const scheduler = createFakeScheduler(browserClock);
  const { requestPermission } = scheduler;

  function applyPhoneOptions(): void {
    scheduler.permissions = getPhoneOptions().permissions;
    scheduler.fireDueTriggers();
  }

  scheduler.requestPermission = async () => {
    await requestPermission();
    updatePhoneOptions({ permissions: scheduler.permissions });
  };
  scheduler.getCoverageEndMs = () =>
    getPhoneOptions().isTriggerLimitReached
      ? scheduler.getNextTriggerMs()
      : null;
  scheduler.openSystemSettings = async (kind) =>
    previewStore.set(panelMessageAtom, {
      text: `A phone would now open its “${i18n.t(`permissions.${kind}.name`)}” settings. Here, change the permission below.`,
    });
  applyPhoneOptions();
  browserClock.onChange(applyPhoneOptions);
  setInterval(scheduler.fireDueTriggers, TRIGGER_POLL_INTERVAL_MS);
  return scheduler;
}

export function createPreviewServices(): PreviewServices {
  return {
    store: failingStore,
    scheduler: createPreviewScheduler(),
    player: createBrowserAlarmPlayer(),
    previewPlayer: createBrowserTonePlayer(),
    motion: createReplayMotionSource(),
    keepAwake: {
      activate: () => previewStore.set(isKeptAwakeAtom, true),
      deactivate: () => previewStore.set(isKeptAwakeAtom, false),
    },
    clock: failingClock,
    lifecycle: deviceLifecycle,
    logError: (operation, error) => console.error(`${operation} failed`, error),
  };
}
