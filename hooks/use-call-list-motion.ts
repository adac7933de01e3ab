import { createContext } from 'react';
import { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '@/hooks/use-required-context';

/** Covers a row's exit, the write and the slide of the rows below. It also is longer than the double-tap timeout. */
const LIST_MOTION_DURATION_MS = 500;

/** The interval after a decision, in which a list's rows move and take no taps. */
export interface ListMotion {
  remainingMs: SharedValue<number>;
  startMotion(): void;
}

export const ListMotionContext = createContext<ListMotion | null>(null);

export function useCreateListMotion(): ListMotion {
  const remainingMs = useSharedValue(0);

  function startMotion(): void {
    remainingMs.set(LIST_MOTION_DURATION_MS);
    // This is a countdown, which reduced motion must not skip.
    remainingMs.set(
      withTiming(0, { duration: LIST_MOTION_DURATION_MS, reduceMotion: ReduceMotion.Never }),
    );
  }

  return { remainingMs, startMotion };
}

export function useListMotion(): ListMotion {
  return useRequiredContext(ListMotionContext, 'ListMotionContext');
}
