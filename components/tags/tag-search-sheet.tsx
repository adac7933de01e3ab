import { useState } from 'react';
import type { ReactNode } from 'react';
import { TagChips } from '@/components/tags/tag-chips';
import type { TagSelectionProps } from '@/components/tags/tag-chips';
import { NoMatchingTags } from '@/components/tags/tag-list';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { SearchField } from '@/components/ui/text-field';
import { TAG_KINDS } from '@/lib/tags/tag';
import type { TagUsage } from '@/lib/tags/tag';
import { TAG_KIND_LABELS } from '@/lib/tags/tag-labels';
import { filterTagUsages } from '@/lib/tags/tag-selection';

interface TagSearchSheetProps extends TagSelectionProps {
  title: string;
  usages: TagUsage[];
  onClose(): void;
}

export function TagSearchSheet({
  title,
  usages,
  onClose,
  ...selection
}: TagSearchSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const groups = TAG_KINDS.map((kind) => ({
    kind,
    tags: filterTagUsages(usages, [kind], searchText).map(({ tag }) => tag),
  })).filter(({ tags }) => tags.length > 0);

  return (
    <Sheet
      title={title}
      isFullHeight
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
      {groups.length === 0 && <NoMatchingTags />}
      {groups.map(({ kind, tags }) => (
        <Field key={kind} label={`${TAG_KIND_LABELS[kind]}s`}>
          <ChipGroup>
            <TagChips tags={tags} {...selection} />
          </ChipGroup>
        </Field>
      ))}
    </Sheet>
  );
}
