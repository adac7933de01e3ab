import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the label for TalkBack. */
export function Icon({ name, color = 'foreground', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
