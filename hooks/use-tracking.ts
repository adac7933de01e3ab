import type { UseQueryResult } from '@tanstack/react-query';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { usePermissions } from '@/hooks/use-permissions';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { showToast } from '@/hooks/use-toast';
import type { Call } from '@/lib/calls/call';
import { formatCount } from '@/lib/format/count';
import type { Runtime } from '@/lib/runtime';
import { importEarlierCalls } from '@/lib/tracking/import-earlier-calls';
import type { ImportDayCount } from '@/lib/tracking/import-earlier-calls';
import { getTrackingStatus } from '@/lib/tracking/tracking-status';
import type { TrackingStatus } from '@/lib/tracking/tracking-status';

export function useTrackingStatus(): TrackingStatus {
  return getTrackingStatus(usePermissions());
}

export function useLastTrackedCall(): UseQueryResult<Call | null> {
  return useRuntimeQuery(['lastTrackedCall'], ({ repositories }) =>
    repositories.tracking.findLastTrackedCall(),
  );
}

export function useOpenBatterySettings(): Action {
  return useAction(({ permissions }) => permissions.openBatterySettings(), {
    failureMessage: 'Couldn’t open them. In your phone’s settings, search for “battery”.',
    hasHaptic: false,
  });
}

export function useCanImportCalls(): boolean {
  return usePermissions().callLog === 'granted';
}

async function importCallsWithToast(runtime: Runtime, dayCount: ImportDayCount): Promise<void> {
  const { importedCount } = await importEarlierCalls(runtime, dayCount);
  showToast({
    message:
      importedCount === 0
        ? `No new calls in the last ${dayCount} days`
        : `${formatCount(importedCount, 'call')} imported`,
  });
}

export function useImportEarlierCalls(): Action<ImportDayCount> {
  return useAction(importCallsWithToast, {
    failureMessage: 'Couldn’t import earlier calls. Try again from Settings.',
  });
}
