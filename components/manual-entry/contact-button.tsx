import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedRows } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Overlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Tile } from '@/components/ui/tile';
import { useLocale } from '@/hooks/use-locale';
import { usePickers } from '@/hooks/use-pickers';
import { showToast } from '@/hooks/use-toast';
import { listNumberChoices } from '@/lib/call-editing/caller-input';
import type { Contact } from '@/lib/services';

interface ContactButtonProps {
  onPick(contactName: string, number: string): void;
}

/** Opens the contact picker, then asks which number if the contact has several. */
export function ContactButton({ onPick }: ContactButtonProps): ReactNode {
  const { phoneRegion } = useLocale();
  const { pickContact } = usePickers();
  const [ambiguousContact, setAmbiguousContact] = useState<Contact | null>(null);

  function handleContact(contact: Contact): void {
    const numbers = listNumberChoices(contact, phoneRegion);
    const [firstNumber] = numbers;
    if (firstNumber === undefined) {
      showToast({ message: 'That contact has no phone number', isError: true });
    } else if (numbers.length === 1) {
      onPick(contact.name, firstNumber);
    } else {
      setAmbiguousContact({ name: contact.name, numbers });
    }
  }

  function chooseNumber(contactName: string, number: string): void {
    setAmbiguousContact(null);
    onPick(contactName, number);
  }

  return (
    <>
      <IconButton
        icon="contacts"
        label="Choose from contacts"
        variant="muted"
        className="-mr-2.5"
        onPress={() => pickContact(handleContact)}
      />
      {ambiguousContact && (
        <Overlay>
          <Sheet title="Which number?" onClose={() => setAmbiguousContact(null)}>
            <View>
              <DividedRows>
                {ambiguousContact.numbers.map((number) => (
                  <ListRow
                    key={number}
                    title={number}
                    subtitle={ambiguousContact.name}
                    leading={<Tile icon="call" color="green" />}
                    onPress={() => chooseNumber(ambiguousContact.name, number)}
                  />
                ))}
              </DividedRows>
            </View>
          </Sheet>
        </Overlay>
      )}
    </>
  );
}
