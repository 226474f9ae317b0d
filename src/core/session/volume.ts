const START_VOLUME = 0.2;
const RAMP_DURATION_MS = 30_000;
const WALKING_VOLUME = 0.3;

/** The volume stays low, and vibration stays paused, for this long after the last step or movement. */
export const QUIET_DURATION_MS = 5_000;

/** Returns the volume, from 0 to 1, elapsedMs after the start of a ring. */
export function getRingVolume(elapsedMs: number, isWalking: boolean): number {
  const progress = Math.min(Math.max(elapsedMs / RAMP_DURATION_MS, 0), 1);
  const volume = START_VOLUME + (1 - START_VOLUME) * progress;
  return isWalking ? Math.min(volume, WALKING_VOLUME) : volume;
}
