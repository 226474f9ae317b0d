import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";

import { isInRange } from "../../../models/fields";
import { SHAKE_PENALTY_RANGE } from "../../../models/Settings";
import { Card } from "../../../ui/Card";
import { Stepper } from "../../../ui/Stepper";
import { useSettingField } from "../hooks/useSettingField";

export function ShakePenaltyCard(): ReactNode {
  const { t } = useTranslation();
  const { value, saveValue, previewValue } = useSettingField("shakePenalty");
  const valueAtFocusRef = useRef(value);
  const isValid = isInRange(value, SHAKE_PENALTY_RANGE);

  function handleFocus(): void {
    if (isValid) {
      valueAtFocusRef.current = value;
    }
  }

  function handleChange(newValue: number): void {
    if (isInRange(newValue, SHAKE_PENALTY_RANGE)) {
      void saveValue(newValue);
    } else {
      // Typing 60 has already saved its valid prefix, 6.
      void saveValue(valueAtFocusRef.current);
      previewValue(newValue);
    }
  }

  return (
    <Card>
      <Stepper
        icon="vibrate"
        title={t("settings.shakePenalty")}
        subtitle={t("settings.shakePenaltyHint")}
        prefix="+"
        range={SHAKE_PENALTY_RANGE}
        value={value}
        error={
          isValid
            ? undefined
            : t("settings.shakePenaltyError", SHAKE_PENALTY_RANGE)
        }
        onFocus={handleFocus}
        onChange={handleChange}
      />
    </Card>
  );
}
