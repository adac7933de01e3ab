import type { CallDirection, CallStatus, SuppressReason } from '@/lib/calls/call';

export const STATUS_LABELS: Record<CallStatus, string> = {
  pending: 'Pending',
  billable: 'Billable',
  not_billable: 'Not billable',
  suppressed: 'Suppressed',
};

export const DIRECTION_LABELS: Record<CallDirection, string> = {
  incoming: 'Incoming',
  outgoing: 'Outgoing',
  unknown: 'Unknown',
};

export const SUPPRESS_REASON_LABELS: Record<SuppressReason, string> = {
  outside_hours: 'Outside hours',
  excluded_contact: 'Excluded contact',
};

export const UNKNOWN_NUMBER_LABEL = 'Unknown number';
export const INCLUDES_RINGING_LABEL = 'Includes ringing';
export const UNCERTAIN_DURATION_LABEL = 'Duration uncertain';
