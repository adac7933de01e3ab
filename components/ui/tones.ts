import type { ColorToken } from '@/constants/theme';

/** The text and fill pairs of badges and banners. */
export const TONES = {
  success: { fillClassName: 'bg-success-fill', color: 'success' },
  warning: { fillClassName: 'bg-warning-fill', color: 'warning' },
  neutral: { fillClassName: 'bg-neutral-fill', color: 'muted' },
} satisfies Record<string, { fillClassName: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
