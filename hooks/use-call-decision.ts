import { MOTION_DURATION_MS } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { openConfirmSheet } from '@/hooks/use-confirm-sheet';
import { showToast } from '@/hooks/use-toast';
import { applyRowDecision, needsConfirmation, undoRowDecision } from '@/lib/call-list/row-decision';
import type { RowDecision } from '@/lib/call-list/row-decision';
import type { Call, Decision } from '@/lib/calls/call';
import type { Runtime } from '@/lib/runtime';

const DECISION_MESSAGES: Record<Decision, string> = {
  billable: 'Marked billable',
  not_billable: 'Marked not billable',
};

export interface RowExit {
  startExit(decision: Decision): void;
  /** Brings the row back when its call stays undecided. */
  cancelExit(): void;
}

/** Returns the function that decides `call` from its row and offers Undo. */
export function useCallDecision(
  call: Call,
  { startExit, cancelExit }: RowExit,
): (decision: Decision) => void {
  async function saveDecision(runtime: Runtime, rowDecision: RowDecision): Promise<boolean> {
    // The write removes the row, so it waits until the row has slid out.
    await runtime.clock.waitForDuration(MOTION_DURATION_MS);
    return applyRowDecision(runtime, rowDecision).catch((error: unknown) => {
      cancelExit();
      throw error;
    });
  }

  const saveAction = useAction(saveDecision);
  const undoAction = useAction(undoRowDecision);

  function offerUndo(rowDecision: RowDecision): void {
    showToast({
      message: DECISION_MESSAGES[rowDecision.decision],
      action: { label: 'Undo', onPress: () => undoAction.runAction(rowDecision) },
    });
  }

  return function decideCall(decision) {
    const rowDecision = { call, decision };
    if (needsConfirmation(rowDecision)) {
      cancelExit();
      openConfirmSheet(call.id);
      return;
    }
    startExit(decision);
    saveAction.runAction(rowDecision, (isSaved) =>
      isSaved ? offerUndo(rowDecision) : cancelExit(),
    );
  };
}
