import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** Resolves a PermissionStatus, or "unsupported" before iOS 26, where the other AlarmKit methods reject. */
  getAuthorizationStatus(): Promise<string>;
  requestAuthorization(): Promise<void>;
  /** Each id is a lowercase UUID. Only an alarm with a fixed date has atMs. */
  getAlarms(): Promise<{ id: string; isAlerting: boolean; atMs?: number }[]>;
  /** requestJson encodes an AlarmRequest. Resolves false when the system's alarm limit is reached. */
  scheduleAlarm(requestJson: string): Promise<boolean>;
  /** Ends the alert. It deletes a one-time alarm and keeps a weekly one. */
  stopAlarm(alarmId: string): Promise<void>;
  cancelAlarm(alarmId: string): Promise<void>;
  /** Moves a pending notification to the instant atMs, on every iOS version. It ignores an id that is not pending. */
  setNotificationInstant(notificationId: string, atMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SunstepAlarmKit");
