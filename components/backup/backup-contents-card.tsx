import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import type { BackupContents } from '@/lib/backup/backup-contents';
import { formatCount } from '@/lib/format/count';

export function BackupContentsCard({ contents }: { contents: BackupContents }): ReactNode {
  return (
    <RowCard>
      <ListRow
        title={formatCount(contents.callCount, 'call')}
        subtitle="Names, numbers, times, notes and billing"
        leading={<Tile icon="call" color="green" />}
      />
      <ListRow
        title={formatCount(contents.tagCount, 'tag')}
        subtitle="With each client’s terms and numbers"
        leading={<Tile icon="sell" color="purple" />}
      />
      <ListRow
        title={formatCount(contents.excludedContactCount, 'excluded number')}
        subtitle="Calls that you aren’t asked about"
        leading={<Tile icon="person-off" color="pink" />}
      />
      <ListRow
        title="Your settings"
        subtitle="Work hours, reminder and billing increment"
        leading={<Tile icon="schedule" color="blue" />}
      />
    </RowCard>
  );
}
