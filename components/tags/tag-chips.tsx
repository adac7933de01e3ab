import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { getTagColorToken } from '@/constants/theme';
import type { Tag } from '@/lib/tags/tag';
import { includesTag } from '@/lib/tags/tag-selection';

export interface TagSelectionProps {
  selectedTags: Tag[];
  onToggle(tag: Tag): void;
}

export function TagChips({
  tags,
  selectedTags,
  onToggle,
}: TagSelectionProps & { tags: Tag[] }): ReactNode {
  return tags.map((tag) => (
    <Chip
      key={tag.id}
      label={tag.name}
      color={getTagColorToken(tag.colour)}
      isSelected={includesTag(selectedTags, tag)}
      onPress={() => onToggle(tag)}
    />
  ));
}
