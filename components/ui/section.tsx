import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 pt-1.5">
      <View className="flex-row items-center gap-2">
        <View className="h-3.5 w-[3px] rounded-full bg-primary" />
        <Text role="heading" variant="groupLabel" color="muted">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
