import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import {
  type PhoneOptions,
  phoneOptionsAtom,
  updatePhoneOptions,
} from "../previewState";

interface OptionCheckboxProps {
  label: string;
  option: Exclude<
    keyof PhoneOptions,
    "clockOffsetMs" | "timeZone" | "permissions"
  >;
}

export function OptionCheckbox({
  label,
  option,
}: OptionCheckboxProps): ReactNode {
  const isChecked = useAtomValue(phoneOptionsAtom)[option];
  return (
    <label className="checkbox">
      <input
        type="checkbox"
        name={option}
        checked={isChecked}
        onChange={() => updatePhoneOptions({ [option]: !isChecked })}
      />
      {label}
    </label>
  );
}
