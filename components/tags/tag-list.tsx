import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { TagRow } from '@/components/tags/tag-row';
import { TAG_KIND_ICONS } from '@/components/tags/tag-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { GUTTER } from '@/constants/theme';
import { TAG_KINDS } from '@/lib/tags/tag';
import type { TagKind, TagUsage } from '@/lib/tags/tag';
import { filterTagUsages, includesRate } from '@/lib/tags/tag-selection';

const EMPTY_MESSAGES: Record<TagKind, string> = {
  client: 'Add a client and their numbers, and their calls arrive already tagged.',
  project: 'Group calls by matter or job, such as “Lease renewal”.',
  service: 'Say what kind of work a call was, such as “Advice”.',
};

export function NoMatchingTags(): ReactNode {
  return (
    <EmptyState icon="search-off" title="No tags match" message="Try another part of the name." />
  );
}

interface TagListProps {
  usages: TagUsage[];
  /** Null lists every kind, for a search. */
  kind: TagKind | null;
  searchText: string;
  onAdd(): void;
}

export function TagList({ usages, kind, searchText, onAdd }: TagListProps): ReactNode {
  const matchingUsages = filterTagUsages(usages, kind ? [kind] : TAG_KINDS, searchText);
  const hasRates = includesRate(usages);

  if (matchingUsages.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        {kind ? (
          <EmptyState
            icon={TAG_KIND_ICONS[kind]}
            title={`No ${kind}s yet`}
            message={EMPTY_MESSAGES[kind]}
            action={{ label: `Add a ${kind}`, onPress: onAdd }}
          />
        ) : (
          <NoMatchingTags />
        )}
      </ScrollView>
    );
  }
  return (
    <FlashList
      key={kind}
      data={matchingUsages}
      keyExtractor={({ tag }) => tag.id}
      renderItem={({ item }) => (
        <TagRow usage={item} showsKind={kind === null} showsMissingRate={hasRates} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    />
  );
}
