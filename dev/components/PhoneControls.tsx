import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import {
  PERMISSION_STATUSES,
  type PermissionKind,
} from "../../src/models/Permission";
import { phoneOptionsAtom, updatePhoneOptions } from "../previewState";
import { OptionCheckbox } from "./OptionCheckbox";

export function PhoneControls(): ReactNode {
  return (
    <section className="fields" aria-label="Phone">
      <PermissionSelect label="Notification permission" kind="notifications" />
      <PermissionSelect label="Lock screen permission" kind="fullScreen" />
      <OptionCheckbox label="Sensor available" option="isSensorAvailable" />
      <OptionCheckbox label="24-hour clock" option="uses24HourClock" />
      <OptionCheckbox label="Fail writes" option="failsWrites" />
      <OptionCheckbox label="Fail reads on reload" option="failsReads" />
      <OptionCheckbox label="Stall reads on reload" option="stallsReads" />
      <OptionCheckbox label="Unknown time zone" option="hasUnknownTimeZone" />
      <OptionCheckbox label="iOS alarm limit" option="isTriggerLimitReached" />
      <OptionCheckbox label="System bars" option="hasSystemBars" />
    </section>
  );
}

function PermissionSelect({
  label,
  kind,
}: {
  label: string;
  kind: PermissionKind;
}): ReactNode {
  const { permissions } = useAtomValue(phoneOptionsAtom);
  // Only notifications have a system prompt.
  const statuses = PERMISSION_STATUSES.filter(
    (status) => kind === "notifications" || status !== "undetermined",
  );
  return (
    <label>
      {label}
      <select
        value={permissions[kind]}
        onChange={(event) =>
          updatePhoneOptions({
            permissions: { ...permissions, [kind]: event.target.value },
          })
        }
      >
        {statuses.map((status) => (
          <option key={status}>{status}</option>
        ))}
      </select>
    </label>
  );
}
