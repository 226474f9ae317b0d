import { measureLoudnessLufs } from "../../scripts/tones/loudness";
import { parseBar } from "../../scripts/tones/notation";
import { mixTracks } from "../../scripts/tones/sequencer";
import { getSampleCount, measurePeak } from "../../scripts/tones/signal";
import { synthesizeVoice } from "../../scripts/tones/synthesizer";

const SINE_VOICE = {
  durationSec: 1,
  attackSec: 0.001,
  releaseSec: 0.001,
  partials: [{ ratio: 1, amplitude: 1 }],
};

describe("parseBar", () => {
  test("extends a note by one step for each hold token", () => {
    expect(parseBar(". A4 - .", 4)).toEqual([
      { frequencyHz: 440, stepIndex: 1, stepCount: 2 },
    ]);
  });

  test("returns one note for each pitch of a chord", () => {
    expect(parseBar("A4+A5", 1)).toMatchObject([
      { frequencyHz: 440 },
      { frequencyHz: 880 },
    ]);
  });

  test("throws when the token count differs from stepsPerBar", () => {
    expect(() => parseBar("A4 -", 4)).toThrow("4 tokens, received 2");
  });

  test("throws for an invalid pitch", () => {
    expect(() => parseBar("H4", 1)).toThrow('received "H4"');
  });
});

describe("synthesizeVoice", () => {
  test("omits a partial that pitchBend raises above the Nyquist frequency", () => {
    const voice = { ...SINE_VOICE, pitchBend: (timeSec) => 12 * timeSec };

    expect(measurePeak(synthesizeVoice(voice, 7000))).toBe(0);
  });
});

describe("mixTracks", () => {
  test("wraps the tail of the last note to the start of the loop", () => {
    const track = {
      createVoice: () => SINE_VOICE,
      gain: 1,
      stepsPerBar: 4,
      bars: [". . . A4"],
    };

    const loop = mixTracks([track], 2);

    expect(measurePeak(loop.subarray(0, getSampleCount(0.1)))).toBeCloseTo(1);
  });
});

describe("measureLoudnessLufs", () => {
  test("is within 0.1 LU of -3.01 LUFS for a full-scale 997 Hz sine", () => {
    const loudnessLufs = measureLoudnessLufs(synthesizeVoice(SINE_VOICE, 997));

    expect(Math.abs(loudnessLufs + 3.01)).toBeLessThan(0.1);
  });
});
