import { useAtomValue } from "jotai";
import { useState } from "react";

import { userSettingsAtom } from "../../../atoms/dataAtoms";
import { useRuntime } from "../../../hooks/useRuntime";
import { showSaveFailedToast } from "../../../ui/Toast";

export interface SettingField {
  value: number;
  /** Shows a value without saving it. */
  previewValue: (value: number) => void;
  /** Shows and saves a value. After a failed write, the stored value shows again. */
  saveValue: (value: number) => Promise<void>;
}

export function useSettingField(
  name: "stepSensitivity" | "shakeSensitivity" | "shakePenalty",
): SettingField {
  const { commands } = useRuntime();
  const storedValue = useAtomValue(userSettingsAtom)[name];
  const [unsavedValue, setUnsavedValue] = useState<number | null>(null);

  async function saveValue(value: number): Promise<void> {
    setUnsavedValue(value);
    if (!(await commands.updateSettings({ [name]: value }))) {
      showSaveFailedToast();
    }
    setUnsavedValue((current) => (current === value ? null : current));
  }

  return {
    value: unsavedValue ?? storedValue,
    previewValue: setUnsavedValue,
    saveValue,
  };
}
