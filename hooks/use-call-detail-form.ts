import { useSaveCallDraft } from '@/hooks/use-call';
import { showInvalidFormToast, useCallForm } from '@/hooks/use-call-form';
import type { CallForm } from '@/hooks/use-call-form';
import { confirmAction } from '@/hooks/use-confirmation';
import { useFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { showToast } from '@/hooks/use-toast';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { calculateBilling } from '@/lib/billing/billing';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { isDurationPlausible } from '@/lib/call-editing/call-times';
import type { Call } from '@/lib/calls/call';
import { reopenCall } from '@/lib/calls/call-transitions';
import { formatBilling } from '@/lib/format/billing';
import { formatTotalTime } from '@/lib/format/duration';
import { hasFieldErrors } from '@/lib/validation';

export interface CallDetailForm extends CallForm {
  isSaving: boolean;
  saveChanges(): void;
  /** Saves any changes too. */
  markCompleted(): void;
  /** Takes effect at once, and leaves unsaved changes in the form. */
  requestReopen(): void;
  closeScreen(): void;
}

export function useCallDetailForm(storedCall: Call): CallDetailForm {
  const formatter = useFormatter();
  const { roundingMinutes } = useSettings();
  const form = useCallForm(storedCall);
  const saveDraft = useSaveCallDraft(storedCall.id);
  const { closeScreen } = useUnsavedChangesGuard(form.hasChanges);

  function submitForm(successMessage: string, impliedFields?: CallDraft): void {
    function saveAndClose(): void {
      saveDraft.runAction(form.createSubmission(impliedFields), () => {
        showToast({ message: successMessage });
        closeScreen();
      });
    }

    const { durationSec } = form.call;
    if (hasFieldErrors(form.errors)) return showInvalidFormToast();
    if (durationSec === storedCall.durationSec || isDurationPlausible(durationSec)) {
      return saveAndClose();
    }
    confirmAction(
      {
        title: `Did this call last ${formatTotalTime(durationSec)}?`,
        message: 'That’s unusually long. Check the start and end before you save.',
        confirmLabel: 'Save anyway',
        cancelLabel: 'Check times',
      },
      saveAndClose,
    );
  }

  function describeBilling(call: Call): string | null {
    const billing = calculateBilling(call, roundingMinutes);
    return billing && formatBilling(billing, formatter);
  }

  function saveReopenedCall(): void {
    saveDraft.runAction({ draft: { completed: false } }, () =>
      showToast({ message: 'Call reopened' }),
    );
  }

  function requestReopen(): void {
    const completedBilling = describeBilling(storedCall);
    const reopenedBilling = describeBilling(reopenCall(storedCall));
    if (completedBilling === reopenedBilling) return saveReopenedCall();
    confirmAction(
      {
        title: 'Reopen at today’s terms?',
        message: `The rate or increment has changed.\n\nAs completed: ${completedBilling}\nOnce reopened: ${reopenedBilling}`,
        confirmLabel: 'Reopen call',
      },
      saveReopenedCall,
    );
  }

  return {
    ...form,
    isSaving: saveDraft.isPending,
    saveChanges: () => submitForm('Call saved'),
    markCompleted: () => submitForm('Call completed', { completed: true }),
    requestReopen,
    closeScreen,
  };
}
