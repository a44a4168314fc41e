const SILENCE_DECIBELS = -55;

/** Maps a loudness in dBFS to the range from 0 (silence) to 1 (full scale). */
export function normalizeLevel(decibels: number): number {
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}
