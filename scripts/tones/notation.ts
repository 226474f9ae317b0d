import { transposeFrequency } from "./synthesizer";

const A4_HZ = 440;
const PITCH_CLASSES = "C C# D D# E F F# G G# A A# B".split(" ");
const HOLD_TOKEN = "-";
const REST_TOKEN = ".";

interface BarNote {
  frequencyHz: number;
  stepIndex: number;
  stepCount: number;
}

function parsePitchHz(pitch: string): number {
  const semitoneIndex = PITCH_CLASSES.indexOf(pitch.slice(0, -1));
  const octave = Number(pitch.slice(-1));
  if (semitoneIndex === -1 || Number.isNaN(octave)) {
    throw new Error(`pitch must have the form C5 or F#5, received "${pitch}"`);
  }
  const semitonesFromA = semitoneIndex - PITCH_CLASSES.indexOf("A");
  return transposeFrequency(A4_HZ * 2 ** (octave - 4), semitonesFromA);
}

/**
 * Parses one bar of step-sequencer notation. Each step is one token: a pitch
 * ("F#5"), a chord ("C5+E5"), a hold of the previous token ("-") or a rest (".").
 */
export function parseBar(bar: string, stepsPerBar: number): BarNote[] {
  const tokens = bar.split(" ");
  if (tokens.length !== stepsPerBar) {
    throw new Error(
      `bar must have ${stepsPerBar} tokens, received ${tokens.length} in "${bar}"`,
    );
  }
  return tokens.flatMap((token, stepIndex) => {
    if (token === HOLD_TOKEN || token === REST_TOKEN) return [];
    let stepCount = 1;
    while (tokens[stepIndex + stepCount] === HOLD_TOKEN) stepCount++;
    return token.split("+").map((pitch) => ({
      frequencyHz: parsePitchHz(pitch),
      stepIndex,
      stepCount,
    }));
  });
}
