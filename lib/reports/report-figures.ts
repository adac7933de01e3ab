import { formatInteger } from '@/lib/format/count';
import { formatTotalTime } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';
import type { Report } from '@/lib/reports/report';
import { hasPeriodEnded } from '@/lib/reports/report-period';
import type { ReportPeriod } from '@/lib/reports/report-period';
import type { LocalDate } from '@/lib/time/local-time';

export interface Figure {
  value: string;
  comparison: string;
}

export interface ReportFigures {
  /** One per currency; none if no call of the period has a rate. */
  earnings: Figure[];
  billedTime: Figure;
  callCount: Figure;
}

/** A period in progress is not "down" on a whole one, so it shows the share reached instead. */
export function formatComparison(
  value: number,
  previousValue: number,
  period: ReportPeriod,
  today: LocalDate,
): string {
  const previousName = `${period.unit} before`;
  if (value === previousValue) return `Same as ${previousName}`;
  if (previousValue === 0) return `None the ${previousName}`;
  if (value < previousValue && !hasPeriodEnded(period, today)) {
    return `${Math.floor((value * 100) / previousValue)}% of last ${period.unit}`;
  }

  const changePercent = Math.round((Math.abs(value - previousValue) * 100) / previousValue);
  if (changePercent === 0) return `Close to ${previousName}`;
  return `${value > previousValue ? 'Up' : 'Down'} ${formatInteger(changePercent)}% on ${previousName}`;
}

export function formatReportFigures(
  { period, totals, previousTotals }: Report,
  formatter: Formatter,
  today: LocalDate,
): ReportFigures {
  return {
    earnings: totals.amounts.map((amount) => {
      const previousAmount = previousTotals.amounts.find(
        ({ currency }) => currency === amount.currency,
      );
      return {
        value: formatter.formatMoney(amount),
        comparison: formatComparison(
          amount.amountMinor,
          previousAmount?.amountMinor ?? 0,
          period,
          today,
        ),
      };
    }),
    billedTime: {
      value: formatTotalTime(totals.billedSec),
      comparison: formatComparison(totals.billedSec, previousTotals.billedSec, period, today),
    },
    callCount: {
      value: formatInteger(totals.callCount),
      comparison: formatComparison(totals.callCount, previousTotals.callCount, period, today),
    },
  };
}
