import { useState } from 'react';
import type { ReactNode } from 'react';
import { ExcludeNumberSheet } from '@/components/contacts/exclude-number-sheet';
import { ExcludedContactList } from '@/components/contacts/excluded-contact-list';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useExcludedContacts } from '@/hooks/use-excluded-contacts';

export function ExcludedContactsScreen(): ReactNode {
  const query = useExcludedContacts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      header={<StackHeader title="Excluded contacts" />}
      footer={<Button label="Add" icon="add" onPress={() => setIsSheetOpen(true)} />}
    >
      <QueryView query={query}>
        {(contacts) => <ExcludedContactList contacts={contacts} />}
      </QueryView>
      {isSheetOpen && (
        <Overlay>
          <ExcludeNumberSheet onClose={() => setIsSheetOpen(false)} />
        </Overlay>
      )}
    </Screen>
  );
}
