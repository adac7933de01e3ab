import { useDeferredValue, useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { DividedRows } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { ROW_PRESS_DELAY_MS } from '@/constants/theme';
import { useLocale } from '@/hooks/use-locale';
import { searchCurrencies } from '@/lib/billing/currencies';
import type { Currency } from '@/lib/billing/currencies';

/** The sheet opens with these rows, and React renders the rest in the background. */
const INITIAL_ROW_COUNT = 16;

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onSelect(code: string): void;
}

function CurrencyRow({ currency, isSelected, onSelect }: CurrencyRowProps): ReactNode {
  const { code, name, symbols } = currency;
  const color = isSelected ? 'primary-text' : 'foreground';
  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      unstable_pressDelay={ROW_PRESS_DELAY_MS}
      onPress={() => onSelect(code)}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Text variant="rowTitle" color={color} className="min-w-11">
        {code}
      </Text>
      <Text color={color} className="flex-1">
        {name}
      </Text>
      {isSelected ? <Icon name="check" color={color} /> : <Text color="muted">{symbols[0]}</Text>}
    </Pressable>
  );
}

interface CurrencySheetProps {
  selectedCode: string;
  onSelect(code: string): void;
  onClose(): void;
}

export function CurrencySheet({ selectedCode, onSelect, onClose }: CurrencySheetProps): ReactNode {
  const locale = useLocale();
  const [searchText, setSearchText] = useState('');
  const matches = searchCurrencies(searchText, [selectedCode, locale.currency]);
  const currencies = useDeferredValue(matches, matches.slice(0, INITIAL_ROW_COUNT));

  return (
    <Sheet title="Choose a currency" isFullHeight onClose={onClose}>
      <SearchField label="Search currencies" value={searchText} onChangeText={setSearchText} />
      {currencies.length === 0 && (
        <EmptyState
          icon="search-off"
          title="No currencies match"
          message="Try a name such as Euro, or a code such as EUR."
        />
      )}
      <View role="radiogroup" aria-label="Currencies" collapsable={false}>
        <DividedRows>
          {currencies.map((currency) => (
            <CurrencyRow
              key={currency.code}
              currency={currency}
              isSelected={currency.code === selectedCode}
              onSelect={onSelect}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
