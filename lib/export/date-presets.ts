import { addLocalDays } from '@/lib/time/local-time';
import type { DateRange, LocalDate, Weekday } from '@/lib/time/local-time';
import { getPeriodRange } from '@/lib/time/period';

export interface DatePreset {
  label: string;
  dateRange: DateRange;
}

export function listDatePresets(today: LocalDate, firstWeekday: Weekday): DatePreset[] {
  const thisMonth = getPeriodRange('month', today, firstWeekday);
  const lastMonth = getPeriodRange('month', addLocalDays(thisMonth.from, -1), firstWeekday);
  return [
    { label: 'This month', dateRange: thisMonth },
    { label: 'Last month', dateRange: lastMonth },
  ];
}

export function findDatePreset(presets: DatePreset[], { from, to }: DateRange): DatePreset | null {
  return presets.find(({ dateRange }) => dateRange.from === from && dateRange.to === to) ?? null;
}
