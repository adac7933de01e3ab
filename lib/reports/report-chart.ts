import { formatLocalDate } from '@/lib/format/date';
import { formatTotalTime } from '@/lib/format/duration';
import type { Report, ReportBucket } from '@/lib/reports/report';
import type { LocalDate } from '@/lib/time/local-time';

export interface ChartBar {
  startDate: LocalDate;
  /** Empty for most days of a month, whose labels would overlap. */
  label: string;
  /** Empty for a bar of 0. */
  valueText: string;
  /** The bar's height, between 0 and 1. */
  fraction: number;
}

export interface ChartTick {
  valueText: string;
  fraction: number;
}

export interface Chart {
  title: string;
  bars: ChartBar[];
  /** Round values up to the tallest bar, for an axis where the bars are too narrow for their values. */
  ticks: ChartTick[];
  /** Names the tallest bar; null if every bar is 0. */
  peakText: string | null;
  /** The text alternative for TalkBack. */
  description: string;
}

/** The patterns are date-fns format strings. */
const BUCKET_FORMATS = {
  week: { noun: 'day', labelPattern: 'EEE', labelInterval: 1, namePattern: 'EEEE' },
  month: { noun: 'day', labelPattern: 'd', labelInterval: 7, namePattern: 'MMMM d' },
  year: { noun: 'month', labelPattern: 'MMMMM', labelInterval: 1, namePattern: 'MMMM' },
};

const HOURS = { name: 'hours', durationSec: 3600 };
const MINUTES = { name: 'minutes', durationSec: 60 };
const TICK_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const MAX_TICK_COUNT = 4;

/** `0.4`, `3.1` or `12`: at most three characters up to 999. */
function formatBarValue(value: number): string {
  if (value === 0) return '';
  return value < 9.95 ? Math.max(value, 0.1).toFixed(1) : value.toFixed(0);
}

function createTicks(maxValue: number): ChartTick[] {
  const step =
    TICK_STEPS.find((value) => Math.floor(maxValue / value) <= MAX_TICK_COUNT) ??
    Math.floor(maxValue);
  const values = Array.from(
    { length: Math.floor(maxValue / step) },
    (_, index) => (index + 1) * step,
  );
  return values.map((value) => ({ valueText: String(value), fraction: value / maxValue }));
}

export function buildChart({ period, buckets }: Pick<Report, 'period' | 'buckets'>): Chart {
  const { noun, labelPattern, labelInterval, namePattern } = BUCKET_FORMATS[period.unit];
  const maxBilledSec = Math.max(...buckets.map((bucket) => bucket.billedSec));
  const unit = maxBilledSec >= HOURS.durationSec ? HOURS : MINUTES;
  const title = `Billed ${unit.name} by ${noun}`;
  const nonZeroBuckets = buckets.filter((bucket) => bucket.billedSec > 0);
  const peakBucket = nonZeroBuckets.find((bucket) => bucket.billedSec === maxBilledSec);

  function describeBucket({ startDate, billedSec }: ReportBucket): string {
    return `${formatLocalDate(startDate, namePattern)}, ${formatTotalTime(billedSec)}`;
  }

  return {
    title,
    bars: buckets.map(({ startDate, billedSec }, index) => ({
      startDate,
      label: index % labelInterval === 0 ? formatLocalDate(startDate, labelPattern) : '',
      valueText: formatBarValue(billedSec / unit.durationSec),
      fraction: billedSec === 0 ? 0 : billedSec / maxBilledSec,
    })),
    ticks: createTicks(maxBilledSec / unit.durationSec),
    peakText: peakBucket ? `Busiest ${noun}: ${describeBucket(peakBucket)}` : null,
    description: [`Billed time by ${noun}`, ...nonZeroBuckets.map(describeBucket)].join('. '),
  };
}
