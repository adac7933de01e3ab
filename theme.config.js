/** Every color of the app. Tailwind reads the token names; constants/theme.ts reads the values. */
const palette = {
  primary: { light: '#4A7C59', dark: '#6AAF80' },
  'on-primary': { light: '#FFFFFF', dark: '#0D1B2A' },
  'primary-text': { light: '#3D6B4A', dark: '#8CC79E' },
  accent: { light: '#8FBF6A', dark: '#A8D485' },
  tonal: { light: '#8FBF6A38', dark: '#8FBF6A38' },
  background: { light: '#F8FAF7', dark: '#0D1B2A' },
  'background-middle': { light: '#EEF5E8', dark: '#0A1520' },
  surface: { light: '#FFFFFF', dark: '#152233' },
  'neutral-fill': { light: '#EEF1F0', dark: '#1C2E42' },
  foreground: { light: '#111827', dark: '#EEF2F0' },
  muted: { light: '#5B6472', dark: '#9AADAA' },
  border: { light: '#E1EAE4', dark: '#243547' },
  outline: { light: '#84918B', dark: '#64788A' },
  success: { light: '#166534', dark: '#4ADE80' },
  'success-fill': { light: '#DCFCE7', dark: '#173A31' },
  warning: { light: '#92400E', dark: '#FBBF24' },
  'warning-fill': { light: '#FEF3C7', dark: '#3A3320' },
  error: { light: '#B91C1C', dark: '#F87171' },
  'error-fill': { light: '#FEE2E2', dark: '#3D2530' },
  toast: { light: '#1F2937', dark: '#2C4159' },
  scrim: { light: '#00000080', dark: '#000000A6' },
  shadow: { light: '#0000003D', dark: '#00000066' },
  'on-dark': { light: '#FFFFFF', dark: '#FFFFFF' },
  'accent-on-dark': { light: '#A8D485', dark: '#A8D485' },
  blue: { light: '#1565C0', dark: '#7DB8F7' },
  purple: { light: '#7B1FA2', dark: '#D3A2EE' },
  orange: { light: '#B93D0B', dark: '#FDA673' },
  teal: { light: '#0F766E', dark: '#5EDAC8' },
  pink: { light: '#BE185D', dark: '#F9A8D4' },
  green: { light: '#3D6B4A', dark: '#8CC79E' },
  gold: { light: '#854D0E', dark: '#F5CF6B' },
  slate: { light: '#475569', dark: '#B4C0D0' },
};

const gradients = /** @type {const} */ ({
  setup: ['#1A3A28', '#2D5A3D', '#4A7C59', '#3D6B4A'],
  greenFigure: ['#1B5E20', '#2E7D32'],
  blueFigure: ['#0D47A1', '#1976D2'],
});

const radii = {
  pill: '8px',
  input: '12px',
  button: '14px',
  card: '16px',
  chip: '20px',
  sheet: '24px',
};

module.exports = { palette, gradients, radii };
