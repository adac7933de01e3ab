import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CurrencySheet } from '@/components/tags/currency-sheet';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Overlay } from '@/components/ui/overlay';
import { PickerButton } from '@/components/ui/picker-button';
import { TextField } from '@/components/ui/text-field';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import type { Money } from '@/lib/billing/money';
import { formatTypedRate } from '@/lib/billing/typed-rate';
import type { TagFormValues } from '@/lib/tags/tag-form';

interface RateFieldProps {
  values: Pick<TagFormValues, 'typedRate' | 'currency'>;
  hint?: string;
  error?: string;
  /** Offered while the rate is empty, and applied only when pressed. */
  suggestedRate: Money | null;
  onChange(changes: Partial<TagFormValues>): void;
}

export function RateField({
  values,
  hint,
  error,
  suggestedRate,
  onChange,
}: RateFieldProps): ReactNode {
  const { decimalSeparator } = useLocale();
  const formatter = useFormatter();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  function applyRate(rate: Money): void {
    onChange({ typedRate: formatTypedRate(rate, decimalSeparator), currency: rate.currency });
  }

  function selectCurrency(currency: string): void {
    onChange({ currency });
    setIsCurrencySheetOpen(false);
  }

  return (
    <View className="gap-2.5">
      <TextField
        label="Hourly rate"
        placeholder="Optional"
        keyboardType="decimal-pad"
        returnKeyType="done"
        hint={hint}
        value={values.typedRate}
        error={error}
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
      {isCurrencySheetOpen && (
        <Overlay>
          <CurrencySheet
            selectedCode={values.currency}
            onSelect={selectCurrency}
            onClose={() => setIsCurrencySheetOpen(false)}
          />
        </Overlay>
      )}
    </View>
  );
}
