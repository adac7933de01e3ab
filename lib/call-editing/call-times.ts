import type { CallDraft } from '@/lib/call-editing/call-draft';
import type { CallTimes } from '@/lib/calls/call';
import { formatShortDate } from '@/lib/format/date';
import type { Formatter } from '@/lib/format/formatter';
import type { Clock } from '@/lib/services';
import {
  addLocalDays,
  DAY_MS,
  getLocalDate,
  getLocalTime,
  getTimeMsAtOffset,
  getTimeMsInZone,
  MINUTE_MS,
  SECOND_MS,
} from '@/lib/time/local-time';
import type { LocalDate, LocalTime } from '@/lib/time/local-time';

const MAX_PLAUSIBLE_DURATION_SEC = 6 * 3600;

/** An edit that gives any other duration is more likely a mistake, such as AM for PM. */
export function isDurationPlausible(durationSec: number): boolean {
  return durationSec > 0 && durationSec <= MAX_PLAUSIBLE_DURATION_SEC;
}

function calculateDurationSec(startedAt: number, endedAt: number): number {
  return Math.floor(endedAt / SECOND_MS) - Math.floor(startedAt / SECOND_MS);
}

/** Returns the phone's clock, or one fixed at the offset of a call made in another time zone. */
function getCallClock({ startedAt, utcOffsetMinutes }: CallTimes, clock: Clock): Clock {
  const isInPhoneTimeZone = clock.getUtcOffsetMinutes(startedAt) === utcOffsetMinutes;
  return isInPhoneTimeZone ? clock : { ...clock, getUtcOffsetMinutes: () => utcOffsetMinutes };
}

/** Returns the instants of `time` on `dates`, in order. A time occurs twice when clocks go back. */
function listOccurrences(dates: LocalDate[], time: LocalTime, clock: Clock): number[] {
  return dates.flatMap((date) => {
    const firstTimeMs = getTimeMsInZone(date, time, clock);
    const laterOffset = clock.getUtcOffsetMinutes(firstTimeMs + DAY_MS);
    const secondTimeMs = getTimeMsAtOffset(date, time, laterOffset);
    const isRepeated =
      secondTimeMs > firstTimeMs && clock.getUtcOffsetMinutes(secondTimeMs) === laterOffset;
    return isRepeated ? [firstTimeMs, secondTimeMs] : [firstTimeMs];
  });
}

export function getStartTime(times: CallTimes): LocalTime {
  return getLocalTime(times.startedAt, times.utcOffsetMinutes);
}

interface LocalEnd {
  date: LocalDate;
  time: LocalTime;
  utcOffsetMinutes: number;
}

export function getLocalEnd(times: CallTimes, clock: Clock): LocalEnd {
  const utcOffsetMinutes = getCallClock(times, clock).getUtcOffsetMinutes(times.endedAt);
  return {
    date: getLocalDate(times.endedAt, utcOffsetMinutes),
    time: getLocalTime(times.endedAt, utcOffsetMinutes),
    utcOffsetMinutes,
  };
}

/** `2:51 PM`, `12:10 AM next day`, `9:00 AM on Mar 11` or `1:10 AM after clock change`. */
export function formatEndTime(times: CallTimes, clock: Clock, formatter: Formatter): string {
  const end = getLocalEnd(times, clock);
  const timeText = formatter.formatTime(end.time);
  if (end.date === addLocalDays(times.localDate, 1)) return `${timeText} next day`;
  if (end.date !== times.localDate) {
    return `${timeText} on ${formatShortDate(end.date, times.localDate)}`;
  }
  const hasOffsetChanged = end.utcOffsetMinutes !== times.utcOffsetMinutes;
  return hasOffsetChanged ? `${timeText} after clock change` : timeText;
}

/** Moves both ends: the call keeps its wall-clock start and its duration. */
export function changeCallDate(times: CallTimes, date: LocalDate, clock: Clock): CallDraft {
  if (date === times.localDate) return {};
  const callClock = getCallClock(times, clock);
  const startedAt =
    getTimeMsInZone(date, getStartTime(times), callClock) + (times.startedAt % MINUTE_MS);
  return { startedAt, utcOffsetMinutes: callClock.getUtcOffsetMinutes(startedAt) };
}

/** Keeps the end. The start crosses midnight only where that gives a plausible duration. */
export function changeStartTime(times: CallTimes, time: LocalTime, clock: Clock): CallDraft {
  if (time === getStartTime(times)) return {};
  const callClock = getCallClock(times, clock);
  const endDate = getLocalEnd(times, clock).date;
  const startedAt =
    listOccurrences([addLocalDays(endDate, -1), endDate], time, callClock)
      .filter((timeMs) => isDurationPlausible(calculateDurationSec(timeMs, times.endedAt)))
      .at(-1) ?? getTimeMsInZone(times.localDate, time, callClock);
  return {
    startedAt,
    utcOffsetMinutes: callClock.getUtcOffsetMinutes(startedAt),
    durationSec: calculateDurationSec(startedAt, times.endedAt),
  };
}

/** Keeps the start. The end falls on the next day only where that gives a plausible duration. */
export function changeEndTime(times: CallTimes, time: LocalTime, clock: Clock): CallDraft {
  if (time === getLocalEnd(times, clock).time) return {};
  const callClock = getCallClock(times, clock);
  const endedAt =
    listOccurrences([times.localDate, addLocalDays(times.localDate, 1)], time, callClock).find(
      (timeMs) => isDurationPlausible(calculateDurationSec(times.startedAt, timeMs)),
    ) ?? getTimeMsInZone(times.localDate, time, callClock);
  return { durationSec: calculateDurationSec(times.startedAt, endedAt) };
}
