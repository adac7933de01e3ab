import { gradients, palette } from '@/theme.config';

export type ColorScheme = 'light' | 'dark';
export type ColorToken = keyof typeof palette;
export type Colors = Record<ColorToken, string>;

function selectColors(scheme: ColorScheme): Colors {
  const entries = Object.entries(palette).map(([token, values]) => [token, values[scheme]]);
  return Object.fromEntries(entries) as Colors;
}

export const COLORS: Record<ColorScheme, Colors> = {
  light: selectColors('light'),
  dark: selectColors('dark'),
};

export const GRADIENTS = gradients;

/** The colors that a tag can have. `Tag.colour` stores the token's light value. */
export const TAG_COLOR_TOKENS = [
  'blue',
  'purple',
  'orange',
  'teal',
  'pink',
  'green',
  'gold',
  'slate',
] as const satisfies readonly ColorToken[];

export function getTagColorToken(colour: string): ColorToken {
  return TAG_COLOR_TOKENS.find((token) => COLORS.light[token] === colour) ?? 'slate';
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is between 0 and 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}

export function getTintStyle(hexColor: string): { backgroundColor: string; borderColor: string } {
  return {
    backgroundColor: applyOpacity(hexColor, 0.1),
    borderColor: applyOpacity(hexColor, 0.25),
  };
}

export const GUTTER = 18;
export const CARD_GAP = 10;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 180;
export const MOTION_TIMING = { duration: MOTION_DURATION_MS };
/** Delays a row's pressed style, so that the start of a scroll does not show it. */
export const ROW_PRESS_DELAY_MS = 80;
