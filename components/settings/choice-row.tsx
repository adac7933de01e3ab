import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';

interface ChoiceRowProps<Value> {
  title: string;
  subtitle: string;
  leading: ReactNode;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row with its options below it. */
export function ChoiceRow<Value>({
  title,
  subtitle,
  leading,
  segments,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View className="pb-3.5">
      <ListRow title={title} subtitle={subtitle} leading={leading} />
      <SegmentedControl label={title} segments={segments} value={value} onChange={onChange} />
    </View>
  );
}
