import type { Alarm } from "../../models/Alarm";
import type { PermissionKind, Permissions } from "../../models/Permission";
import type { RingSession } from "../../models/RingSession";
import type { MotionSample } from "../motion/types";
import type { ActiveRing, Ring } from "../scheduling/ring";
import type { Trigger } from "../scheduling/triggers";

export type Unsubscribe = () => void;

/** Key-value text storage. Each method rejects on failure. */
export interface Store {
  load(key: string): Promise<string | null>;
  save(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Makes the system ring while the app is closed. Every method is idempotent. */
export interface AlarmScheduler {
  /** Shows the system prompt of each undetermined permission. */
  requestPermission(): Promise<void>;
  getStatus(): Promise<Permissions>;
  openSystemSettings(kind: PermissionKind): Promise<void>;

  /** Adds or updates, by id, the triggers of getAlarmTriggers(alarm). */
  schedule(alarm: Alarm): Promise<void>;
  /** Adds or updates the trigger of getSnoozeTrigger(session). */
  scheduleSnooze(session: RingSession): Promise<void>;
  /** Removes triggers. It ignores unknown ids and does not end a started ring. */
  cancel(triggerIds: string[]): Promise<void>;
  /** Makes these the only triggers, without removing all first. It does not end a started ring. */
  replaceTriggers(triggers: Trigger[]): Promise<void>;
  /** Returns the instant of the first occurrence that system limits leave unscheduled, or null. */
  getCoverageEndMs(): number | null;

  /** Calls the handler when getRings may return a new ring. */
  onFire(handler: () => void): Unsubscribe;
  /** Returns each ring that has started and is not finished. It may include expired ones. */
  getRings(): Promise<Ring[]>;
  /** Keeps each ring alive until its expiresAtMs, and starts it if the system has not. */
  extendRings(rings: ActiveRing[]): Promise<void>;
  /** Ends the rings with these getRingId values. It ignores unknown ids. */
  finishRings(ringIds: string[]): Promise<void>;
  /** Keeps the app over the lock screen after its last ring ends, until called with false. */
  setLockScreenHold(isHeld: boolean): void;
}

/** Loops one bundled tone. No method throws; an adapter logs its own failures. */
export interface TonePlayer {
  /** Replaces the current tone, at the volume of the last setVolume call (initially 1). */
  play(toneId: string): void;
  stop(): void;
  /** volume is from 0 to 1. */
  setVolume(volume: number): void;
}

/**
 * Sounds the ring on screen, which may be a test that the scheduler does not
 * know. While it plays, setVolume and setVibrating are called several times a
 * second, also with unchanged values. stop ends the vibration too.
 */
export interface AlarmPlayer extends TonePlayer {
  setVibrating(isVibrating: boolean): void;
}

export interface MotionSource {
  /** Emits samples at about 50 Hz or more. Several subscribers may overlap. */
  subscribe(
    onSample: (sample: MotionSample) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}

interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Clock {
  getNowMs(): number;
  /** A time for measuring durations, which clock changes do not affect. */
  getMonotonicMs(): number;
  getTimeZone(): string;
  uses24HourClock(): boolean;
  /** On Android, timers do not run while the app is in the background or the display is off. */
  startTimer(delayMs: number, handler: () => void): Unsubscribe;
  /** Calls the handler when the time is set, or the zone or hour format changes. */
  onChange(handler: () => void): Unsubscribe;
}

export interface Lifecycle {
  isForeground(): boolean;
  onChange(handler: (isForeground: boolean) => void): Unsubscribe;
}

/** Records a failure that the app recovers from. */
export type LogError = (operation: string, error: unknown) => void;

export interface Services {
  store: Store;
  scheduler: AlarmScheduler;
  player: AlarmPlayer;
  /** Separate from `player`, so that ending a tone preview cannot silence a ring. */
  previewPlayer: TonePlayer;
  motion: MotionSource;
  keepAwake: KeepAwake;
  clock: Clock;
  lifecycle: Lifecycle;
  logError: LogError;
}
