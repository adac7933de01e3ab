import type { ReactNode } from 'react';
import { MinutesSheet } from '@/components/call-form/minutes-sheet';
import { Button } from '@/components/ui/button';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { durationMinutesSchema, isDurationConfirmable } from '@/lib/call-editing/call-schemas';
import type { Call } from '@/lib/calls/call';
import { isDurationUncertain } from '@/lib/calls/call-transitions';
import { formatBilledTime } from '@/lib/format/duration';

interface DurationSheetProps {
  call: Call;
  onSubmit(fields: CallDraft): void;
  onClose(): void;
}

/** Corrects a duration, or confirms an uncertain one. */
export function DurationSheet({ call, onSubmit, onClose }: DurationSheetProps): ReactNode {
  const isUncertain = isDurationUncertain(call);

  function submitDuration(durationSec: number): void {
    onSubmit({ durationSec, durationAccuracy: 'exact' });
    onClose();
  }

  const keepButton = (
    <Button
      label={`Keep ${formatBilledTime(call.durationSec)}`}
      variant="tonal"
      onPress={() => submitDuration(call.durationSec)}
    />
  );
  return (
    <MinutesSheet
      title="How long was the call?"
      label="Duration"
      hint={
        isUncertain
          ? 'The call history in your Phone app may show it.'
          : 'The start stays the same, and the end moves.'
      }
      schema={durationMinutesSchema}
      submitLabel="Set duration"
      secondaryButton={isUncertain && isDurationConfirmable(call.durationSec) && keepButton}
      onSubmit={submitDuration}
      onClose={onClose}
    />
  );
}
