import { createEmitter } from "../../dev/fakes/emitter";
import { createFakeScheduler } from "../../dev/fakes/fakeScheduler";
import type { Permissions } from "../../src/models/Permission";
import { createFakeClock } from "./fakeClock";
import { createFakeMotion } from "./fakeMotion";
import { createFakeStore } from "./fakeStore";

export interface FakeServicesOptions {
  /** An ISO 8601 instant. The default is START_TIME. */
  now?: string;
  timeZone?: string;
  /** Replaces the default, in which everything is granted. */
  permissions?: Permissions;
  // The stored values. A string is stored as it is, anything else as JSON.
  alarms?: unknown;
  sessions?: unknown;
  settings?: unknown;
}

/** An AlarmPlayer that exposes its current output and logs each tone that it starts. */
function createFakePlayer() {
  const player = {
    /** Null while stopped. */
    toneId: null as string | null,
    volume: 1,
    isVibrating: false,
    playedToneIds: [] as string[],
    play(toneId) {
      player.toneId = toneId;
      player.playedToneIds.push(toneId);
    },
    stop() {
      player.toneId = null;
      player.isVibrating = false;
    },
    setVolume(volume) {
      player.volume = volume;
    },
    setVibrating(isVibrating) {
      player.isVibrating = isVibrating;
    },
  };
  return player;
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate() {
      keepAwake.isActive = true;
    },
    deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

export function createFakeLifecycle() {
  const changeEmitter = createEmitter<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    onChange: changeEmitter.subscribe,
    setForeground(value) {
      isForeground = value;
      changeEmitter.emit(value);
    },
  };
}

/** Returns Services whose members a test can also inspect and control. */
export function createFakeServices({
  now,
  timeZone,
  permissions,
  alarms,
  sessions,
  settings,
}: FakeServicesOptions = {}) {
  const clock = createFakeClock(now, timeZone);
  const scheduler = createFakeScheduler(clock);
  scheduler.permissions = permissions ?? scheduler.permissions;
  const loggedErrors: { operation: string; error: unknown }[] = [];
  return {
    clock,
    scheduler,
    store: createFakeStore({ alarms, sessions, settings }),
    player: createFakePlayer(),
    previewPlayer: createFakePlayer(),
    motion: createFakeMotion(clock),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    loggedErrors,
    logError(operation, error) {
      loggedErrors.push({ operation, error });
    },
  };
}
