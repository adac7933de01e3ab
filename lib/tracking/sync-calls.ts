import type { Call } from '@/lib/calls/call';
import { showPendingPrompts } from '@/lib/notifications/prompt';
import type { Runtime } from '@/lib/runtime';
import type { PermissionStatuses } from '@/lib/services';
import { HOUR_MS, SECOND_MS } from '@/lib/time/local-time';
import { prepareCalls } from '@/lib/tracking/prepare-calls';
import { readCallLog } from '@/lib/tracking/read-call-log';
import { readJournal } from '@/lib/tracking/read-journal';
import type { CallSources } from '@/lib/tracking/reconcile-calls';
import { listJournalWindows } from '@/lib/tracking/reduce-phone-events';
import type { ReducedJournal } from '@/lib/tracking/reduce-phone-events';
import type { TrackingState } from '@/lib/tracking/tracking-state';

/** Recovery after a force-stop would otherwise post a prompt for every call since. */
const MAX_PROMPT_DELAY_MS = HOUR_MS;
/** Covers the time by which a call's entry usually precedes its first event. */
const TRACKING_START_MARGIN_MS = 5 * SECOND_MS;

/** A grant in the system settings does not run the app, so a call can be the first sign of it. */
function inferTrackingStart(journal: ReducedJournal, timeMs: number): number {
  const [firstWindow] = listJournalWindows(journal);
  return firstWindow ? firstWindow.firstEventAt - TRACKING_START_MARGIN_MS : timeMs;
}

function setPromptFlag(call: Call, timeMs: number): Call {
  const isRecent = timeMs - call.endedAt <= MAX_PROMPT_DELAY_MS;
  return { ...call, isPromptPending: call.status === 'pending' && isRecent };
}

async function storeNewCalls(
  runtime: Runtime,
  state: TrackingState,
  journal: ReducedJournal,
  permissions: PermissionStatuses,
): Promise<void> {
  const { intervals, openWindow, position } = journal;
  const timeMs = runtime.clock.getTimeMs();
  const isTracking = permissions.phoneState === 'granted';
  const trackingStartedAt = state.trackingStartedAt ?? inferTrackingStart(journal, timeMs);
  // After a revocation, the last event is the last time that tracking is known to have been on.
  const trackingEndedAt = isTracking ? Infinity : (position.lastIdleAt ?? -Infinity);

  const sources: CallSources = {
    intervals,
    entries:
      permissions.callLog === 'granted'
        ? await readCallLog(runtime, { ...state, trackingStartedAt }, intervals)
        : [],
    deferredWindows: openWindow ? [openWindow] : [],
    entryRange: { fromMs: trackingStartedAt, toMs: trackingEndedAt },
  };
  const nextState: TrackingState = {
    ...position,
    trackingStartedAt: isTracking ? trackingStartedAt : null,
    callLogReadAt: timeMs,
  };
  // Every write refreshes every screen, so `callLogReadAt` alone is no reason for one.
  const hasStateChanged =
    nextState.journalCursor !== state.journalCursor ||
    nextState.trackingStartedAt !== state.trackingStartedAt;

  await runtime.writeQueue.runTask(async () => {
    const { calls, callImports } = await prepareCalls(runtime, sources);
    if (callImports.length === 0 && !hasStateChanged) return;
    const flaggedCalls = calls.map((call) => setPromptFlag(call, timeMs));
    await runtime.repositories.tracking.saveTrackedCalls(flaggedCalls, callImports, nextState);
  });
}

/**
 * Stores the calls that have ended since the last sync, and prompts for them. Runs never overlap,
 * and the next run completes one that failed or was stopped at any point.
 */
export function syncCalls(runtime: Runtime): Promise<void> {
  const { phoneEvents, repositories } = runtime;

  return runtime.syncQueue.runTask(async () => {
    const { setupDone } = await repositories.settings.getSettings();
    const permissions = await runtime.permissions.getStatuses();
    const state = await repositories.tracking.getTrackingState();

    const journal = await readJournal(runtime, state, permissions.phoneState === 'granted');
    if (setupDone) await storeNewCalls(runtime, state, journal, permissions);
    await phoneEvents.acknowledgeEvents(journal.position.journalCursor);
    await showPendingPrompts(runtime);
  });
}
