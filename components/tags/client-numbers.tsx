import { useState } from 'react';
import type { ReactNode } from 'react';
import { AddNumberSheet } from '@/components/contacts/add-number-sheet';
import type { NumberSelection } from '@/components/contacts/add-number-sheet';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Overlay } from '@/components/ui/overlay';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { getTagColorToken } from '@/constants/theme';
import { useAddClientNumbers, useRemoveClientNumber } from '@/hooks/use-client';
import { useFormatter } from '@/hooks/use-locale';
import { showToast } from '@/hooks/use-toast';
import type { ClientSummary } from '@/lib/tags/client-summary';

export function ClientNumbers({ summary }: { summary: ClientSummary }): ReactNode {
  const { client, numbers } = summary;
  const { formatPhoneNumber } = useFormatter();
  const addNumbers = useAddClientNumbers(client);
  const removeNumber = useRemoveClientNumber(client);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitNumbers({ phoneNumbersE164 }: NumberSelection): void {
    addNumbers.runAction(phoneNumbersE164, ({ isAdded }) => {
      if (isAdded) setIsSheetOpen(false);
    });
  }

  function removeWithUndo(phoneNumberE164: string): void {
    removeNumber.runAction(phoneNumberE164, () =>
      showToast({
        message: `${formatPhoneNumber(phoneNumberE164)} removed`,
        action: { label: 'Undo', onPress: () => addNumbers.runAction([phoneNumberE164]) },
      }),
    );
  }

  return (
    <Section title="Numbers">
      <RowCard>
        {numbers.length === 0 && (
          <Text color="muted" className="py-3.5">
            Add a number, and its calls arrive tagged {client.name}.
          </Text>
        )}
        {numbers.map(({ phoneNumberE164, contactName }) => (
          <ListRow
            key={phoneNumberE164}
            title={formatPhoneNumber(phoneNumberE164)}
            subtitle={contactName ?? undefined}
            leading={<Tile icon="call" color={getTagColorToken(client.colour)} />}
            control={
              <IconButton
                icon="remove-circle-outline"
                label={`Remove ${formatPhoneNumber(phoneNumberE164)}`}
                variant="muted"
                className="-mr-2"
                onPress={() => removeWithUndo(phoneNumberE164)}
              />
            }
          />
        ))}
        <Button
          label="Add a number"
          icon="add"
          variant="text"
          size="medium"
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <Overlay>
          <AddNumberSheet
            title={`Add a number for ${client.name}`}
            submitLabel="Add number"
            isBusy={addNumbers.isPending}
            onSubmit={submitNumbers}
            onClose={() => setIsSheetOpen(false)}
          />
        </Overlay>
      )}
    </Section>
  );
}
