import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CurrencySheet } from '@/components/tags/currency-sheet';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Overlay } from '@/components/ui/overlay';
import { PickerButton } from '@/components/ui/picker-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Money } from '@/lib/billing/money';
import { formatTypedRate } from '@/lib/billing/typed-rate';
import { formatRoundingExample, ROUNDING_LABELS } from '@/lib/settings/rounding-labels';
import type { TagFormValues } from '@/lib/tags/tag-form';

const INCREMENT_SEGMENTS: Segment<RoundingMinutes | null>[] = [
  { value: null, label: 'Default' },
  ...ROUNDING_OPTIONS.map((value) => ({ value, label: ROUNDING_LABELS[value] })),
];

interface ClientTermsCardProps {
  values: TagFormValues;
  rateError?: string;
  hasStoredRate: boolean;
  /** Offered while the rate is empty, and applied only when pressed. */
  suggestedRate: Money | null;
  onChange(changes: Partial<TagFormValues>): void;
}

export function ClientTermsCard({
  values,
  rateError,
  hasStoredRate,
  suggestedRate,
  onChange,
}: ClientTermsCardProps): ReactNode {
  const settings = useSettings();
  const { decimalSeparator } = useLocale();
  const formatter = useFormatter();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const incrementHint =
    values.roundingMinutes === null
      ? `${formatRoundingExample(settings.roundingMinutes)}, as in Settings`
      : formatRoundingExample(values.roundingMinutes);

  function applyRate(rate: Money): void {
    onChange({ typedRate: formatTypedRate(rate, decimalSeparator), currency: rate.currency });
  }

  function selectCurrency(currency: string): void {
    onChange({ currency });
    setIsCurrencySheetOpen(false);
  }

  return (
    <Card className="gap-4">
      <View className="gap-2.5">
        <TextField
          label="Hourly rate"
          placeholder="Optional"
          keyboardType="decimal-pad"
          returnKeyType="done"
          hint={hasStoredRate ? 'A new rate doesn’t change completed calls' : undefined}
          value={values.typedRate}
          error={rateError}
          onChangeText={(typedRate) => onChange({ typedRate })}
          trailing={
            <PickerButton
              label="Currency"
              icon="unfold-more"
              value={values.currency}
              className="-mr-3.5 rounded-none border-0 border-l bg-transparent"
              onPress={() => setIsCurrencySheetOpen(true)}
            />
          }
        />
        {suggestedRate && values.typedRate === '' && (
          <ChipGroup>
            <Chip
              icon="history"
              label={`Use last rate: ${formatter.formatRate(suggestedRate)}`}
              onPress={() => applyRate(suggestedRate)}
            />
          </ChipGroup>
        )}
      </View>
      <Field label="Billing increment" hint={incrementHint}>
        <SegmentedControl
          label="Billing increment"
          segments={INCREMENT_SEGMENTS}
          value={values.roundingMinutes}
          onChange={(roundingMinutes) => onChange({ roundingMinutes })}
        />
      </Field>
      {isCurrencySheetOpen && (
        <Overlay>
          <CurrencySheet
            selectedCode={values.currency}
            onSelect={selectCurrency}
            onClose={() => setIsCurrencySheetOpen(false)}
          />
        </Overlay>
      )}
    </Card>
  );
}
