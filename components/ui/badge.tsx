import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import type { Tone } from '@/components/ui/tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { fillClassName, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'shrink flex-row items-center gap-1 rounded-pill px-2 py-[3px]',
        fillClassName,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
