import { useState } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { useSettings } from '@/hooks/use-settings';
import { showToast } from '@/hooks/use-toast';
import { previewBilling } from '@/lib/billing/billing';
import type { Billing } from '@/lib/billing/billing';
import { applyCallDraft, selectChangedFields, toggleDraftTag } from '@/lib/call-editing/call-draft';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { createDraftSchema } from '@/lib/call-editing/call-schemas';
import type { DraftErrors } from '@/lib/call-editing/call-schemas';
import { findNumberClients, getRememberOffer } from '@/lib/call-editing/number-clients';
import type { RememberOffer } from '@/lib/call-editing/number-clients';
import type { DraftSubmission } from '@/lib/call-editing/save-call-draft';
import type { Call } from '@/lib/calls/call';
import type { Tag } from '@/lib/tags/tag';
import { findFieldErrors } from '@/lib/validation';

/** The state that the Confirm sheet, Call detail and Manual entry have in common. */
export interface CallForm {
  draft: CallDraft;
  /** The call with `draft` applied. */
  call: Call;
  billing: Billing;
  errors: DraftErrors;
  hasChanges: boolean;
  rememberOffer: RememberOffer | null;
  updateDraft(fields: CallDraft): void;
  toggleTag(tag: Tag): void;
  answerRememberOffer(isAccepted: boolean): void;
  /** Returns the changed fields, plus the `impliedFields` of the button that saves them. */
  createSubmission(impliedFields?: CallDraft): DraftSubmission;
}

/** An invalid field can be scrolled out of view when the user presses Save. */
export function showInvalidFormToast(): void {
  showToast({ message: 'Not saved — check the marked fields', isError: true });
}

/** Holds a draft over `baseCall`, which may change while the form is open. */
export function useCallForm(baseCall: Call): CallForm {
  const { clock } = useRuntime();
  const { roundingMinutes } = useSettings();
  const [draft, setDraft] = useState<CallDraft>({});
  const [draftUpdatedAt, setDraftUpdatedAt] = useState(0);
  const [rememberAnswer, setRememberAnswer] = useState<boolean | null>(null);

  const changes = selectChangedFields(baseCall, draft);
  const call = applyCallDraft(baseCall, changes, roundingMinutes);
  const numberClients = useRuntimeQuery(['numberClients', call.phoneNumberE164], (runtime) =>
    findNumberClients(runtime, call.phoneNumberE164),
  );
  const rememberOffer = getRememberOffer(numberClients.data, changes.client, rememberAnswer);

  function updateDraft(fields: CallDraft): void {
    // An undone edit leaves the draft, or it would apply again once the stored call changes.
    setDraft((previousDraft) => ({
      ...Object.fromEntries(Object.entries(previousDraft).filter(([name]) => !(name in fields))),
      ...selectChangedFields(baseCall, fields),
    }));
    setDraftUpdatedAt(clock.getTimeMs());
  }

  function toggleTag(tag: Tag): void {
    if (tag.kind === 'client') setRememberAnswer(null);
    updateDraft(toggleDraftTag(call.tags, tag));
  }

  return {
    draft,
    call,
    billing: previewBilling(call, roundingMinutes),
    errors: findFieldErrors(createDraftSchema(draftUpdatedAt), changes),
    hasChanges: Object.keys(changes).length > 0,
    rememberOffer,
    updateDraft,
    toggleTag,
    answerRememberOffer: setRememberAnswer,
    createSubmission: (impliedFields) => ({
      draft: { ...changes, ...impliedFields },
      shouldRememberClient: rememberOffer?.isAccepted,
    }),
  };
}
