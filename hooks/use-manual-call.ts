import type { UseQueryResult } from '@tanstack/react-query';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { confirmAction } from '@/hooks/use-confirmation';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import {
  findCallerDetails,
  listEntryOverlaps,
  saveManualCall,
} from '@/lib/call-editing/manual-call';
import type { CallerDetails, ManualSubmission } from '@/lib/call-editing/manual-call';
import { formatOverlapMessage } from '@/lib/call-editing/overlap-message';
import type { Call } from '@/lib/calls/call';

export function useCallerDetails(phoneNumberE164: string | null): UseQueryResult<CallerDetails> {
  return useRuntimeQuery(['callerDetails', phoneNumberE164], (runtime) =>
    findCallerDetails(runtime, phoneNumberE164),
  );
}

function confirmOverlap(message: string, onConfirm: () => void): void {
  confirmAction(
    {
      title: 'Add an overlapping call?',
      message,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change time',
    },
    onConfirm,
  );
}

/** Asks first if the call overlaps a stored call. */
export function useSaveManualCall(): Action<ManualSubmission, Call> {
  const { today } = useLocale();
  const formatter = useFormatter();
  const listOverlaps = useAction(listEntryOverlaps, { hasHaptic: false });
  const saveCall = useAction(saveManualCall);

  return {
    isPending: listOverlaps.isPending || saveCall.isPending,
    runAction: (submission, onSuccess) =>
      listOverlaps.runAction(submission.entry, (overlappingCalls) => {
        const message = formatOverlapMessage(overlappingCalls, today, formatter);
        if (message === null) saveCall.runAction(submission, onSuccess);
        else confirmOverlap(message, () => saveCall.runAction(submission, onSuccess));
      }),
  };
}
