import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { PeriodSelection } from '@/hooks/use-report-period';
import type { PeriodUnit } from '@/lib/time/period';

const UNIT_SEGMENTS: Segment<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

interface PeriodPickerProps {
  selection: PeriodSelection;
  title: string;
  isLoading: boolean;
}

export function PeriodPicker({ selection, title, isLoading }: PeriodPickerProps): ReactNode {
  const colors = useColors();
  const { unit } = selection.period;

  return (
    <View>
      <SegmentedControl
        label="Period"
        role="tab"
        segments={UNIT_SEGMENTS}
        value={unit}
        onChange={selection.selectUnit}
      />
      <View className="-mx-1 min-h-[52px] flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          variant="plain"
          onPress={selection.selectPrevious}
        />
        <View className="flex-1 items-end">
          {isLoading && <ActivityIndicator aria-label="Loading" color={colors.primary} />}
        </View>
        <Text role="heading" aria-live="polite" variant="rowTitle" className="shrink text-center">
          {title}
        </Text>
        <View className="min-w-10 flex-1 items-end">
          {!selection.isCurrent && (
            <IconButton
              icon="today"
              label={`This ${unit}`}
              variant="muted"
              onPress={selection.selectCurrent}
            />
          )}
        </View>
        <IconButton
          icon="chevron-right"
          label={`Next ${unit}`}
          variant="plain"
          isDisabled={selection.isCurrent}
          onPress={selection.selectNext}
        />
      </View>
    </View>
  );
}
