import type { ReactNode } from 'react';
import { NameField, NumberField } from '@/components/call-form/caller-fields';
import { ContactButton } from '@/components/manual-entry/contact-button';
import { Card } from '@/components/ui/card';
import type { ManualEntryForm } from '@/hooks/use-manual-entry-form';
import { usePermissions } from '@/hooks/use-permissions';

export function CallerCard({ form }: { form: ManualEntryForm }): ReactNode {
  const permissions = usePermissions();

  function fillCaller(contactName: string, number: string): void {
    form.setNumber(number);
    form.updateDraft({ contactName });
  }

  return (
    <Card className="gap-3.5">
      <NumberField
        value={form.entry.number}
        error={form.entryErrors.number}
        trailing={permissions.contacts === 'granted' && <ContactButton onPick={fillCaller} />}
        onChangeText={form.setNumber}
      />
      <NameField
        value={form.call.contactName ?? ''}
        error={form.errors.contactName}
        onChangeText={(contactName) => form.updateDraft({ contactName })}
      />
    </Card>
  );
}
