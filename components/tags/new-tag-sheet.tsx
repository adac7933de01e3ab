import { useState } from 'react';
import type { ReactNode } from 'react';
import { RateField } from '@/components/tags/rate-field';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import { useCreateTag } from '@/hooks/use-tags';
import type { Tag, TagKind, TagUsage } from '@/lib/tags/tag';
import {
  createNewTagValues,
  findLastUsedRate,
  findTagFormErrors,
  parseTagForm,
} from '@/lib/tags/tag-form';
import type { TagFormValues } from '@/lib/tags/tag-form';
import { TAG_KIND_LABELS } from '@/lib/tags/tag-labels';
import { findTagWithName } from '@/lib/tags/tag-selection';

export type TagKindList = readonly [TagKind, ...TagKind[]];

interface NewTagSheetProps {
  kinds: TagKindList;
  usages: TagUsage[];
  /** Receives the new tag, or the existing tag of one of `kinds` that has the typed name. */
  onSelect(tag: Tag): void;
  onClose(): void;
}

export function NewTagSheet({ kinds, usages, onSelect, onClose }: NewTagSheetProps): ReactNode {
  const createTag = useCreateTag();
  const locale = useLocale();
  const [values, setValues] = useState(() => createNewTagValues(kinds[0], usages.length, locale));
  const [showsErrors, setShowsErrors] = useState(false);
  const { name, kind, typedRate } = values;
  const errors = findTagFormErrors(values, usages, locale.decimalSeparator);

  function changeValues(changes: Partial<TagFormValues>): void {
    setValues((previous) => ({ ...previous, ...changes }));
  }

  function submitForm(): void {
    const existingTag = findTagWithName(usages, name);
    // Selecting the existing tag would discard a typed rate.
    if (existingTag && kinds.includes(existingTag.kind) && typedRate === '') {
      return onSelect(existingTag);
    }
    const hasErrors = Object.values(errors).some(Boolean);
    setShowsErrors(hasErrors);
    if (!hasErrors) createTag.runAction(parseTagForm(values, locale.decimalSeparator), onSelect);
  }

  return (
    <Sheet
      title={`New ${kind}`}
      hasUnsavedChanges={name.trim() !== '' || typedRate !== ''}
      onClose={onClose}
      footer={<Button label={`Add ${kind}`} isBusy={createTag.isPending} onPress={submitForm} />}
    >
      {kinds.length > 1 && (
        <SegmentedControl
          label="Kind"
          segments={kinds.map((value) => ({ value, label: TAG_KIND_LABELS[value] }))}
          value={kind}
          onChange={(selectedKind) => changeValues({ kind: selectedKind })}
        />
      )}
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={name}
        error={showsErrors ? errors.name : undefined}
        onChangeText={(text) => changeValues({ name: text })}
        onSubmitEditing={submitForm}
      />
      {kind === 'client' && (
        <RateField
          values={values}
          error={showsErrors ? errors.typedRate : undefined}
          suggestedRate={findLastUsedRate(usages)}
          onChange={changeValues}
        />
      )}
    </Sheet>
  );
}
