import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export function NoteRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2 px-1">
      <Icon name={icon} size={16} color="muted" />
      <Text variant="caption" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
