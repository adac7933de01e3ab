import { useState } from 'react';
import type { ReactNode } from 'react';
import { NameField } from '@/components/call-form/caller-fields';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import { usePermissions } from '@/hooks/use-permissions';
import { usePickers } from '@/hooks/use-pickers';
import { showToast } from '@/hooks/use-toast';
import { createTypedNumberSchema, listContactNumbers } from '@/lib/calls/typed-number';
import type { Contact } from '@/lib/services';
import { collapseWhitespace } from '@/lib/text';
import { findInputError } from '@/lib/validation';

export interface NumberSelection {
  /** One typed number, or every number of a picked contact. */
  phoneNumbersE164: string[];
  contactName: string | null;
}

interface AddNumberSheetProps {
  title: string;
  submitLabel: string;
  /** Lets the user name a typed number. */
  hasNameField?: boolean;
  isBusy: boolean;
  onSubmit(selection: NumberSelection): void;
  onClose(): void;
}

export function AddNumberSheet({
  title,
  submitLabel,
  hasNameField = false,
  isBusy,
  onSubmit,
  onClose,
}: AddNumberSheetProps): ReactNode {
  const { phoneRegion } = useLocale();
  const permissions = usePermissions();
  const { pickContact } = usePickers();
  const [typedNumber, setTypedNumber] = useState('');
  const [typedName, setTypedName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const numberSchema = createTypedNumberSchema(phoneRegion);

  function submitTypedNumber(): void {
    setHasSubmitted(true);
    const result = numberSchema.safeParse(typedNumber);
    const contactName = collapseWhitespace(typedName) || null;
    if (result.success) onSubmit({ phoneNumbersE164: [result.data], contactName });
  }

  function submitContact(contact: Contact): void {
    const phoneNumbersE164 = listContactNumbers(contact, phoneRegion);
    if (phoneNumbersE164.length > 0) onSubmit({ phoneNumbersE164, contactName: contact.name });
    else showToast({ message: 'That contact has no full phone number', isError: true });
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={typedNumber !== '' || typedName !== ''}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitTypedNumber} />}
    >
      <Button
        label={
          permissions.contacts === 'granted' ? 'Choose from contacts' : 'Allow access to contacts'
        }
        icon="contacts"
        variant="tonal"
        size="medium"
        onPress={() => pickContact(submitContact)}
      />
      <TextField
        label="Phone number"
        keyboardType="phone-pad"
        returnKeyType="done"
        value={typedNumber}
        error={hasSubmitted ? findInputError(numberSchema, typedNumber) : undefined}
        onChangeText={setTypedNumber}
        onSubmitEditing={submitTypedNumber}
      />
      {hasNameField && (
        <NameField
          returnKeyType="done"
          value={typedName}
          onChangeText={setTypedName}
          onSubmitEditing={submitTypedNumber}
        />
      )}
    </Sheet>
  );
}
