import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAction } from '@/hooks/use-action';
import { confirmAction, requestConfirmation } from '@/hooks/use-confirmation';
import type { ConfirmationAnswer } from '@/hooks/use-confirmation';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useDeleteTag } from '@/hooks/use-tags';
import { showToast } from '@/hooks/use-toast';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { getClientRate } from '@/lib/billing/billing';
import { formatCount } from '@/lib/format/count';
import type { Formatter } from '@/lib/format/formatter';
import type { Runtime } from '@/lib/runtime';
import { createTag } from '@/lib/tags/create-tag';
import type { Tag, TagUsage } from '@/lib/tags/tag';
import { findTagFormErrors, parseTagForm } from '@/lib/tags/tag-form';
import type { TagFormErrors, TagFormValues } from '@/lib/tags/tag-form';
import { formatDeletionWarning, TAG_KIND_LABELS } from '@/lib/tags/tag-labels';
import { countCallsToBackfill, updateTag } from '@/lib/tags/update-tag';

export interface TagFormOptions {
  initialValues: TagFormValues;
  /** Undefined for a new tag. */
  editedUsage?: TagUsage;
  usages: TagUsage[];
}

interface TagFormState {
  values: TagFormValues;
  /** Empty until the user tries to save. */
  errors: TagFormErrors;
  isSaving: boolean;
  changeValues(changes: Partial<TagFormValues>): void;
  submitForm(): void;
  confirmDeletion(usage: TagUsage): void;
}

/** Declines, without asking, unless a first rate can apply to completed calls. */
async function offerRateBackfill(
  runtime: Runtime,
  changedTag: Tag,
  formatter: Formatter,
): Promise<ConfirmationAnswer> {
  const hourlyRate = getClientRate(changedTag);
  if (!hourlyRate) return 'declined';
  const callCount = await countCallsToBackfill(runtime, changedTag.id);
  if (callCount === 0) return 'declined';

  return requestConfirmation({
    title: `Apply ${formatter.formatRate(hourlyRate)} to ${formatCount(callCount, 'completed call')}?`,
    message:
      'Calls completed before this client had a rate have no amount. Their billed time stays the same.',
    confirmLabel: 'Apply rate',
    cancelLabel: 'Don’t apply',
  });
}

export function useTagForm({ initialValues, editedUsage, usages }: TagFormOptions): TagFormState {
  const { decimalSeparator } = useLocale();
  const formatter = useFormatter();
  const [values, setValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const { closeScreen } = useUnsavedChangesGuard(!shallow(values, initialValues));
  const deleteTag = useDeleteTag();
  const saveTag = useAction(async (runtime) => {
    const changes = parseTagForm(values, decimalSeparator);
    if (!editedUsage) return createTag(runtime, changes);

    const { tag } = editedUsage;
    const answer = await offerRateBackfill(runtime, { ...tag, ...changes }, formatter);
    // The offer is made once, so nothing is saved until the user answers it.
    if (answer === 'dismissed') return null;
    return updateTag(runtime, {
      tagId: tag.id,
      changes,
      shouldBackfillRate: answer === 'confirmed',
    });
  });

  const otherUsages = usages.filter((usage) => usage !== editedUsage);
  const errors = findTagFormErrors(values, otherUsages, decimalSeparator);

  function submitForm(): void {
    const hasErrors = Object.values(errors).some(Boolean);
    setShowsErrors(hasErrors);
    if (hasErrors) {
      // The field can be scrolled out of view or under the keyboard.
      showToast({ message: `Check the ${errors.name ? 'name' : 'hourly rate'}`, isError: true });
      return;
    }

    saveTag.runAction(undefined, (tag) => {
      if (!tag) return;
      showToast({ message: `${TAG_KIND_LABELS[tag.kind]} ${editedUsage ? 'saved' : 'added'}` });
      closeScreen();
    });
  }

  function confirmDeletion(usage: TagUsage): void {
    const { id, name, kind } = usage.tag;
    const confirmation = {
      title: `Delete “${name}”?`,
      message: formatDeletionWarning(usage),
      confirmLabel: 'Delete',
      isDestructive: true,
    };
    confirmAction(confirmation, () =>
      deleteTag.runAction(id, () => {
        showToast({ message: `${TAG_KIND_LABELS[kind]} deleted` });
        closeScreen();
      }),
    );
  }

  return {
    values,
    errors: showsErrors ? errors : {},
    isSaving: saveTag.isPending,
    changeValues: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    submitForm,
    confirmDeletion,
  };
}
