import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useExcludedContacts } from '@/hooks/use-excluded-contacts';
import { formatCount } from '@/lib/format/count';

function formatNumberCount(numberCount: number): string {
  return numberCount === 0 ? 'None yet' : formatCount(numberCount, 'number');
}

export function ExcludedContactsRow({ onPress }: { onPress(): void }): ReactNode {
  const { data: contacts } = useExcludedContacts();

  return (
    <ListRow
      title="Excluded contacts"
      subtitle={contacts && formatNumberCount(contacts.length)}
      leading={<Tile icon="person-off" color="pink" />}
      onPress={onPress}
    />
  );
}
