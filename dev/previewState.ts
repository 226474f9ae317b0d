import { atom, getDefaultStore } from "jotai";
import { atomWithStorage } from "jotai/utils";

import type { Permissions } from "../src/models/Permission";

export interface PhoneOptions {
  clockOffsetMs: number;
  timeZone: string;
  uses24HourClock: boolean;
  permissions: Permissions;
  isSensorAvailable: boolean;
  failsWrites: boolean;
  failsReads: boolean;
  /** Reads never settle, so the app stays on its splash screen. */
  stallsReads: boolean;
  /** The app receives a zone that Intl rejects, which causes a render error. */
  hasUnknownTimeZone: boolean;
  /** The scheduler reports that the next occurrence is beyond the iOS notification limit. */
  isTriggerLimitReached: boolean;
  /** The phone frame of a wide window always has them. */
  hasSystemBars: boolean;
}

const DEFAULT_OPTIONS: PhoneOptions = {
  clockOffsetMs: 0,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
  permissions: { notifications: "granted", fullScreen: "granted" },
  isSensorAvailable: true,
  failsWrites: false,
  failsReads: false,
  stallsReads: false,
  hasUnknownTimeZone: false,
  isTriggerLimitReached: false,
  hasSystemBars: false,
};

// Stored, so that a reload restarts the app on the same simulated phone.
const changedOptionsAtom = atomWithStorage<Partial<PhoneOptions>>(
  "preview",
  {},
  undefined,
  { getOnInit: true },
);

export const phoneOptionsAtom = atom((get) => ({
  ...DEFAULT_OPTIONS,
  ...get(changedOptionsAtom),
}));

// What the simulated phone is doing.
export const playingToneIdAtom = atom<string | null>(null);
export const volumeAtom = atom(1);
export const isVibratingAtom = atom(false);
export const isKeptAwakeAtom = atom(false);
export const isMovingAtom = atom(false);
export const panelMessageAtom = atom<{
  text: string;
  isError?: boolean;
} | null>(null);

export const previewStore = getDefaultStore();

export function getPhoneOptions(): PhoneOptions {
  return previewStore.get(phoneOptionsAtom);
}

export function updatePhoneOptions(change: Partial<PhoneOptions>): void {
  previewStore.set(changedOptionsAtom, (options) => ({
    ...options,
    ...change,
  }));
}
