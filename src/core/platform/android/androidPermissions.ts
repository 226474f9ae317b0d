import type { Permissions, PermissionStatus } from "../../../models/Permission";
import type { Capabilities } from "../native/NativeAlarmClockAndroid";

// From API 33, USE_EXACT_ALARM is granted at install and cannot be revoked.
const EXACT_ALARM_SETTING_API_LEVELS = [31, 32];
const NOTIFICATION_PROMPT_MIN_API_LEVEL = 33;
const FULL_SCREEN_SETTING_MIN_API_LEVEL = 34;

function toStatus(isGranted: boolean): PermissionStatus {
  return isGranted ? "granted" : "denied";
}

/** Omits each permission that has no setting at capabilities.apiLevel. */
export function toPermissions(capabilities: Capabilities): Permissions {
  const { apiLevel, areNotificationsEnabled } = capabilities;
  const canShowPrompt =
    apiLevel >= NOTIFICATION_PROMPT_MIN_API_LEVEL &&
    !areNotificationsEnabled &&
    !capabilities.hasNotificationDecision;
  const permissions: Permissions = {
    notifications: canShowPrompt
      ? "undetermined"
      : toStatus(areNotificationsEnabled),
    alarmChannel: toStatus(capabilities.isChannelEnabled),
  };
  if (EXACT_ALARM_SETTING_API_LEVELS.includes(apiLevel)) {
    permissions.exactAlarms = toStatus(capabilities.canScheduleExactAlarms);
  }
  if (apiLevel >= FULL_SCREEN_SETTING_MIN_API_LEVEL) {
    permissions.fullScreen = toStatus(capabilities.canUseFullScreenIntent);
  }
  return permissions;
}
