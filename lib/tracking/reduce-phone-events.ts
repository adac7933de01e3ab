import type { PhoneEvent } from '@/lib/services';
import { SECOND_MS } from '@/lib/time/local-time';
import { MAX_CERTAIN_DURATION_SEC } from '@/lib/tracking/classify-call';
import { createEntryWindow } from '@/lib/tracking/entry-window';
import type { EntryWindow } from '@/lib/tracking/entry-window';
import type { TrackingState } from '@/lib/tracking/tracking-state';

/** A period in which the phone went off hook, as the events alone describe it. */
export interface CallInterval {
  entryWindow: EntryWindow;
  direction: 'incoming' | 'outgoing';
  /** Empty if the events that opened the interval have none. */
  number: string;
  /** The time of the first offhook event. */
  startedAt: number;
  lastEventAt: number;
  durationSec: number;
  hasSecondCall: boolean;
  isUncertain: boolean;
}

export type JournalPosition = Pick<TrackingState, 'journalCursor' | 'lastIdleAt'>;

export interface ReducedJournal {
  intervals: CallInterval[];
  /** The window of the interval that has not ended. Its events come after `position`. */
  openWindow: EntryWindow | null;
  position: JournalPosition;
}

/** The events from leaving the idle state to the next idle event, if one arrived. */
interface EventGroup {
  firstEvent: PhoneEvent;
  offhookEvent: PhoneEvent | null;
  lastEvent: PhoneEvent;
  number: string;
  hasSecondCall: boolean;
}

/** With `READ_CALL_LOG`, each broadcast arrives twice: with and without the number. */
const MAX_REPEAT_DELAY_MS = 5 * SECOND_MS;

/** Uses the uptime, because the wall clock can jump. */
function getElapsedMs(earlierEvent: PhoneEvent, laterEvent: PhoneEvent): number {
  return laterEvent.elapsedRealtimeMs - earlierEvent.elapsedRealtimeMs;
}

function continuesGroup({ lastEvent }: EventGroup, event: PhoneEvent): boolean {
  // A lower uptime reveals a reboot on a phone that does not maintain the boot count.
  const isSameBoot =
    event.bootCount === lastEvent.bootCount &&
    event.elapsedRealtimeMs >= lastEvent.elapsedRealtimeMs;
  return isSameBoot && lastEvent.state !== 'idle';
}

function startGroup(event: PhoneEvent): EventGroup {
  return {
    firstEvent: event,
    offhookEvent: event.state === 'offhook' ? event : null,
    lastEvent: event,
    number: event.number ?? '',
    hasSecondCall: false,
  };
}

function extendGroup(group: EventGroup, event: PhoneEvent): EventGroup {
  if (event.state === 'idle') return { ...group, lastEvent: event };

  const isRepeat =
    event.state === group.lastEvent.state &&
    getElapsedMs(group.lastEvent, event) <= MAX_REPEAT_DELAY_MS;
  const isAnswer = event.state === 'offhook' && group.offhookEvent === null;
  const hasSecondCall = group.hasSecondCall || !(isRepeat || isAnswer);
  return {
    firstEvent: group.firstEvent,
    offhookEvent: isAnswer ? event : group.offhookEvent,
    lastEvent: event,
    number: hasSecondCall ? group.number : group.number || (event.number ?? ''),
    hasSecondCall,
  };
}

function groupEvents(events: PhoneEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, event)) {
      groups[groups.length - 1] = extendGroup(group, event);
    } else {
      groups.push(startGroup(event));
    }
  }
  return groups;
}

function isRepeatedIdle({ firstEvent }: EventGroup, lastIdleAt: number | null): boolean {
  if (firstEvent.state !== 'idle' || lastIdleAt === null) return false;
  return Math.abs(firstEvent.at - lastIdleAt) <= MAX_REPEAT_DELAY_MS;
}

/** Returns null for a group with no offhook event, such as a missed call. */
function createInterval(group: EventGroup, entryWindow: EntryWindow): CallInterval | null {
  const { firstEvent, offhookEvent, lastEvent, number, hasSecondCall } = group;
  if (!offhookEvent) return null;

  const durationSec = Math.floor(getElapsedMs(offhookEvent, lastEvent) / SECOND_MS);
  return {
    entryWindow,
    direction: firstEvent.state === 'ringing' ? 'incoming' : 'outgoing',
    number,
    startedAt: offhookEvent.at,
    lastEventAt: lastEvent.at,
    durationSec,
    hasSecondCall,
    isUncertain:
      hasSecondCall || lastEvent.state !== 'idle' || durationSec > MAX_CERTAIN_DURATION_SEC,
  };
}

/**
 * Turns the events after `position` into intervals. A last interval with no idle event stays open
 * if `isIdleExpected`, and otherwise ends at its last event.
 */
export function reducePhoneEvents(
  events: PhoneEvent[],
  position: JournalPosition,
  { isIdleExpected }: { isIdleExpected: boolean },
): ReducedJournal {
  let { journalCursor, lastIdleAt } = position;
  const groups = groupEvents(events.filter((event) => event.sequenceNumber > journalCursor));
  const intervals: CallInterval[] = [];

  for (const group of groups) {
    const { firstEvent, lastEvent } = group;
    const hasIdleEvent = lastEvent.state === 'idle';
    const timeUntilIdleMs = hasIdleEvent ? getElapsedMs(firstEvent, lastEvent) : null;
    const entryWindow = createEntryWindow(firstEvent.at, lastIdleAt, timeUntilIdleMs);
    if (isIdleExpected && !hasIdleEvent && group === groups.at(-1)) {
      return { intervals, openWindow: entryWindow, position: { journalCursor, lastIdleAt } };
    }

    const interval = createInterval(group, entryWindow);
    if (interval) intervals.push(interval);
    if (!isRepeatedIdle(group, lastIdleAt)) lastIdleAt = lastEvent.at;
    journalCursor = lastEvent.sequenceNumber;
  }
  return { intervals, openWindow: null, position: { journalCursor, lastIdleAt } };
}

/** Returns the windows of the closed intervals and of the open one, oldest first. */
export function listJournalWindows({ intervals, openWindow }: ReducedJournal): EntryWindow[] {
  const closedWindows = intervals.map((interval) => interval.entryWindow);
  return openWindow ? [...closedWindows, openWindow] : closedWindows;
}
