import type { UseQueryResult } from '@tanstack/react-query';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import {
  findCallerDetails,
  formatOverlapMessage,
  listEntryOverlaps,
  saveManualCall,
} from '@/lib/call-editing/manual-call';
import type { CallerDetails, ManualSubmission } from '@/lib/call-editing/manual-call';
import type { Call } from '@/lib/calls/call';

export function useCallerDetails(phoneNumberE164: string | null): UseQueryResult<CallerDetails> {
  return useRuntimeQuery(['callerDetails', phoneNumberE164], (runtime) =>
    findCallerDetails(runtime, phoneNumberE164),
  );
}

function confirmOverlap(message: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Add an overlapping call?',
    message,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Change time',
  });
}

/** Asks first if the call overlaps a stored call. The result is null if the user declines. */
export function useSaveManualCall(): Action<ManualSubmission, Call | null> {
  const { today } = useLocale();
  const formatter = useFormatter();

  return useAction(async (runtime, submission) => {
    const overlappingCalls = await listEntryOverlaps(runtime, submission.entry);
    const message = formatOverlapMessage(overlappingCalls, today, formatter);
    if (message !== null && !(await confirmOverlap(message))) return null;
    return saveManualCall(runtime, submission);
  });
}
