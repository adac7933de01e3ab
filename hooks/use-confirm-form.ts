import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSaveCallDraft } from '@/hooks/use-call';
import { showInvalidFormToast, useCallForm } from '@/hooks/use-call-form';
import type { CallForm } from '@/hooks/use-call-form';
import { closeConfirmSheet, useConfirmSheet } from '@/hooks/use-confirm-sheet';
import { showToast } from '@/hooks/use-toast';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import type { Call, Decision } from '@/lib/calls/call';
import { STATUS_LABELS } from '@/lib/calls/call-labels';
import { markDurationExact, needsDurationCheck } from '@/lib/calls/call-transitions';
import { hasFieldErrors } from '@/lib/validation';

export interface ConfirmForm extends CallForm {
  decision: Decision;
  /** Omits the note "duration uncertain", which the sheet shows as a banner. */
  initialNote: string;
  /** Whether saving also confirms an uncertain duration. */
  isConfirmingDuration: boolean;
  isSaving: boolean;
  saveDecision(): void;
}

export function useConfirmForm(storedCall: Call): ConfirmForm {
  const navigation = useAppNavigation();
  const form = useCallForm(storedCall);
  const saveDraft = useSaveCallDraft(storedCall.id);
  const decision = form.call.status === 'not_billable' ? 'not_billable' : 'billable';
  const isConfirmingDuration = needsDurationCheck(form.call, decision);

  function handleSaved(): void {
    // If the user closed the sheet during the write, it now shows the next call.
    if (useConfirmSheet.getState().callIds[0] === storedCall.id) closeConfirmSheet();
    showToast({ message: `Saved as ${STATUS_LABELS[decision].toLowerCase()}` });
    // A screen above the tabs, such as Review or a form, holds work in progress and stays open.
    if (navigation.getState().routes.length === 1) navigation.navigate('Tabs', { screen: 'Calls' });
  }

  function saveDecision(): void {
    if (hasFieldErrors(form.errors)) return showInvalidFormToast();
    const impliedFields: CallDraft = isConfirmingDuration
      ? { status: decision, durationAccuracy: 'exact' }
      : { status: decision };
    saveDraft.runAction(form.createSubmission(impliedFields), handleSaved);
  }

  return {
    ...form,
    decision,
    initialNote: markDurationExact(storedCall).note,
    isConfirmingDuration,
    isSaving: saveDraft.isPending,
    saveDecision,
  };
}
