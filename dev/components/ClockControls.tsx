import { millisecondsInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import { toInstantMs, toOccurrenceKey } from "../../src/core/time/localTime";
import { phoneOptionsAtom, updatePhoneOptions } from "../previewState";
import { useLocalNowMs } from "./useLocalNowMs";

const TIME_ZONES = Intl.supportedValuesOf("timeZone");

export function ClockControls(): ReactNode {
  const { clockOffsetMs, timeZone } = useAtomValue(phoneOptionsAtom);
  const currentText = toOccurrenceKey(useLocalNowMs());
  const [typedText, setTypedText] = useState<string | null>(null);

  function setClock(): void {
    const localMs = Date.parse(`${typedText ?? currentText}Z`);
    updatePhoneOptions({
      clockOffsetMs: toInstantMs(localMs, timeZone) - Date.now(),
    });
    setTypedText(null);
  }

  return (
    <section aria-label="Clock">
      <form className="clock-form" action={setClock}>
        <label>
          Date and time
          <input
            type="datetime-local"
            required
            min="2000-01-01T00:00"
            max="2099-12-31T23:59"
            value={typedText ?? currentText}
            onChange={(event) => setTypedText(event.target.value)}
          />
        </label>
        <button>Set clock</button>
      </form>
      <div className="clock-form">
        <label>
          Time zone
          <select
            value={timeZone}
            onChange={(event) =>
              updatePhoneOptions({ timeZone: event.target.value })
            }
          >
            {[...new Set([...TIME_ZONES, timeZone])].map((name) => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <button
          onClick={() =>
            updatePhoneOptions({
              clockOffsetMs: clockOffsetMs + millisecondsInHour,
            })
          }
        >
          +60 min
        </button>
      </div>
    </section>
  );
}
