import { format } from 'date-fns/format';
import { addLocalDays, parseLocalDate } from '@/lib/time/local-time';
import type { DateRange, LocalDate } from '@/lib/time/local-time';

/** `pattern` is a date-fns format string. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** `Tue, Mar 9, 2027`. */
export function formatFullDate(date: LocalDate): string {
  return formatLocalDate(date, 'EEE, MMM d, yyyy');
}

/** `Mar 9`, with the year if it differs from that of `referenceDate`. */
export function formatShortDate(date: LocalDate, referenceDate: LocalDate): string {
  return formatLocalDate(date, isSameYear(date, referenceDate) ? 'MMM d' : 'MMM d, yyyy');
}

/** `Today`, `Yesterday` or `Tue, Mar 9`, with the year if it is not the current one. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  return isSameYear(date, today) ? formatLocalDate(date, 'EEE, MMM d') : formatFullDate(date);
}

/** `Mar 1 – Mar 31, 2027`. */
export function formatDateRange({ from, to }: DateRange): string {
  const endText = formatLocalDate(to, 'MMM d, yyyy');
  return from === to ? endText : `${formatShortDate(from, to)} – ${endText}`;
}
