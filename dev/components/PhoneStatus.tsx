import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import {
  isKeptAwakeAtom,
  isMovingAtom,
  isVibratingAtom,
  playingToneIdAtom,
  volumeAtom,
} from "../previewState";

export function PhoneStatus(): ReactNode {
  const toneId = useAtomValue(playingToneIdAtom);
  const volumePercent = Math.round(useAtomValue(volumeAtom) * 100);
  const readings = {
    Speaker: toneId === null ? "silent" : `${toneId}, ${volumePercent}%`,
    Vibration: useAtomValue(isVibratingAtom) ? "on" : "off",
    Motion: useAtomValue(isMovingAtom) ? "moving" : "still",
    Display: useAtomValue(isKeptAwakeAtom) ? "kept awake" : "may sleep",
  };
  return (
    <section className="readings" aria-label="Phone status">
      {Object.entries(readings).map(([name, value]) => (
        <div key={name} className="reading">
          {name}
          <output aria-label={name} aria-live="off">
            {value}
          </output>
        </div>
      ))}
    </section>
  );
}
