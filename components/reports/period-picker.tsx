import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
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
  const { unit } = selection.period;
  // Equal sides center the title. With large text it needs their width.
  const sideClassName = useHasLargeText() ? '' : 'w-11';

  return (
    <View>
      <SegmentedControl
        label="Period"
        role="tab"
        segments={UNIT_SEGMENTS}
        value={unit}
        onChange={selection.selectUnit}
      />
      <View className="-mx-1 min-h-[52px] flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={`Previous ${unit}`}
          variant="plain"
          onPress={selection.selectPrevious}
        />
        <View className={sideClassName}>{isLoading && <Spinner label="Loading" />}</View>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="rowTitle"
          className="flex-1 text-center"
        >
          {title}
        </Text>
        <View className={sideClassName}>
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
