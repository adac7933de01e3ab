import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/theme';

export interface FigureProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A value above its label. */
export function Figure({ label, value, color = 'primary-text' }: FigureProps): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} className="max-w-full grow items-center">
      <Text variant="headline" color={color} isNumeric className="text-center">
        {value}
      </Text>
      <Text variant="caption" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function FigureGroup({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-2">{children}</View>;
}
