import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/hooks/use-toast';
import type { Toast } from '@/hooks/use-toast';
import { applyBulkAction } from '@/lib/calls/bulk-action';
import type { BulkAction, BulkRequest, BulkResult } from '@/lib/calls/bulk-action';
import { formatBulkResult } from '@/lib/calls/bulk-message';

export interface BulkActionRunner {
  /** Reports the result, with what was skipped and why, in a toast. */
  runBulkAction(request: BulkRequest, onSuccess?: () => void): void;
  isPending: boolean;
  /** Between 0 and 1 while a large request runs, else null. */
  progress: number | null;
}

function showResult(action: BulkAction, result: BulkResult, undo?: Toast['action']): void {
  const hasChanges = result.changedCallIds.length > 0;
  showToast({
    message: formatBulkResult(action, result),
    isError: Object.keys(result.skipCounts).length > 0,
    action: hasChanges ? undo : undefined,
  });
}

export function useBulkAction(): BulkActionRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const { runAction, isPending } = useAction((runtime, request: BulkRequest) =>
    applyBulkAction(runtime, request, setProgress).finally(() => setProgress(null)),
  );

  function reopenCalls(callIds: string[]): void {
    const action: BulkAction = { type: 'reopen' };
    runAction({ callIds, action }, (result) => showResult(action, result));
  }

  function runBulkAction(request: BulkRequest, onSuccess?: () => void): void {
    runAction(request, (result) => {
      const undo = { label: 'Undo', onPress: () => reopenCalls(result.changedCallIds) };
      showResult(request.action, result, request.action.type === 'complete' ? undo : undefined);
      onSuccess?.();
    });
  }

  return { runBulkAction, isPending, progress };
}
