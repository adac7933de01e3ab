import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Tag } from '@/lib/tags/tag';
import { getLocalDate, SECOND_MS } from '@/lib/time/local-time';
import type { LocalDate } from '@/lib/time/local-time';

export const CALL_DIRECTIONS = ['incoming', 'outgoing', 'unknown'] as const;
export const CALL_STATUSES = ['pending', 'billable', 'not_billable', 'suppressed'] as const;
export const CALL_SOURCES = ['auto', 'manual'] as const;
export const SUPPRESS_REASONS = ['outside_hours', 'excluded_contact'] as const;
export const DURATION_ACCURACIES = ['exact', 'includes_ringing', 'uncertain'] as const;

export type CallDirection = (typeof CALL_DIRECTIONS)[number];
export type CallStatus = (typeof CALL_STATUSES)[number];
export type CallSource = (typeof CALL_SOURCES)[number];
export type SuppressReason = (typeof SUPPRESS_REASONS)[number];
export type DurationAccuracy = (typeof DURATION_ACCURACIES)[number];

/** An answer to "Billable?". */
export type Decision = Extract<CallStatus, 'billable' | 'not_billable'>;

export const MIN_CALL_DURATION_SEC = 5;
export const MAX_NOTE_LENGTH = 500;
export const UNCERTAIN_DURATION_NOTE = 'duration uncertain';

export interface CallTimes {
  /** Epoch milliseconds, like every other `…At` field. */
  startedAt: number;
  endedAt: number;
  durationSec: number;
  /** The offset and date at the start, stored so that travel never moves a call to another day. */
  utcOffsetMinutes: number;
  localDate: LocalDate;
}

export interface Call extends CallTimes {
  id: string;
  phoneNumberE164: string | null;
  /** Empty when the number is withheld. */
  rawNumber: string;
  contactName: string | null;
  direction: CallDirection;
  durationAccuracy: DurationAccuracy;
  /** The user's override of the rounded duration; 0 is a valid override. */
  billedDurationSec: number | null;
  status: CallStatus;
  suppressReason: SuppressReason | null;
  completed: boolean;
  /** The billing terms at completion. All three are null while the call is not completed. */
  completedRoundingMinutes: RoundingMinutes | null;
  completedRateMinor: number | null;
  completedCurrency: string | null;
  source: CallSource;
  note: string;
  isPromptPending: boolean;
  /** False until the user decides or edits the call. A restore may replace it until then. */
  isUserModified: boolean;
  createdAt: number;
  updatedAt: number;
  /** At most one client, then projects, then services. */
  tags: Tag[];
}

export function createCallTimes(
  startedAt: number,
  durationSec: number,
  utcOffsetMinutes: number,
): CallTimes {
  return {
    startedAt,
    endedAt: startedAt + durationSec * SECOND_MS,
    durationSec,
    utcOffsetMinutes,
    localDate: getLocalDate(startedAt, utcOffsetMinutes),
  };
}

type RequiredCallFields = CallTimes &
  Pick<Call, 'id' | 'phoneNumberE164' | 'rawNumber' | 'direction' | 'source' | 'createdAt'>;

/** Returns a pending call with no tags or note, unless `fields` says otherwise. */
export function createCall(fields: RequiredCallFields & Partial<Call>): Call {
  return {
    contactName: null,
    durationAccuracy: 'exact',
    billedDurationSec: null,
    status: 'pending',
    suppressReason: null,
    completed: false,
    completedRoundingMinutes: null,
    completedRateMinor: null,
    completedCurrency: null,
    note: '',
    isPromptPending: false,
    isUserModified: false,
    updatedAt: fields.createdAt,
    tags: [],
    ...fields,
  };
}
