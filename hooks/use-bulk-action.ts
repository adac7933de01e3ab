import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/hooks/use-toast';
import { applyBulkAction } from '@/lib/calls/bulk-action';
import type { BulkAction, BulkRequest, BulkResult } from '@/lib/calls/bulk-action';
import { formatBulkResult } from '@/lib/calls/bulk-message';
import { undoStatusChange } from '@/lib/calls/undo-status-change';

export interface BulkActionRunner {
  /** Reports the result, with what was skipped and why, in a toast. */
  runBulkAction(request: BulkRequest, onSuccess?: () => void): void;
  isPending: boolean;
  /** Between 0 and 1 while a large request runs, else null. */
  progress: number | null;
}

function showResult(action: BulkAction, result: BulkResult, onUndo?: () => void): void {
  const hasChanges = result.previousCalls.length > 0;
  showToast({
    message: formatBulkResult(action, result),
    isError: Object.keys(result.skipCounts).length > 0,
    action: hasChanges && onUndo ? { label: 'Undo', onPress: onUndo } : undefined,
  });
}

export function useBulkAction(): BulkActionRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const { runAction, isPending } = useAction((runtime, request: BulkRequest) =>
    applyBulkAction(runtime, request, setProgress).finally(() => setProgress(null)),
  );
  const undoAction = useAction(undoStatusChange);

  function reopenCalls(callIds: string[]): void {
    const action: BulkAction = { type: 'reopen' };
    runAction({ callIds, action }, (result) => showResult(action, result));
  }

  function createUndo(action: BulkAction, { previousCalls }: BulkResult): (() => void) | undefined {
    if (action.type === 'complete') return () => reopenCalls(previousCalls.map((call) => call.id));
    if (action.type !== 'set_status') return undefined;
    return () => undoAction.runAction({ previousCalls, appliedStatus: action.status });
  }

  function runBulkAction(request: BulkRequest, onSuccess?: () => void): void {
    runAction(request, (result) => {
      showResult(request.action, result, createUndo(request.action, result));
      onSuccess?.();
    });
  }

  return { runBulkAction, isPending, progress };
}
