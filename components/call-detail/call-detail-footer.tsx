import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { CallDetailForm } from '@/hooks/use-call-detail-form';
import { isDecided } from '@/lib/calls/call-transitions';

export function CallDetailFooter({ form }: { form: CallDetailForm }): ReactNode {
  const canComplete = isDecided(form.call) && !form.call.completed;

  if (form.hasChanges) {
    return (
      <View className="flex-row flex-wrap gap-2.5">
        {canComplete && (
          <Button
            label="Save and complete"
            variant="tonal"
            className="grow"
            isDisabled={form.isSaving}
            onPress={form.markCompleted}
          />
        )}
        <Button label="Save" className="grow" isBusy={form.isSaving} onPress={form.saveChanges} />
      </View>
    );
  }

  return (
    <>
      {!canComplete && (
        <Text variant="caption" color="muted" className="text-center">
          Choose Billable or Not billable first
        </Text>
      )}
      <Button
        label="Mark completed"
        icon="done-all"
        isDisabled={!canComplete}
        isBusy={form.isSaving}
        onPress={form.markCompleted}
      />
    </>
  );
}
