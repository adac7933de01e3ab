import type { ComponentProps } from 'react';
import type { Badge } from '@/components/ui/badge';
import type { Call, CallStatus, DurationAccuracy, SuppressReason } from '@/lib/calls/call';
import {
  INCLUDES_RINGING_LABEL,
  STATUS_LABELS,
  SUPPRESS_REASON_LABELS,
  UNCERTAIN_DURATION_LABEL,
} from '@/lib/calls/call-labels';
import { findClient } from '@/lib/tags/tag';
import { NO_CLIENT_LABEL } from '@/lib/tags/tag-labels';

type CallBadge = ComponentProps<typeof Badge>;

/** What a list already says about its calls. Only in a `mixed_status` list do rows show a status. */
export type ListKind = 'single_status' | 'mixed_status' | 'review';

const STATUS_TONES: Record<CallStatus, CallBadge['tone']> = {
  pending: 'warning',
  billable: 'success',
  not_billable: 'neutral',
  suppressed: 'neutral',
};

const SUPPRESS_REASON_BADGES: Record<SuppressReason, CallBadge> = {
  outside_hours: { label: SUPPRESS_REASON_LABELS.outside_hours, tone: 'neutral', icon: 'bedtime' },
  excluded_contact: {
    label: SUPPRESS_REASON_LABELS.excluded_contact,
    tone: 'neutral',
    icon: 'block',
  },
};

const ACCURACY_BADGES: Record<DurationAccuracy, CallBadge | null> = {
  exact: null,
  includes_ringing: { label: INCLUDES_RINGING_LABEL, tone: 'neutral', icon: 'ring-volume' },
  uncertain: { label: UNCERTAIN_DURATION_LABEL, tone: 'warning', icon: 'help-outline' },
};

const COMPLETED_BADGE: CallBadge = { label: 'Completed', tone: 'success', icon: 'done-all' };
const NO_CLIENT_BADGE: CallBadge = { label: NO_CLIENT_LABEL, tone: 'warning', icon: 'person-off' };

function getStatusBadge(
  { status, suppressReason, completed }: Call,
  listKind: ListKind,
): CallBadge | null {
  if (listKind !== 'mixed_status') return completed ? COMPLETED_BADGE : null;
  if (suppressReason) return SUPPRESS_REASON_BADGES[suppressReason];
  return {
    label: STATUS_LABELS[status],
    tone: STATUS_TONES[status],
    icon: completed ? COMPLETED_BADGE.icon : undefined,
  };
}

export function needsClient(call: Call, listKind: ListKind): boolean {
  return listKind === 'review' && call.status === 'billable' && !findClient(call.tags);
}

export function listCallBadges(call: Call, listKind: ListKind): CallBadge[] {
  return [
    ACCURACY_BADGES[call.durationAccuracy],
    needsClient(call, listKind) ? NO_CLIENT_BADGE : null,
    getStatusBadge(call, listKind),
  ].filter((badge) => badge !== null);
}

/** For TalkBack, which cannot read the icon that marks a completed call in a mixed list. */
export function listBadgeLabels(call: Call, listKind: ListKind): string[] {
  const labels = listCallBadges(call, listKind).map((badge) => badge.label);
  return call.completed && listKind === 'mixed_status'
    ? [...labels, COMPLETED_BADGE.label]
    : labels;
}
