import { useState } from 'react';
import { useLocale } from '@/hooks/use-locale';
import {
  createReportPeriod,
  getNextPeriod,
  getPreviousPeriod,
  hasPeriodEnded,
} from '@/lib/reports/report-period';
import type { ReportPeriod } from '@/lib/reports/report-period';
import type { LocalDate } from '@/lib/time/local-time';
import type { PeriodUnit } from '@/lib/time/period';

export interface PeriodSelection {
  period: ReportPeriod;
  isCurrent: boolean;
  selectUnit(unit: PeriodUnit): void;
  selectPrevious(): void;
  selectNext(): void;
  selectCurrent(): void;
}

export function useReportPeriod(): PeriodSelection {
  const { today, firstWeekday } = useLocale();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null follows today's date, also when the app stays open into the next period.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const period = createReportPeriod(unit, pastDate ?? today, firstWeekday);

  function selectPeriod(selectedPeriod: ReportPeriod): void {
    setPastDate(hasPeriodEnded(selectedPeriod, today) ? selectedPeriod.dateRange.to : null);
  }

  return {
    period,
    isCurrent: !hasPeriodEnded(period, today),
    selectUnit: setUnit,
    selectPrevious: () => selectPeriod(getPreviousPeriod(period)),
    selectNext: () => selectPeriod(getNextPeriod(period)),
    selectCurrent: () => setPastDate(null),
  };
}
