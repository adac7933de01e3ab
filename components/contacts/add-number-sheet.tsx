import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import { usePermissions } from '@/hooks/use-permissions';
import { usePickers } from '@/hooks/use-pickers';
import { showToast } from '@/hooks/use-toast';
import { createTypedNumberSchema, listContactNumbers } from '@/lib/calls/typed-number';
import type { Contact } from '@/lib/services';
import { findInputError } from '@/lib/validation';

export interface NumberSelection {
  /** One typed number, or every number of a picked contact. */
  phoneNumbersE164: string[];
  contactName: string | null;
}

interface AddNumberSheetProps {
  title: string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit(selection: NumberSelection): void;
  onClose(): void;
}

export function AddNumberSheet({
  title,
  submitLabel,
  isBusy,
  onSubmit,
  onClose,
}: AddNumberSheetProps): ReactNode {
  const { phoneRegion } = useLocale();
  const permissions = usePermissions();
  const { pickContact } = usePickers();
  const [typedNumber, setTypedNumber] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const numberSchema = createTypedNumberSchema(phoneRegion);

  function submitTypedNumber(): void {
    setHasSubmitted(true);
    const result = numberSchema.safeParse(typedNumber);
    if (result.success) onSubmit({ phoneNumbersE164: [result.data], contactName: null });
  }

  function submitContact(contact: Contact): void {
    const phoneNumbersE164 = listContactNumbers(contact, phoneRegion);
    if (phoneNumbersE164.length > 0) onSubmit({ phoneNumbersE164, contactName: contact.name });
    else showToast({ message: 'That contact has no full phone number', isError: true });
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={typedNumber !== ''}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitTypedNumber} />}
    >
      {permissions.contacts === 'granted' && (
        <Button
          label="Choose from contacts"
          icon="contacts"
          variant="tonal"
          size="medium"
          onPress={() => pickContact(submitContact)}
        />
      )}
      <TextField
        label="Phone number"
        keyboardType="phone-pad"
        returnKeyType="done"
        value={typedNumber}
        error={hasSubmitted ? findInputError(numberSchema, typedNumber) : undefined}
        onChangeText={setTypedNumber}
        onSubmitEditing={submitTypedNumber}
      />
    </Sheet>
  );
}
