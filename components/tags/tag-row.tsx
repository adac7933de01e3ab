import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { TagTile } from '@/components/tags/tag-tile';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ROW_PRESS_DELAY_MS } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-locale';
import { getClientRate } from '@/lib/billing/billing';
import type { TagUsage } from '@/lib/tags/tag';
import { formatTagUsage, TAG_KIND_LABELS } from '@/lib/tags/tag-labels';

interface TagRowProps {
  usage: TagUsage;
  showsKind: boolean;
  /** False for a user who has set no rate at all. */
  showsMissingRate: boolean;
}

export function TagRow({ usage, showsKind, showsMissingRate }: TagRowProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { tag } = usage;
  const isClient = tag.kind === 'client';
  const hourlyRate = getClientRate(tag);
  const usageText = formatTagUsage(usage);

  return (
    <Pressable
      role="button"
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      onPress={() => navigation.navigate(isClient ? 'Client' : 'TagForm', { tagId: tag.id })}
      className="mb-2.5 active:opacity-70"
    >
      <Card className="flex-row items-center gap-3 py-3 pl-3.5 pr-3">
        <TagTile tag={tag} />
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <View className="max-w-full grow gap-0.5">
            <Text variant="rowTitle" numberOfLines={2}>
              {tag.name}
            </Text>
            <Text variant="caption" color="muted">
              {showsKind ? `${TAG_KIND_LABELS[tag.kind]} · ${usageText}` : usageText}
            </Text>
          </View>
          {hourlyRate && (
            <Text color="primary-text" isNumeric className="font-inter-bold">
              {formatter.formatRate(hourlyRate)}
            </Text>
          )}
          {isClient && !hourlyRate && showsMissingRate && (
            <Text variant="caption" color="muted">
              No rate
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color="muted" />
      </Card>
    </Pressable>
  );
}
