import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TagList } from '@/components/tags/tag-list';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SearchField } from '@/components/ui/text-field';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useTagUsages } from '@/hooks/use-tags';
import { TAG_KINDS } from '@/lib/tags/tag';
import type { TagKind } from '@/lib/tags/tag';
import { TAG_KIND_LABELS } from '@/lib/tags/tag-labels';

const KIND_SEGMENTS = TAG_KINDS.map((value) => ({ value, label: `${TAG_KIND_LABELS[value]}s` }));

export function TagsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const usagesQuery = useTagUsages({ isEnabled: isFocused });
  const [kind, setKind] = useState<TagKind>('client');
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const listedKind = isSearching ? null : kind;

  useBackHandler(isFocused && isSearching, () => setSearchText(''));

  function selectKind(selectedKind: TagKind): void {
    setKind(selectedKind);
    setSearchText('');
  }

  function openNewTagForm(): void {
    navigation.navigate('TagForm', { kind });
  }

  const header = (
    <>
      <TabHeader
        title="Tags"
        actions={
          <IconButton icon="add" label={`New ${kind}`} variant="primary" onPress={openNewTagForm} />
        }
      />
      <View className="gap-2.5 pb-2.5">
        <SegmentedControl
          label="Kind of tag"
          role="tab"
          segments={KIND_SEGMENTS}
          value={listedKind}
          onChange={selectKind}
        />
        <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
      </View>
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryView query={usagesQuery}>
        {(usages) => (
          <TagList
            usages={usages}
            kind={listedKind}
            searchText={searchText}
            onAdd={openNewTagForm}
          />
        )}
      </QueryView>
    </Screen>
  );
}
