import { createContext, use } from 'react';
import { COLORS } from '@/constants/theme';
import type { Colors, ColorScheme } from '@/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take no class name, such as an icon's or an SVG's color. */
export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}
