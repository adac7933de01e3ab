import { useState } from 'react';
import type { ReactNode } from 'react';
import { NewTagSheet } from '@/components/tags/new-tag-sheet';
import type { TagKindList } from '@/components/tags/new-tag-sheet';
import { TagChips } from '@/components/tags/tag-chips';
import type { TagSelectionProps } from '@/components/tags/tag-chips';
import { TagSearchSheet } from '@/components/tags/tag-search-sheet';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Overlay } from '@/components/ui/overlay';
import { InlineQueryFallback } from '@/components/ui/query-view';
import { useTagUsages } from '@/hooks/use-tags';
import type { Tag, TagUsage } from '@/lib/tags/tag';
import { filterTagUsages, includesTag, selectSuggestedTags } from '@/lib/tags/tag-selection';

const SUGGESTED_TAG_COUNT = 3;

interface TagPickerProps extends TagSelectionProps {
  /** What is picked, for titles and TalkBack: "client", "project or service", "tag". */
  noun: string;
  kinds: TagKindList;
  canCreate?: boolean;
}

/** Clients come before other kinds, since an export is usually for one client's invoice. */
function listChipTags(usages: TagUsage[], selectedTags: Tag[]): Tag[] {
  // A single remaining tag needs no more room than the More chip.
  if (usages.length <= SUGGESTED_TAG_COUNT + 1) return selectSuggestedTags(usages, [], Infinity);

  const clientUsages = filterTagUsages(usages, ['client']);
  const otherUsages = filterTagUsages(usages, ['project', 'service']);
  return [
    ...selectSuggestedTags(clientUsages, selectedTags, SUGGESTED_TAG_COUNT),
    ...selectSuggestedTags(otherUsages, selectedTags, SUGGESTED_TAG_COUNT - clientUsages.length),
  ];
}

/** Chips for the selected and most used tags, with a search for the rest. */
export function TagPicker({
  noun,
  kinds,
  canCreate = true,
  selectedTags,
  onToggle,
}: TagPickerProps): ReactNode {
  const usagesQuery = useTagUsages();
  const [openSheet, setOpenSheet] = useState<'search' | 'new' | null>(null);
  if (!usagesQuery.data) return <InlineQueryFallback query={usagesQuery} />;

  const usages = filterTagUsages(usagesQuery.data, kinds);
  const suggestedTags = listChipTags(usages, selectedTags);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectNewTag(tag: Tag): void {
    if (!includesTag(selectedTags, tag)) onToggle(tag);
    closeSheet();
  }

  function toggleSearchResult(tag: Tag): void {
    onToggle(tag);
    // A call has one client, so there is nothing more to choose.
    if (kinds.every((kind) => kind === 'client')) closeSheet();
  }

  return (
    <ChipGroup>
      <TagChips tags={suggestedTags} selectedTags={selectedTags} onToggle={onToggle} />
      {usages.length > suggestedTags.length && (
        <Chip
          label="More"
          accessibilityLabel={`More: choose a ${noun}`}
          onPress={() => setOpenSheet('search')}
        />
      )}
      {canCreate && (
        <Chip
          label="New"
          icon="add"
          accessibilityLabel={`New ${noun}`}
          onPress={() => setOpenSheet('new')}
        />
      )}
      {openSheet === 'search' && (
        <Overlay>
          <TagSearchSheet
            title={`Choose a ${noun}`}
            usages={usages}
            selectedTags={selectedTags}
            onToggle={toggleSearchResult}
            onClose={closeSheet}
          />
        </Overlay>
      )}
      {openSheet === 'new' && (
        <Overlay>
          <NewTagSheet
            kinds={kinds}
            usages={usagesQuery.data}
            onSelect={selectNewTag}
            onClose={closeSheet}
          />
        </Overlay>
      )}
    </ChipGroup>
  );
}
