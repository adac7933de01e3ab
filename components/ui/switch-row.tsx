import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from '@/components/ui/switch';
import type { SwitchProps } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';

export function SwitchRow(props: SwitchProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center gap-3 py-1.5">
      <Text aria-hidden className="flex-1 font-inter-medium">
        {props.label}
      </Text>
      <Switch {...props} />
    </View>
  );
}
