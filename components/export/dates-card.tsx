import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionGroup } from '@/components/export/option-group';
import { Card } from '@/components/ui/card';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { PickerButton } from '@/components/ui/picker-button';
import { Text } from '@/components/ui/text';
import type { ExportForm } from '@/hooks/use-export';
import { useLocale } from '@/hooks/use-locale';
import { usePickers } from '@/hooks/use-pickers';
import { findDatePreset, listDatePresets } from '@/lib/export/date-presets';
import { dateRangeSchema } from '@/lib/export/export-options';
import { formatShortDate } from '@/lib/format/date';
import type { DateRange } from '@/lib/time/local-time';
import { findInputError } from '@/lib/validation';

export function DatesCard({ options: { dateRange }, changeOptions }: ExportForm): ReactNode {
  const { today, firstWeekday } = useLocale();
  const { pickDate } = usePickers();
  const presets = listDatePresets(today, firstWeekday);
  const selectedPreset = findDatePreset(presets, dateRange);
  const error = findInputError(dateRangeSchema, dateRange);

  function editDate(fieldName: keyof DateRange): void {
    pickDate(dateRange[fieldName], (date) =>
      changeOptions({ dateRange: { ...dateRange, [fieldName]: date } }),
    );
  }

  return (
    <Card className="py-3.5">
      <OptionGroup title="Dates" error={error}>
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              isExclusive
              isSelected={preset === selectedPreset}
              onPress={() => changeOptions({ dateRange: preset.dateRange })}
            />
          ))}
          <Chip
            label="Custom"
            isExclusive
            isSelected={selectedPreset === null}
            onPress={() => editDate('from')}
          />
        </ChipGroup>
        <View className="flex-row flex-wrap items-center gap-2">
          <PickerButton
            label="Start date"
            icon="event"
            value={formatShortDate(dateRange.from, today)}
            hasError={error !== undefined}
            className="min-w-[40%] grow px-2.5"
            onPress={() => editDate('from')}
          />
          <Text aria-hidden variant="caption" color="muted">
            to
          </Text>
          <PickerButton
            label="End date"
            icon="event"
            value={formatShortDate(dateRange.to, today)}
            hasError={error !== undefined}
            className="min-w-[40%] grow px-2.5"
            onPress={() => editDate('to')}
          />
        </View>
      </OptionGroup>
    </Card>
  );
}
