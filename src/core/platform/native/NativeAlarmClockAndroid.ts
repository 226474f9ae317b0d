import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

export type Capabilities = {
  apiLevel: number;
  areNotificationsEnabled: boolean;
  /** True once the prompt was answered, or notifications were seen enabled. */
  hasNotificationDecision: boolean;
  isChannelEnabled: boolean;
  canScheduleExactAlarms: boolean;
  canUseFullScreenIntent: boolean;
};

// Triggers and rings cross as JSON arrays of Trigger and ActiveRing, so Kotlin
// reads them and its own files with one parser that runs in JVM tests.
export interface Spec extends TurboModule {
  getCapabilities(): Promise<Capabilities>;
  recordNotificationDecision(): Promise<void>;
  /** kind is a PermissionKind. */
  openSystemSettings(kind: string): Promise<void>;

  // These three reject and change nothing if the triggers cannot be persisted.
  upsertTriggers(triggersJson: string): Promise<void>;
  replaceTriggers(triggersJson: string): Promise<void>;
  cancelTriggers(triggerIds: string[]): Promise<void>;

  /** Returns the unfinished rings, including the last expired one of each alarm. */
  getRings(): Promise<string>;
  /** Starts or updates each ring. */
  extendRings(ringsJson: string): Promise<void>;
  finishRings(ringIds: string[]): Promise<void>;
  /** Keeps the activity over the lock screen while no ring is active. */
  setLockScreenHold(isHeld: boolean): void;
  /** Emitted when a ring or a test tone starts or ends. */
  readonly onChange: CodegenTypes.EventEmitter<void>;

  /** Plays a test tone, which is not persisted. An active or later ring replaces it. */
  playTone(toneId: string): void;
  /** Ends the test tone, and never a ring. */
  stopTone(): void;
  /** Caps the native volume ramp for 5 s. volume is from 0 to 1. */
  limitVolume(volume: number): void;
  /** Overrides the rings' vibrate option for 5 s. */
  setVibrating(isVibrating: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("AlarmClockAndroid");
