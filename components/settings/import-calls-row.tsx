import { useState } from 'react';
import type { ReactNode } from 'react';
import { ImportCallsSheet } from '@/components/settings/import-calls-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Overlay } from '@/components/ui/overlay';
import { Tile } from '@/components/ui/tile';

export function ImportCallsRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Import earlier calls"
        subtitle="From your phone’s call history"
        leading={<Tile icon="history" color="teal" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Overlay>
          <ImportCallsSheet onClose={() => setIsSheetOpen(false)} />
        </Overlay>
      )}
    </>
  );
}
