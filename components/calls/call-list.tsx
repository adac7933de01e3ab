import type { ReactNode } from 'react';
import { ListHeading } from '@/components/calls/list-heading';
import { WindowedCallList } from '@/components/calls/windowed-call-list';
import type { ListContentProps } from '@/components/calls/windowed-call-list';
import { useCallList } from '@/hooks/use-call-list';
import { useLocale } from '@/hooks/use-locale';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { DayTotal } from '@/lib/db/call-list-repository';
import { formatCount } from '@/lib/format/count';
import { formatRelativeDate } from '@/lib/format/date';
import { formatTotalTime } from '@/lib/format/duration';

function DayHeading({ localDate, callCount, durationSec }: DayTotal): ReactNode {
  const { today } = useLocale();
  return (
    <ListHeading
      title={formatRelativeDate(localDate, today)}
      summary={`${formatCount(callCount, 'call')} · ${formatTotalTime(durationSec)}`}
    />
  );
}

interface CallListProps extends ListContentProps {
  filter: CallFilter;
  searchText?: string;
}

/** The calls that match `filter`, by day. Put it in a `Screen` that is not scrollable. */
export function CallList({ filter, searchText = '', ...contentProps }: CallListProps): ReactNode {
  const list = useCallList(filter, searchText.trim());
  return (
    <WindowedCallList
      list={list}
      listKind={filter.statuses?.length === 1 ? 'single_status' : 'mixed_status'}
      renderHeading={(dayTotal) => <DayHeading {...dayTotal} />}
      {...contentProps}
    />
  );
}
