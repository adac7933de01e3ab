import { Dimensions } from 'react-native';

declare global {
  interface Window {
    /** Set by Playwright before the page loads. */
    initialFontScale?: number;
  }
}

/** Tailwind's `text-[15px]` and `leading-[20px]`. */
const TEXT_SIZE_SELECTOR = /^\.(text|leading)-\\\[/;

function scaleRule({ style }: CSSStyleRule): void {
  for (const property of ['font-size', 'line-height']) {
    const value = style.getPropertyValue(property);
    if (value)
      style.setProperty(property, `calc(${value} * min(var(--font-scale), var(--max-font-scale)))`);
  }
}

/**
 * Imitates Android's font size setting, which react-native-web lacks. A size that is set inline
 * stays as it is, like the text with `allowFontScaling={false}` that has one.
 */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule)
    .filter((rule) => TEXT_SIZE_SELECTOR.test(rule.selectorText))
    .forEach(scaleRule);
}
