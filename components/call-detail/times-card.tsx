import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BilledTimeField } from '@/components/call-form/billed-time-field';
import { DurationSheet } from '@/components/call-form/duration-sheet';
import { RowCard } from '@/components/ui/card';
import { Overlay } from '@/components/ui/overlay';
import { ValueRow } from '@/components/ui/value-row';
import type { CallForm } from '@/hooks/use-call-form';
import { useCallTimePickers } from '@/hooks/use-call-time-pickers';
import { useFormatter } from '@/hooks/use-locale';
import { isBillableOrPending } from '@/lib/calls/call-transitions';
import { formatFullDate } from '@/lib/format/date';
import { formatBilledTime } from '@/lib/format/duration';

export function TimesCard({ form }: { form: CallForm }): ReactNode {
  const formatter = useFormatter();
  const { endText, pickCallDate, pickStartTime, pickEndTime } = useCallTimePickers(form);
  const [isEditingDuration, setIsEditingDuration] = useState(false);
  const { call, errors } = form;
  const isDurationValid = errors.durationSec === undefined;

  return (
    <>
      <RowCard>
        <ValueRow
          icon="event"
          label="Date"
          value={formatFullDate(call.localDate)}
          onPress={pickCallDate}
        />
        <ValueRow
          icon="schedule"
          label="Start"
          value={formatter.formatStartTime(call)}
          error={errors.startedAt}
          onPress={pickStartTime}
        />
        <ValueRow
          icon="call-end"
          label="End"
          value={endText}
          error={errors.durationSec}
          onPress={pickEndTime}
        />
        <ValueRow
          icon="timelapse"
          label="Duration"
          value={isDurationValid ? formatBilledTime(call.durationSec) : 'Not set'}
          onPress={() => setIsEditingDuration(true)}
        />
        {isDurationValid && isBillableOrPending(call) && (
          <View className="py-2">
            <BilledTimeField form={form} />
          </View>
        )}
      </RowCard>
      {isEditingDuration && (
        <Overlay>
          <DurationSheet
            call={call}
            onSubmit={form.updateDraft}
            onClose={() => setIsEditingDuration(false)}
          />
        </Overlay>
      )}
    </>
  );
}
