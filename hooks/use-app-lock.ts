import { useMutation } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { useSettings } from '@/hooks/use-settings';
import { showErrorToast } from '@/hooks/use-toast';
import { authenticateOwner, hasLockTimeoutElapsed, setLockEnabled } from '@/lib/lock/app-lock';

export interface AppLockState {
  isLocked: boolean;
  /** Also true in the background, so that the first frame after a return shows no call. */
  isCovered: boolean;
  /** False from launch until the first unlock. */
  hasBeenUnlocked: boolean;
  hasUnlockFailed: boolean;
  requestUnlock(): void;
}

export function useAppLock(): AppLockState {
  const { activity, authenticator, clock } = useRuntime();
  const { lockEnabled } = useSettings();
  const [lockReason, setLockReason] = useState<'launch' | 'timeout' | null>(
    lockEnabled ? 'launch' : null,
  );
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundedAt = useRef<number | null>(null);
  const isLocked = lockReason !== null;

  const { mutate: requestUnlock, isError: hasUnlockFailed } = useMutation({
    mutationFn: () => authenticateOwner(authenticator, 'Unlock Callworth'),
    onSuccess(isAuthenticated) {
      if (!isAuthenticated) return;
      // Android's PIN screen puts the app in the background; the time spent there must not lock it.
      if (backgroundedAt.current !== null) backgroundedAt.current = clock.getTimeMs();
      setLockReason(null);
    },
  });

  useEffect(() => {
    if (isLocked) requestUnlock();
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    activity
      .setScreenCaptureBlocked(lockEnabled)
      .catch((error) => showErrorToast(error, 'Couldn’t change the recent-apps preview'));
  }, [activity, lockEnabled]);

  useEffect(
    () =>
      activity.subscribeToForegroundChanges((isForeground) => {
        const timeMs = clock.getTimeMs();
        const sinceMs = backgroundedAt.current ?? timeMs;
        if (isForeground && lockEnabled && hasLockTimeoutElapsed(sinceMs, timeMs)) {
          setLockReason((reason) => reason ?? 'timeout');
        }
        backgroundedAt.current = isForeground ? null : sinceMs;
        setIsInBackground(!isForeground);
      }),
    [activity, clock, lockEnabled],
  );

  return {
    isLocked,
    isCovered: isLocked || (lockEnabled && isInBackground),
    hasBeenUnlocked: lockReason !== 'launch',
    hasUnlockFailed,
    requestUnlock,
  };
}

export function useSetLockEnabled(): Action<boolean> {
  return useAction(setLockEnabled, { failureMessage: 'Couldn’t change the app lock. Try again.' });
}

export function useHasScreenLock(): UseQueryResult<boolean> {
  return useRuntimeQuery(['hasScreenLock'], ({ authenticator }) => authenticator.hasScreenLock());
}
