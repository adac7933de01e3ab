import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import { DAY_MS } from '@/lib/time/local-time';
import { prepareCalls } from '@/lib/tracking/prepare-calls';
import { listJournalWindows, reducePhoneEvents } from '@/lib/tracking/reduce-phone-events';

export type ImportDayCount = 7 | 30;

/**
 * Stores the call log's calls of the last `dayCount` days by the rules of a sync, without prompts.
 * It skips every call that was tracked or imported before, and also works before setup is done.
 */
export function importEarlierCalls(
  runtime: Runtime,
  dayCount: ImportDayCount,
): Promise<{ importedCount: number }> {
  const { callLog, clock, permissions, phoneEvents } = runtime;
  const { tracking } = runtime.repositories;

  return runtime.syncQueue.runTask(async () => {
    const { callLog: permissionStatus } = await permissions.getStatuses();
    if (permissionStatus !== 'granted') {
      throw new UserFacingError(
        `permission callLog must be granted to import calls, received ${permissionStatus}`,
        'Allow call log access to import earlier calls',
      );
    }

    const fromMs = clock.getTimeMs() - dayCount * DAY_MS;
    const entries = await callLog.listEntries(fromMs);
    const state = await tracking.getTrackingState();
    const events = await phoneEvents.listEvents();
    const journal = reducePhoneEvents(events, state, { isIdleExpected: true });

    return runtime.writeQueue.runTask(async () => {
      const { calls, callImports } = await prepareCalls(runtime, {
        intervals: [],
        entries,
        // The next sync stores the calls that are still in the journal, and prompts for them.
        deferredWindows: listJournalWindows(journal),
        entryRange: { fromMs, toMs: Infinity },
      });
      await tracking.saveTrackedCalls(calls, callImports);
      return { importedCount: calls.length };
    });
  });
}
