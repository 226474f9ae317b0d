import { type ActiveRing, RING_TIMEOUT_MS } from "../../scheduling/ring";

/** The time between two notifications of a chain. A notification sound must be shorter. */
export const CHAIN_INTERVAL_MS = 30_000;

const FALLBACK_DELAY_MS = 60_000;

export function getLatestExpiryMs(rings: ActiveRing[]): number {
  return Math.max(...rings.map(({ expiresAtMs }) => expiresAtMs));
}

/**
 * Returns the time of the first fallback alert: FALLBACK_DELAY_MS after the
 * last interaction, rounded up so that it moves once per CHAIN_INTERVAL_MS of
 * walking instead of once per step.
 */
export function getFallbackStartMs(rings: ActiveRing[]): number {
  const earliestMs =
    getLatestExpiryMs(rings) - RING_TIMEOUT_MS + FALLBACK_DELAY_MS;
  return Math.ceil(earliestMs / CHAIN_INTERVAL_MS) * CHAIN_INTERVAL_MS;
}

/** Returns the next maxCount times at which the system alerts unless an interaction comes first. */
export function getFallbackTimesMs(
  rings: ActiveRing[],
  nowMs: number,
  intervalMs: number,
  maxCount: number,
): number[] {
  if (rings.length === 0) {
    return [];
  }
  const startMs = getFallbackStartMs(rings);
  const expiryMs = getLatestExpiryMs(rings);
  const pastCount = Math.max(0, Math.floor((nowMs - startMs) / intervalMs) + 1);
  return Array.from(
    { length: maxCount },
    (_, index) => startMs + (pastCount + index) * intervalMs,
  ).filter((atMs) => atMs < expiryMs);
}
