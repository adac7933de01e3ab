import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface BarProps {
  /** Between 0 and 1. */
  fraction: number;
  color?: ColorToken;
}

/** Decorative: the text beside it gives the value. */
export function FractionBar({ fraction, color = 'primary' }: BarProps): ReactNode {
  const colors = useColors();
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-neutral-fill">
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <FractionBar fraction={fraction} />
    </View>
  );
}
