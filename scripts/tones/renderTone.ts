import { WaveFile } from "wavefile";

import type { Tone } from "../../src/models/Tone";
import { ARCADE } from "./compositions/arcade";
import { BEDSIDE_BEEPER } from "./compositions/bedsideBeeper";
import { BUGLE_CALL } from "./compositions/bugleCall";
import { EARLY_BIRD } from "./compositions/earlyBird";
import { FIRST_LIGHT } from "./compositions/firstLight";
import { HEAVY_SLEEPER } from "./compositions/heavySleeper";
import { MARIMBA_WALK } from "./compositions/marimbaWalk";
import { MUSIC_BOX } from "./compositions/musicBox";
import { normalizeLoudness } from "./loudness";
import { addReverb } from "./reverb";
import { type Composition, mixTracks } from "./sequencer";
import { getSampleCount, PCM_FULL_SCALE, SAMPLE_RATE_HZ } from "./signal";

const CHANNEL_COUNT = 1;
const MAX_ROTATION_SEC = 0.01;

const COMPOSITIONS: Record<Tone["id"], Composition> = {
  "first-light": FIRST_LIGHT,
  "marimba-walk": MARIMBA_WALK,
  "music-box": MUSIC_BOX,
  "early-bird": EARLY_BIRD,
  "bugle-call": BUGLE_CALL,
  arcade: ARCADE,
  "bedside-beeper": BEDSIDE_BEEPER,
  "heavy-sleeper": HEAVY_SLEEPER,
};

const TARGET_LOUDNESS_LUFS: Record<Tone["group"], number> = {
  gentle: -11,
  lively: -10,
  loud: -9,
};

/**
 * Wrapped note tails make the first sample nonzero, which clicks when playback
 * starts. Rotates the loop to start at a zero crossing before the first note.
 */
function rotateToZeroCrossing(loop: Float64Array): Float64Array {
  const tail = loop.slice(-getSampleCount(MAX_ROTATION_SEC)).map(Math.abs);
  const startIndex =
    loop.length - tail.length + tail.lastIndexOf(Math.min(...tail));
  return loop.map((_, index) => loop[(startIndex + index) % loop.length]);
}

function encodeWav(samples: Float64Array): Uint8Array {
  const pcmSamples = Int16Array.from(samples, (sample) =>
    Math.round(sample * PCM_FULL_SCALE),
  );
  const wav = new WaveFile();
  wav.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, "16", pcmSamples);
  return wav.toBuffer();
}

/** Returns the bytes of the tone's mono 16-bit PCM WAV file. */
export function renderTone(tone: Tone): Uint8Array {
  const { tracks, reverb } = COMPOSITIONS[tone.id];
  const dryMix = mixTracks(tracks, tone.durationSec);
  const mix = reverb ? addReverb(dryMix, reverb) : dryMix;
  const normalized = normalizeLoudness(mix, TARGET_LOUDNESS_LUFS[tone.group]);
  return encodeWav(rotateToZeroCrossing(normalized));
}
