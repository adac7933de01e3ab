/**
 * Rounds to hundredths of a minute, the precision of exported durations. A total adds up these
 * integers, so that it equals the sum of its printed rows to the last decimal.
 */
export function convertToCentiminutes(durationSec: number): number {
  return Math.round((durationSec * 100) / 60);
}

export function convertToMinutes(centiminutes: number): number {
  return centiminutes / 100;
}

/** Rounds to 2 decimals. */
export function convertToHours(centiminutes: number): number {
  return Math.round(centiminutes / 60) / 100;
}
