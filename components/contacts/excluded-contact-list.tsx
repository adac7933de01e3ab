import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useExcludeNumbers, useRemoveExcludedContact } from '@/hooks/use-excluded-contacts';
import { useFormatter } from '@/hooks/use-locale';
import { showToast } from '@/hooks/use-toast';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';

interface ExcludedContactRowProps {
  contact: ExcludedContact;
  onRemove(contact: ExcludedContact): void;
}

function ExcludedContactRow({ contact, onRemove }: ExcludedContactRowProps): ReactNode {
  const number = useFormatter().formatPhoneNumber(contact.phoneNumberE164);
  const hasName = contact.label !== '';

  return (
    <ListRow
      title={hasName ? contact.label : number}
      subtitle={hasName ? number : undefined}
      leading={<Tile icon="person-off" color="pink" name={contact.label} />}
      control={
        <IconButton
          icon="remove-circle-outline"
          label={hasName ? `Remove ${contact.label}, ${number}` : `Remove ${number}`}
          variant="muted"
          className="-mr-2"
          onPress={() => onRemove(contact)}
        />
      }
    />
  );
}

export function ExcludedContactList({ contacts }: { contacts: ExcludedContact[] }): ReactNode {
  const removeExcludedContact = useRemoveExcludedContact();
  const excludeNumbers = useExcludeNumbers();

  function removeContact({ id, phoneNumberE164, label }: ExcludedContact): void {
    const exclusion = { phoneNumbersE164: [phoneNumberE164], contactName: label };
    removeExcludedContact.runAction(id, () =>
      showToast({
        message: 'Number no longer excluded',
        action: { label: 'Undo', onPress: () => excludeNumbers.runAction(exclusion) },
      }),
    );
  }

  if (contacts.length === 0) {
    return (
      <EmptyState
        icon="person-off"
        title="No excluded contacts"
        message="Add family and friends, and you won’t be asked whether their calls are billable."
      />
    );
  }
  return (
    <>
      <Text color="muted">
        You’re never asked about new calls with these numbers. They’re kept under All.
      </Text>
      <RowCard>
        {contacts.map((contact) => (
          <ExcludedContactRow key={contact.id} contact={contact} onRemove={removeContact} />
        ))}
      </RowCard>
    </>
  );
}
