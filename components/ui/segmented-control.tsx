import { useState } from 'react';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClassNames } from '@/components/ui/class-names';
import { useHasLargeText } from '@/components/ui/font-scale';
import { Text } from '@/components/ui/text';
import { MOTION_TIMING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for TalkBack. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tab` switches what a screen shows; `radio` chooses a value. */
  role?: 'tab' | 'radio';
}

function SelectionIndicator({ x, y, width, height }: LayoutRectangle): ReactNode {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => ({
    left: withTiming(x, MOTION_TIMING),
    width: withTiming(width, MOTION_TIMING),
  }));
  const fixedStyle = {
    position: 'absolute',
    top: y,
    height,
    borderRadius: 10,
    backgroundColor: colors.primary,
  } as const;
  return <Animated.View style={[fixedStyle, animatedStyle]} />;
}

/** Segments wrap onto a second line when large text makes them too wide for one. */
export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const hasLargeText = useHasLargeText();
  const [layouts, setLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const selectedLayout = layouts[selectedIndex];

  return (
    <View className="rounded-button border border-border bg-surface p-[3px]">
      <View
        role={role === 'tab' ? 'tablist' : 'radiogroup'}
        aria-label={label}
        collapsable={false}
        className="flex-row flex-wrap"
      >
        {selectedLayout && <SelectionIndicator {...selectedLayout} />}
        {segments.map((segment, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={segment.label}
              role={role}
              aria-label={segment.label}
              aria-selected={role === 'tab' ? isSelected : undefined}
              aria-checked={role === 'radio' ? isSelected : undefined}
              hitSlop={{ top: 4, bottom: 4 }}
              onPress={() => onChange(segment.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((previous) => ({ ...previous, [index]: layout }))
              }
              className={mergeClassNames(
                'min-h-10 min-w-12 grow items-center justify-center rounded-[10px] active:opacity-70',
                hasLargeText ? 'px-3' : 'px-px',
                isSelected && !selectedLayout && 'bg-primary',
              )}
            >
              <Text variant="label" color={isSelected ? 'on-primary' : 'muted'}>
                {segment.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
