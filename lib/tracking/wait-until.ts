import type { Clock } from '@/lib/services';

const POLL_INTERVAL_MS = 250;

/**
 * Polls until `isConditionMet` or until `timeoutMs` has passed. It adds up its own waits, because
 * the wall clock can jump.
 */
export async function waitUntil(
  clock: Clock,
  timeoutMs: number,
  isConditionMet: () => Promise<boolean>,
): Promise<void> {
  for (let remainingMs = timeoutMs; remainingMs > 0; remainingMs -= POLL_INTERVAL_MS) {
    if (await isConditionMet()) return;
    await clock.waitForDuration(Math.min(remainingMs, POLL_INTERVAL_MS));
  }
}
