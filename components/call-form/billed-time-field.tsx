import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { MinutesSheet } from '@/components/call-form/minutes-sheet';
import { useFontScale } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { PickerButton } from '@/components/ui/picker-button';
import { Text } from '@/components/ui/text';
import type { CallForm } from '@/hooks/use-call-form';
import { roundUpDurationSec } from '@/lib/billing/billing';
import type { Billing } from '@/lib/billing/billing';
import {
  changeBilledTime,
  getNextBilledSec,
  getPreviousBilledSec,
} from '@/lib/call-editing/billed-override';
import { billedMinutesSchema, MAX_DURATION_SEC } from '@/lib/call-editing/call-schemas';
import { formatIncrement } from '@/lib/format/billing';
import { formatBilledTime } from '@/lib/format/duration';

/** At the default font size. It is fixed, so that a longer caption cannot wrap the stepper. */
const MIN_LABEL_WIDTH = 96;

/** The reset replaces the caption: a row of its own would move a sheet's stepper between taps. */
function BilledTimeLabel({ form }: { form: CallForm }): ReactNode {
  const { call, billing } = form;
  if (call.billedDurationSec === null) {
    return (
      <View>
        <Text variant="rowTitle">Billed time</Text>
        <Text variant="caption" color="muted">
          {formatIncrement(billing.roundingMinutes)}
        </Text>
      </View>
    );
  }

  const roundedSec = roundUpDurationSec(call.durationSec, billing.roundingMinutes);
  const resetLabel = `Reset to ${formatBilledTime(roundedSec)}`;
  return (
    <Pressable
      role="button"
      aria-label={resetLabel}
      onPress={() => form.updateDraft({ billedDurationSec: null })}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Text variant="rowTitle">Billed time</Text>
      <Text variant="badge" color="primary-text" className="underline">
        {resetLabel}
      </Text>
    </Pressable>
  );
}

interface BilledTimeStepperProps {
  billing: Billing;
  onStep(billedSec: number): void;
  onPressValue(): void;
}

function BilledTimeStepper({ billing, onStep, onPressValue }: BilledTimeStepperProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <IconButton
        icon="remove"
        label="Bill less time"
        isDisabled={billing.billedSec <= 0}
        onPress={() => onStep(getPreviousBilledSec(billing))}
      />
      <PickerButton
        label="Billed time"
        value={formatBilledTime(billing.billedSec)}
        className="min-w-20 shrink justify-center px-2.5"
        onPress={onPressValue}
      />
      <IconButton
        icon="add"
        label="Bill more time"
        isDisabled={billing.billedSec >= MAX_DURATION_SEC}
        onPress={() => onStep(getNextBilledSec(billing))}
      />
    </View>
  );
}

/** Steps or types the override of the billed duration, and resets it. */
export function BilledTimeField({ form }: { form: CallForm }): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const fontScale = useFontScale();
  const { call, billing } = form;

  function setBilledSec(billedSec: number): void {
    form.updateDraft(changeBilledTime(call, { ...billing, billedSec }));
    setIsTyping(false);
  }

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="shrink grow" style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}>
        <BilledTimeLabel form={form} />
      </View>
      <BilledTimeStepper
        billing={billing}
        onStep={setBilledSec}
        onPressValue={() => setIsTyping(true)}
      />
      {isTyping && (
        <Overlay>
          <MinutesSheet
            title="How much time do you bill?"
            label="Billed time"
            hint={`The call lasted ${formatBilledTime(call.durationSec)}. Enter 0 for no charge.`}
            schema={billedMinutesSchema}
            submitLabel="Set billed time"
            onSubmit={setBilledSec}
            onClose={() => setIsTyping(false)}
          />
        </Overlay>
      )}
    </View>
  );
}
