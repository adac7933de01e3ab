/* A phone draws no focus ring around an input and no scrollbar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* Expo's refresh indicator would cover the first tab. */
.__expo_fast_refresh {
  display: none !important;
}

/* For apply-font-scale.ts: react-native-web ignores the tab labels' maxFontSizeMultiplier. */
:root {
  --max-font-scale: 2;
}

a[role='tab'] {
  --max-font-scale: 1.3;
}
