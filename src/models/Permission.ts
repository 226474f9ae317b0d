export const PERMISSION_STATUSES = [
  "granted",
  "denied",
  "undetermined",
] as const;

export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

/** Without one of these, no alarm is scheduled. */
const REQUIRED_KINDS = [
  "notifications",
  "alarmChannel",
  "exactAlarms",
] as const;

export const PERMISSION_KINDS = [
  ...REQUIRED_KINDS,
  "fullScreen",
  "notificationSounds",
  "systemAlarms",
] as const;

export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** The status of each permission that exists on this phone. */
export type Permissions = Partial<Record<PermissionKind, PermissionStatus>>;

/** Combines the required permissions into the status that decides scheduling. */
export function getNotificationStatus(
  permissions: Permissions,
): PermissionStatus {
  if (REQUIRED_KINDS.some((kind) => permissions[kind] === "denied")) {
    return "denied";
  }
  return permissions.notifications ?? "undetermined";
}
