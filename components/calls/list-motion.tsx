import { useLayoutEffect, useRef } from 'react';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { MOTION_TIMING } from '@/constants/theme';
import {
  ListMotionContext,
  useCreateListMotion,
  useListMotion,
} from '@/hooks/use-call-list-motion';

/** A decision removes a row and at most its heading. A cell that moves further was recycled. */
const MAX_REMOVED_ITEM_COUNT = 2;

/** Covers its list after a decision, so that a double tap cannot reach the row that moves up. */
export function ListMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const motion = useCreateListMotion();
  const { remainingMs } = motion;
  const coverStyle = useAnimatedStyle(() => ({
    pointerEvents: remainingMs.get() > 0 ? 'auto' : 'none',
  }));

  return (
    <View className="flex-1">
      <ListMotionContext value={motion}>{children}</ListMotionContext>
      <Animated.View style={[StyleSheet.absoluteFill, coverStyle]} />
    </View>
  );
}

interface SlidingCellProps extends ViewProps {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
}

/**
 * A FlashList cell that slides into the gap that a decided row leaves. A layout transition would
 * also animate each cell that FlashList recycles.
 */
export function SlidingCell({ index, style, ...viewProps }: SlidingCellProps): ReactNode {
  const { remainingMs } = useListMotion();
  const { top } = style;
  const previousPosition = useRef({ index, top });
  const offsetY = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useLayoutEffect(() => {
    const removedItemCount = previousPosition.current.index - index;
    const isSameItem = removedItemCount >= 0 && removedItemCount <= MAX_REMOVED_ITEM_COUNT;
    const distance = previousPosition.current.top - top;
    previousPosition.current = { index, top };
    if (!isSameItem || distance === 0) return;

    scheduleOnUI(() => {
      'worklet';
      if (remainingMs.get() === 0) return;
      offsetY.set(offsetY.get() + distance);
      offsetY.set(withTiming(0, MOTION_TIMING));
    });
  }, [index, offsetY, remainingMs, top]);

  return <Animated.View {...viewProps} style={[style, slideStyle]} />;
}
