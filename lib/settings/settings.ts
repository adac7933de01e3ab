import type { RoundingMinutes } from '@/lib/billing/billing';
import type { LocalTime } from '@/lib/time/local-time';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  reminderEnabled: boolean;
  reminderTime: LocalTime;
  roundingMinutes: RoundingMinutes;
  setupDone: boolean;
  appearance: Appearance;
  lockEnabled: boolean;
  lastBackupAt: number | null;
}
