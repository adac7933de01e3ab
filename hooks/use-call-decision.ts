import { MOTION_DURATION_MS } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { openConfirmSheet } from '@/hooks/use-confirm-sheet';
import { showToast } from '@/hooks/use-toast';
import type { Call, Decision } from '@/lib/calls/call';
import { needsDurationCheck } from '@/lib/calls/call-transitions';
import { decideCall } from '@/lib/calls/decide-call';
import { undoStatusChange } from '@/lib/calls/undo-status-change';
import type { Runtime } from '@/lib/runtime';

const DECISION_MESSAGES: Record<Decision, string> = {
  billable: 'Marked billable',
  not_billable: 'Marked not billable',
};

/** Carries its call, because a recycled row can show another call by the time of the write. */
interface RowDecision {
  shownCall: Call;
  decision: Decision;
}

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
  async function saveDecision(
    runtime: Runtime,
    { shownCall, decision }: RowDecision,
  ): Promise<boolean> {
    // The write removes the row, so it waits until the row has slid out.
    await runtime.clock.waitForDuration(MOTION_DURATION_MS);
    return decideCall(runtime, shownCall, decision).catch((error: unknown) => {
      cancelExit();
      throw error;
    });
  }

  const saveAction = useAction(saveDecision);
  const undoAction = useAction(undoStatusChange);

  function offerUndo(decision: Decision): void {
    const statusChange = { previousCalls: [call], appliedStatus: decision };
    showToast({
      message: DECISION_MESSAGES[decision],
      action: { label: 'Undo', onPress: () => undoAction.runAction(statusChange) },
    });
  }

  return function decideRow(decision) {
    if (needsDurationCheck(call, decision)) {
      cancelExit();
      openConfirmSheet(call.id);
      return;
    }
    startExit(decision);
    saveAction.runAction({ shownCall: call, decision }, (isSaved) =>
      isSaved ? offerUndo(decision) : cancelExit(),
    );
  };
}
