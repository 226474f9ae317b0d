import { useSetAtom } from "jotai";
import type { ChangeEvent, ReactNode } from "react";

import type { MotionSample } from "../../src/core/motion/types";
import { parseRecording } from "../motion/parseRecording";
import {
  createGentleWalkSamples,
  createIrregularMotionSamples,
  createShakeSamples,
  createWalkSamples,
} from "../motion/syntheticSamples";
import type { PreviewServices } from "../previewServices";
import { panelMessageAtom, updatePhoneOptions } from "../previewState";

const WALK_STEP_COUNT = 50;
const IRREGULAR_MOTION_DURATION_MS = 15_000;

const MOTIONS: Record<string, () => MotionSample[]> = {
  Walk: () => createWalkSamples(WALK_STEP_COUNT),
  "Walk gently": () => createGentleWalkSamples(WALK_STEP_COUNT),
  Shake: createShakeSamples,
  Fidget: () => createIrregularMotionSamples(IRREGULAR_MOTION_DURATION_MS),
  "Stand still": () => [],
};

export function RingControls({
  services: { scheduler, motion },
}: {
  services: PreviewServices;
}): ReactNode {
  const setMessage = useSetAtom(panelMessageAtom);

  function fireNextAlarm(): void {
    const triggerMs = scheduler.getNextTriggerMs();
    if (triggerMs === null) {
      setMessage({
        text: "Nothing is scheduled. Set an alarm first, with notifications granted.",
        isError: true,
      });
    } else {
      setMessage(null);
      updatePhoneOptions({ clockOffsetMs: triggerMs - Date.now() });
    }
  }

  async function replayRecording({
    target,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const file = target.files?.[0];
    if (!file) {
      return;
    }
    try {
      const samples = parseRecording(await file.text());
      motion.replaySamples(samples);
      setMessage({ text: `${file.name}: ${samples.length} samples` });
    } catch (error) {
      setMessage({
        text: `${file.name}: ${(error as Error).message}`,
        isError: true,
      });
    }
    // Without this, choosing the same file again would fire no change event.
    target.value = "";
  }

  return (
    <section aria-label="Ring and motion">
      <button className="primary" onClick={fireNextAlarm}>
        Fire next alarm
      </button>
      <div className="buttons">
        {Object.entries(MOTIONS).map(([name, createSamples]) => (
          <button
            key={name}
            onClick={() => motion.replaySamples(createSamples())}
          >
            {name}
          </button>
        ))}
        <label
          className="file-button"
          title="A t,x,y,z CSV file, in milliseconds and g"
        >
          Replay recording
          <input
            type="file"
            accept=".csv,text/csv"
            onChange={replayRecording}
          />
        </label>
      </div>
    </section>
  );
}
