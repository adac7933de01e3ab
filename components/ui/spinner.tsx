import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface SpinnerProps {
  /** Without it, TalkBack skips the spinner. */
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

/** `ActivityIndicator` ignores `aria-*` props on Android. */
export function Spinner({ label, color = 'primary', size }: SpinnerProps): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      accessibilityLabel={label}
      importantForAccessibility={label === undefined ? 'no-hide-descendants' : 'yes'}
      color={colors[color]}
      size={size}
    />
  );
}
