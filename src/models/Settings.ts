import * as v from "valibot";

import { createIntegerSchema } from "./fields";
import { PERMISSION_STATUSES } from "./Permission";

export const SENSITIVITY_RANGE = { min: 1, max: 10 };
export const SHAKE_PENALTY_RANGE = { min: 5, max: 50 };

export const SettingsSchema = v.object({
  stepSensitivity: createIntegerSchema("stepSensitivity", SENSITIVITY_RANGE),
  shakeSensitivity: createIntegerSchema("shakeSensitivity", SENSITIVITY_RANGE),
  shakePenalty: createIntegerSchema("shakePenalty", SHAKE_PENALTY_RANGE),
  notificationStatus: v.picklist(PERMISSION_STATUSES),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const INITIAL_SETTINGS: Settings = {
  stepSensitivity: 5,
  shakeSensitivity: 5,
  shakePenalty: 10,
  notificationStatus: "undetermined",
};
