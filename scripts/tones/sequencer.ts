import { parseBar } from "./notation";
import type { Reverb } from "./reverb";
import { getSampleCount } from "./signal";
import { synthesizeVoice, type Voice } from "./synthesizer";

export interface Note {
  frequencyHz: number;
  startSec: number;
  durationSec: number;
}

interface Track {
  createVoice: (note: Note) => Voice;
  gain: number;
  stepsPerBar: number;
  /** In the notation of parseBar. The bars fill the loop, which sets the tempo. */
  bars: string[];
}

export interface Composition {
  tracks: Track[];
  reverb?: Reverb;
}

function scheduleNotes(track: Track, loopDurationSec: number): Note[] {
  const { bars, stepsPerBar } = track;
  const stepDurationSec = loopDurationSec / (bars.length * stepsPerBar);
  return bars.flatMap((bar, barIndex) =>
    parseBar(bar, stepsPerBar).map(({ frequencyHz, stepIndex, stepCount }) => ({
      frequencyHz,
      startSec: (barIndex * stepsPerBar + stepIndex) * stepDurationSec,
      durationSec: stepCount * stepDurationSec,
    })),
  );
}

/** Samples past loopDurationSec wrap to the start, so the loop is continuous. */
export function mixTracks(
  tracks: Track[],
  loopDurationSec: number,
): Float64Array {
  const loop = new Float64Array(getSampleCount(loopDurationSec));
  for (const track of tracks) {
    for (const note of scheduleNotes(track, loopDurationSec)) {
      const startIndex = getSampleCount(note.startSec);
      const voice = track.createVoice(note);
      synthesizeVoice(voice, note.frequencyHz).forEach((sample, offset) => {
        loop[(startIndex + offset) % loop.length] += track.gain * sample;
      });
    }
  }
  return loop;
}
