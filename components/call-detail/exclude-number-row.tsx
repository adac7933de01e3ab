import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { confirmAction } from '@/hooks/use-confirmation';
import { useExcludedContacts, useExcludeNumbers } from '@/hooks/use-excluded-contacts';
import { useFormatter } from '@/hooks/use-locale';
import { showToast } from '@/hooks/use-toast';

interface ExcludeNumberRowProps {
  phoneNumberE164: string;
  contactName: string | null;
  onExcluded(): void;
}

export function ExcludeNumberRow({
  phoneNumberE164,
  contactName,
  onExcluded,
}: ExcludeNumberRowProps): ReactNode {
  const formatter = useFormatter();
  const excludedContacts = useExcludedContacts();
  const excludeNumbers = useExcludeNumbers();

  function excludeNumber(): void {
    excludeNumbers.runAction({ phoneNumbersE164: [phoneNumberE164], contactName }, () => {
      showToast({ message: 'Number excluded' });
      onExcluded();
    });
  }

  function confirmExclusion(): void {
    confirmAction(
      {
        title: `Exclude ${formatter.formatPhoneNumber(phoneNumberE164)}?`,
        message:
          'You won’t be asked about later calls with this number. This call and earlier ones stay as they are.',
        confirmLabel: 'Exclude',
      },
      excludeNumber,
    );
  }

  if (excludedContacts.data?.some((contact) => contact.phoneNumberE164 === phoneNumberE164)) {
    return (
      <ListRow
        title="This number is excluded"
        subtitle="Change that in Settings › Excluded contacts"
        leading={<Tile icon="block" color="outline" />}
      />
    );
  }
  return (
    <ListRow
      title="Exclude this number"
      subtitle="No more prompts for its calls"
      leading={<Tile icon="block" color="orange" />}
      onPress={confirmExclusion}
    />
  );
}
