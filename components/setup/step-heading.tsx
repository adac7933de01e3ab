import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export function StepHeading({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View className="gap-1 pt-1">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
    </View>
  );
}
