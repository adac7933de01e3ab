import { useState } from 'react';
import type { ReactNode } from 'react';
import { usePickerRequest } from '@/dev/simulator/browser-dialogs';
import type { ContactRequest, DateTimeRequest } from '@/dev/simulator/browser-dialogs';
import { DateTimeInput } from '@/dev/simulator/date-time-input';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';

function CancelButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Button label="Cancel" variant="outline" size="medium" className="grow" onPress={onPress} />
  );
}

function DateTimeDialog({ type, initialValue, onAnswer }: DateTimeRequest): ReactNode {
  const [value, setValue] = useState(initialValue);
  const buttons = (
    <>
      <CancelButton onPress={() => onAnswer(null)} />
      <Button
        label="OK"
        size="medium"
        className="grow"
        isDisabled={value === ''}
        onPress={() => onAnswer(value)}
      />
    </>
  );
  return (
    <Dialog title={`Select ${type}`} buttons={buttons} onDismiss={() => onAnswer(null)}>
      <DateTimeInput type={type} label={`Selected ${type}`} value={value} onChange={setValue} />
    </Dialog>
  );
}

function ContactDialog({ contacts, onAnswer }: ContactRequest): ReactNode {
  return (
    <Dialog
      title="Choose a contact"
      buttons={<CancelButton onPress={() => onAnswer(null)} />}
      onDismiss={() => onAnswer(null)}
    >
      {contacts.map((contact) => (
        <ListRow
          key={contact.name}
          title={contact.name}
          subtitle={contact.numbers.join(', ')}
          leading={<Tile icon="person" color="slate" name={contact.name} />}
          onPress={() => onAnswer(contact)}
        />
      ))}
    </Dialog>
  );
}

/** Stands in for Android's date, time and contact pickers. */
export function PickerDialogs(): ReactNode {
  const { request } = usePickerRequest();
  if (!request) return null;
  return request.type === 'contact' ? (
    <ContactDialog {...request} />
  ) : (
    <DateTimeDialog {...request} />
  );
}
