import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export function ListHeading({ title, summary }: { title: string; summary: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-0.5 pb-2.5 pt-1.5">
      <Text role="heading" variant="groupLabel" color="muted">
        {title}
      </Text>
      <Text variant="caption" color="muted" isNumeric>
        {summary}
      </Text>
    </View>
  );
}
