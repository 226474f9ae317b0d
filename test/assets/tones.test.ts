import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { WaveFile } from "wavefile";

import { createHighPass, filterLoop } from "../../scripts/tones/filters";
import { measureLoudnessLufs } from "../../scripts/tones/loudness";
import {
  convertDbToAmplitude,
  getSampleCount,
  measureMeanSquare,
  measurePeak,
  PCM_FULL_SCALE,
  SAMPLE_RATE_HZ,
} from "../../scripts/tones/signal";
import { TONES } from "../../src/models/Tone";

const TONE_DIRECTORY = path.join(__dirname, "../../assets/tones");
const PCM_AUDIO_FORMAT = 1;

function readToneBytes(file) {
  return readFileSync(path.join(TONE_DIRECTORY, file));
}

function applyHighPass(samples, cutoffHz, stageCount) {
  let output = samples;
  for (let stage = 0; stage < stageCount; stage++) {
    output = filterLoop(output, createHighPass(cutoffHz));
  }
  return output;
}

function measureEnergyRatioAbove(samples, cutoffHz) {
  const filtered = applyHighPass(samples, cutoffHz, 1);
  return measureMeanSquare(filtered) / measureMeanSquare(samples);
}

const decodedTones = TONES.map((tone) => {
  const wav = new WaveFile(readToneBytes(tone.file));
  const samples = wav.getSamples().map((sample) => sample / PCM_FULL_SCALE);
  const loudnessLufs = measureLoudnessLufs(samples);
  return { ...tone, format: wav.fmt, samples, loudnessLufs };
});

describe("tone collection", () => {
  test("contains exactly the files of TONES", () => {
    const expectedFiles = TONES.map(({ file }) => file).sort();

    expect(readdirSync(TONE_DIRECTORY).sort()).toEqual(expectedFiles);
  });

  test("totals at most 10,000,000 bytes", () => {
    const allBytes = Buffer.concat(
      TONES.map(({ file }) => readToneBytes(file)),
    );

    expect(allBytes.length).toBeLessThanOrEqual(10_000_000);
  });

  test("has a loudness spread under 2.5 LU", () => {
    const levels = decodedTones.map(({ loudnessLufs }) => loudnessLufs);

    expect(Math.max(...levels) - Math.min(...levels)).toBeLessThan(2.5);
  });
});

describe.each(decodedTones)("$file", (tone) => {
  const { samples } = tone;

  test("is mono 16-bit PCM", () => {
    expect(tone.format).toMatchObject({
      audioFormat: PCM_AUDIO_FORMAT,
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: SAMPLE_RATE_HZ,
    });
  });

  test("lasts exactly durationSec", () => {
    expect(samples.length / tone.format.sampleRate).toBe(tone.durationSec);
  });

  test("peaks below -1 dBFS", () => {
    expect(measurePeak(samples)).toBeLessThan(convertDbToAmplitude(-1));
  });

  test("is louder than -11.5 LUFS", () => {
    expect(tone.loudnessLufs).toBeGreaterThan(-11.5);
  });

  test("exceeds -12 dBFS within the first 20 ms", () => {
    const onset = samples.subarray(0, getSampleCount(0.02));

    expect(measurePeak(onset)).toBeGreaterThan(convertDbToAmplitude(-12));
  });

  test("starts at a zero crossing", () => {
    expect(samples[0]).toBeCloseTo(0, 2);
  });

  test("has no discontinuity at the loop boundary", () => {
    const sampleCount = getSampleCount(0.05);
    const boundarySamples = Float64Array.of(
      ...samples.slice(-sampleCount),
      ...samples.slice(0, sampleCount),
    );

    // No partial reaches 11 kHz, so only a discontinuity passes this filter.
    const residual = applyHighPass(boundarySamples, 11_000, 4).subarray(
      sampleCount / 2,
      -sampleCount / 2,
    );

    expect(measurePeak(residual)).toBeLessThan(convertDbToAmplitude(-80));
  });

  test("has over 75% of its energy between 500 Hz and 4 kHz", () => {
    const bandRatio =
      measureEnergyRatioAbove(samples, 500) -
      measureEnergyRatioAbove(samples, 4000);

    expect(bandRatio).toBeGreaterThan(0.75);
  });
});
