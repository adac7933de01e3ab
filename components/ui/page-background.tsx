import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, GRADIENTS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const FILL_STYLE = [StyleSheet.absoluteFill, { overflow: 'hidden' } as const];

export function PageBackground(): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={[colors.background, colors['background-middle'], colors.background]}
      locations={[0, 0.3, 0.8]}
      style={FILL_STYLE}
      {...DIAGONAL}
    >
      <View
        className="absolute -left-20 -top-24 h-[310px] w-[310px] rounded-full"
        style={{ backgroundColor: applyOpacity(colors.primary, 0.09) }}
      />
      <View
        className="absolute -bottom-16 -right-14 h-[280px] w-[280px] rounded-full"
        style={{ backgroundColor: applyOpacity(colors.accent, 0.1) }}
      />
    </LinearGradient>
  );
}

/** The dark green background of setup and the lock screen, the same in both color schemes. */
export function BrandBackground(): ReactNode {
  const colors = useColors();
  return (
    <LinearGradient
      colors={GRADIENTS.setup}
      locations={[0, 0.4, 0.8, 1]}
      style={FILL_STYLE}
      {...DIAGONAL}
    >
      <View
        className="absolute -right-24 -top-24 h-[310px] w-[310px] rounded-full"
        style={{ backgroundColor: applyOpacity(colors['on-dark'], 0.05) }}
      />
    </LinearGradient>
  );
}
