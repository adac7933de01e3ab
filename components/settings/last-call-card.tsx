import type { ReactNode } from 'react';
import { CallerTile } from '@/components/calls/caller-tile';
import { Card, RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { InlineQueryFallback } from '@/components/ui/query-view';
import { Tile } from '@/components/ui/tile';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useLastTrackedCall } from '@/hooks/use-tracking';
import type { Call } from '@/lib/calls/call';
import { formatRelativeDate } from '@/lib/format/date';
import { formatDuration } from '@/lib/format/duration';

function LastCallRow({ call }: { call: Call | null }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useLocale();
  const formatter = useFormatter();

  if (!call) {
    return (
      <ListRow
        title="No call yet"
        subtitle="To test tracking, make a call and check here."
        leading={<Tile icon="hourglass-empty" color="slate" />}
      />
    );
  }
  const startText = `${formatRelativeDate(call.localDate, today)}, ${formatter.formatStartTime(call)}`;
  return (
    <ListRow
      title={formatter.formatCaller(call)}
      subtitle={`${startText} · ${formatDuration(call.durationSec)}`}
      leading={<CallerTile call={call} size={40} />}
      onPress={() => navigation.navigate('CallDetail', { callId: call.id })}
    />
  );
}

export function LastCallCard(): ReactNode {
  const query = useLastTrackedCall();
  if (query.data === undefined) {
    return (
      <Card className="py-3">
        <InlineQueryFallback query={query} />
      </Card>
    );
  }
  return (
    <RowCard>
      <LastCallRow call={query.data} />
    </RowCard>
  );
}
