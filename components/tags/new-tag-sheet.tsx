import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useCreateTag } from '@/hooks/use-tags';
import type { Tag, TagKind, TagUsage } from '@/lib/tags/tag';
import { formatDuplicateNameMessage, TAG_KIND_LABELS } from '@/lib/tags/tag-labels';
import { tagNameSchema } from '@/lib/tags/tag-name';
import { findTagWithName } from '@/lib/tags/tag-selection';
import { findInputError } from '@/lib/validation';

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
  const [name, setName] = useState('');
  const [kind, setKind] = useState(kinds[0]);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const existingTag = findTagWithName(usages, name);
  const error =
    existingTag && !kinds.includes(existingTag.kind)
      ? formatDuplicateNameMessage(existingTag)
      : findInputError(tagNameSchema, name);

  function submitName(): void {
    setHasSubmitted(true);
    if (error !== undefined) return;
    if (existingTag) onSelect(existingTag);
    else createTag.runAction({ name, kind }, onSelect);
  }

  return (
    <Sheet
      title={`New ${kind}`}
      hasUnsavedChanges={name.trim() !== ''}
      onClose={onClose}
      footer={<Button label={`Add ${kind}`} isBusy={createTag.isPending} onPress={submitName} />}
    >
      {kinds.length > 1 && (
        <SegmentedControl
          label="Kind"
          segments={kinds.map((value) => ({ value, label: TAG_KIND_LABELS[value] }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        value={name}
        error={hasSubmitted ? error : undefined}
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
