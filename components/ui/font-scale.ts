import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/** Android's font size setting, where 1 is the default size. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** With large text, decorative tiles and icons are omitted so that the text has their width. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
