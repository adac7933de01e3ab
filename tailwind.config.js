const { palette, radii } = require('./theme.config');

module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}', './dev/simulator/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palette).map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      borderRadius: radii,
      // Android selects a bundled weight by family name, not by fontWeight.
      fontFamily: {
        inter: 'Inter_400Regular',
        'inter-medium': 'Inter_500Medium',
        'inter-semibold': 'Inter_600SemiBold',
        'inter-bold': 'Inter_700Bold',
      },
    },
  },
};
