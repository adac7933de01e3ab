import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';

/** TalkBack skips it: every sheet and dialog has a button that does the same. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={() => onPress()}
        className="flex-1 bg-scrim"
      />
    </Animated.View>
  );
}
