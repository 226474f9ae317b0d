import { EDITOR_SCENARIOS } from "./editor";
import { LIST_SCENARIOS } from "./list";
import { RINGING_SCENARIOS } from "./ringing";
import { SETTINGS_SCENARIOS } from "./settings";
import { STARTUP_SCENARIOS } from "./startup";

/** Every screen and state. The accessibility tests and the screenshots both iterate over it. */
export const SCENARIOS = [
  ...STARTUP_SCENARIOS,
  ...LIST_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...RINGING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
];
