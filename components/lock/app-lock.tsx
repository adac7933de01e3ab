import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LockScreen } from '@/components/lock/lock-screen';
import { useAppLock } from '@/hooks/use-app-lock';
import { IsLockedContext } from '@/hooks/use-back-handler';

/** Covers `children` without unmounting them, so that open sheets and typed text survive. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const lock = useAppLock();
  return (
    <IsLockedContext value={lock.isLocked}>
      <View
        aria-hidden={lock.isCovered}
        collapsable={false}
        pointerEvents={lock.isCovered ? 'none' : 'auto'}
        className="flex-1"
      >
        {lock.hasBeenUnlocked && children}
      </View>
      {lock.isCovered && <LockScreen {...lock} />}
    </IsLockedContext>
  );
}
