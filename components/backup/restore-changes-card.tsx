import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import type { RestoreSummary } from '@/lib/backup/restore-summary';
import { formatCount } from '@/lib/format/count';

export function RestoreChangesCard({ summary }: { summary: RestoreSummary }): ReactNode {
  return (
    <RowCard>
      {summary.addedCallCount > 0 && (
        <ListRow
          title={`Adds ${formatCount(summary.addedCallCount, 'call')}`}
          subtitle="With their notes, tags and billing"
          leading={<Tile icon="call" color="green" />}
        />
      )}
      {summary.replacedCallCount > 0 && (
        <ListRow
          title={`Updates ${formatCount(summary.replacedCallCount, 'call')}`}
          subtitle="Only calls that you never changed"
          leading={<Tile icon="sync" color="green" />}
        />
      )}
      {summary.addedTagCount > 0 && (
        <ListRow
          title={`Adds ${formatCount(summary.addedTagCount, 'tag')}`}
          subtitle="Clients, projects and services"
          leading={<Tile icon="sell" color="purple" />}
        />
      )}
      {summary.updatedClientCount > 0 && (
        <ListRow
          title={`Sets billing terms for ${formatCount(summary.updatedClientCount, 'client')}`}
          subtitle="Only where this phone has no rate"
          leading={<Tile icon="payments" color="gold" />}
        />
      )}
      {summary.addedClientNumberCount > 0 && (
        <ListRow
          title={`Adds ${formatCount(summary.addedClientNumberCount, 'client number')}`}
          subtitle="New calls arrive with their client"
          leading={<Tile icon="link" color="teal" />}
        />
      )}
      {summary.addedExcludedContactCount > 0 && (
        <ListRow
          title={`Adds ${formatCount(summary.addedExcludedContactCount, 'excluded number')}`}
          subtitle="Calls that you aren’t asked about"
          leading={<Tile icon="person-off" color="pink" />}
        />
      )}
      {summary.hasDifferentSettings && (
        <ListRow
          title="Uses the backup’s settings"
          subtitle="Work hours, reminder and billing increment"
          leading={<Tile icon="schedule" color="blue" />}
        />
      )}
    </RowCard>
  );
}
