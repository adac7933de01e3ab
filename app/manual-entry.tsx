import type { ReactNode } from 'react';
import { BilledTimeField } from '@/components/call-form/billed-time-field';
import { DirectionField } from '@/components/call-form/caller-fields';
import { NoteField } from '@/components/call-form/note-field';
import { TagFields } from '@/components/call-form/tag-fields';
import { CallerCard } from '@/components/manual-entry/caller-card';
import { EntryTimesCard } from '@/components/manual-entry/entry-times-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useManualEntryForm } from '@/hooks/use-manual-entry-form';

export function ManualEntryScreen(): ReactNode {
  const form = useManualEntryForm();

  return (
    <Screen
      header={<StackHeader title="Add a call" />}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveCall} />}
    >
      <CallerCard form={form} />
      <EntryTimesCard form={form} />
      <Card className="gap-3.5">
        <TagFields form={form} />
        <NoteField form={form} />
        <DirectionField
          value={form.call.direction}
          onChange={(direction) => form.updateDraft({ direction })}
        />
        {form.hasDuration && <BilledTimeField form={form} />}
      </Card>
    </Screen>
  );
}
