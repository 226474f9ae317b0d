import type { TFunction } from "i18next";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type Alarm,
  ALARM_RANGES,
  type AlarmDraft,
  DEFAULT_DRAFT,
  getLabelLength,
  MAX_LABEL_LENGTH,
  parseAlarmDraft,
} from "../../../models/Alarm";
import { isInRange } from "../../../models/fields";

const NUMBER_FIELDS = ["stepGoal", "maxSnoozes", "snoozeMinutes"] as const;

/** The message of each invalid field. */
type DraftErrors = Partial<
  Record<"label" | (typeof NUMBER_FIELDS)[number], string>
>;

export interface DraftFormProps {
  draft: AlarmDraft;
  errors: DraftErrors;
  onChange: (change: Partial<AlarmDraft>) => void;
}

export function useAlarmDraft(
  alarm: Alarm | undefined,
  pickedToneId: string | undefined,
): DraftFormProps & { isDirty: boolean } {
  const { t } = useTranslation();
  const [initialDraft] = useState(() => createInitialDraft(alarm));
  const [editedDraft, setEditedDraft] = useState(initialDraft);
  const draft = { ...editedDraft, toneId: pickedToneId ?? editedDraft.toneId };

  return {
    draft,
    errors: getDraftErrors(draft, t),
    isDirty: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    onChange: (change) =>
      setEditedDraft((current) => ({ ...current, ...change })),
  };
}

/** The draft keeps a snooze count during Evil Mode, for when it is turned off. Saving forces it to 0. */
function createInitialDraft(alarm: Alarm | undefined): AlarmDraft {
  const draft = parseAlarmDraft(alarm ?? DEFAULT_DRAFT);
  return draft.evilMode
    ? { ...draft, maxSnoozes: DEFAULT_DRAFT.maxSnoozes }
    : draft;
}

function getDraftErrors(draft: AlarmDraft, t: TFunction): DraftErrors {
  const errors: DraftErrors = {};
  if (getLabelLength(draft.label) > MAX_LABEL_LENGTH) {
    errors.label = t("editor.labelError", { max: MAX_LABEL_LENGTH });
  }
  for (const field of NUMBER_FIELDS) {
    if (!isInRange(draft[field], ALARM_RANGES[field])) {
      errors[field] = t(`editor.${field}Error`, ALARM_RANGES[field]);
    }
  }
  return errors;
}
