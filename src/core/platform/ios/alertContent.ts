import { NIL, v5 as createNameBasedUuid } from "uuid";

import { getTone } from "../../../models/Tone";

/** The translated text of notifications and system alarms. */
export interface AlertText {
  /** Shown when the alarm has no label. */
  title: string;
  body: string;
  openButton: string;
  stopButton: string;
}

export function getAlertContent(
  { label, toneId }: { label: string; toneId: string },
  text: AlertText,
): { title: string; soundFile: string } {
  return { title: label || text.title, soundFile: getTone(toneId).file };
}

/** Equal requests get equal ids, so comparing ids finds what differs from the plan. */
export function createRequestId(request: object): string {
  return createNameBasedUuid(JSON.stringify(request), NIL);
}
