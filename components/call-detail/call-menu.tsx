import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExcludeNumberRow } from '@/components/call-detail/exclude-number-row';
import { SplitSheet } from '@/components/call-detail/split-sheet';
import { DividedRows } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Overlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Tile } from '@/components/ui/tile';
import { confirmAction } from '@/hooks/use-confirmation';
import type { ConfirmationOptions } from '@/hooks/use-confirmation';
import { findSplitError } from '@/lib/call-editing/split-call';
import type { Call } from '@/lib/calls/call';

const DELETE_CONFIRMATION: ConfirmationOptions = {
  title: 'Delete this call?',
  message: 'It leaves your lists, reports and future exports. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

interface CallMenuProps {
  call: Call;
  hasUnsavedChanges: boolean;
  onDelete(): void;
}

export function CallMenu({ call, hasUnsavedChanges, onDelete }: CallMenuProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'menu' | 'split' | null>(null);
  const splitError = hasUnsavedChanges ? 'Save your changes first' : findSplitError(call);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function confirmDelete(): void {
    closeSheet();
    confirmAction(DELETE_CONFIRMATION, onDelete);
  }

  return (
    <>
      <IconButton icon="more-vert" label="More actions" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Overlay>
          <Sheet title="More actions" onClose={closeSheet}>
            <View>
              <DividedRows>
                <ListRow
                  title="Split call"
                  subtitle={splitError ?? 'For a call about two clients'}
                  leading={<Tile icon="call-split" color={splitError ? 'outline' : 'blue'} />}
                  onPress={splitError ? undefined : () => setOpenSheet('split')}
                />
                {call.phoneNumberE164 !== null && (
                  <ExcludeNumberRow
                    phoneNumberE164={call.phoneNumberE164}
                    contactName={call.contactName}
                    onExcluded={closeSheet}
                  />
                )}
                <ListRow
                  title="Delete call"
                  subtitle="Removes it for good"
                  leading={<Tile icon="delete-outline" color="error" />}
                  onPress={confirmDelete}
                />
              </DividedRows>
            </View>
          </Sheet>
        </Overlay>
      )}
      {openSheet === 'split' && (
        <Overlay>
          <SplitSheet call={call} onClose={closeSheet} />
        </Overlay>
      )}
    </>
  );
}
