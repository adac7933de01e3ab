import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClassNames } from '@/components/ui/class-names';
import { MOTION_TIMING } from '@/constants/theme';

const THUMB_TRAVEL = 18;

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, MOTION_TIMING) }],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      hitSlop={11}
      onPress={() => onChange(!value)}
      className={mergeClassNames(
        'h-[26px] w-11 items-start rounded-full p-[3px] active:opacity-70',
        value ? 'bg-primary' : 'bg-outline',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-5 w-5 rounded-full bg-on-dark" />
      </Animated.View>
    </Pressable>
  );
}
