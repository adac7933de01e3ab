import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MinutesField } from '@/components/call-form/minutes-field';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { PickerButton } from '@/components/ui/picker-button';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import type { ManualEntryForm } from '@/hooks/use-manual-entry-form';
import { formatRelativeDate } from '@/lib/format/date';

export function EntryTimesCard({ form }: { form: ManualEntryForm }): ReactNode {
  const { today } = useLocale();
  const formatter = useFormatter();
  const { call, entryErrors } = form;
  const hasStartError = entryErrors.startedAt !== undefined;

  return (
    <Card className="gap-3.5">
      <MinutesField
        label="Duration"
        value={form.entry.duration}
        error={entryErrors.duration}
        onChangeText={form.setDuration}
      />
      <Field
        label="Start"
        hint={form.hasDuration ? `Ends at ${form.endText}` : undefined}
        error={entryErrors.startedAt}
      >
        <View className="flex-row flex-wrap gap-2.5">
          <PickerButton
            label="Start date"
            icon="event"
            value={formatRelativeDate(call.localDate, today)}
            hasError={hasStartError}
            className="max-w-full grow"
            onPress={form.pickStartDate}
          />
          <PickerButton
            label="Start time"
            icon="schedule"
            value={formatter.formatStartTime(call)}
            hasError={hasStartError}
            className="grow"
            onPress={form.pickStartTime}
          />
        </View>
      </Field>
    </Card>
  );
}
