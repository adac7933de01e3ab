import { createContext, use, useEffect, useEffectEvent } from 'react';
import { useRuntime } from '@/hooks/use-runtime';

/** While the app is locked, Back leaves the app instead of closing a covered sheet or screen. */
export const IsLockedContext = createContext(false);

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last runs. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { activity } = useRuntime();
  const isLocked = use(IsLockedContext);
  const handleBack = useEffectEvent(isLocked ? activity.exitApp : onBack);

  useEffect(() => {
    if (!isEnabled) return;
    return activity.subscribeToBackPresses(() => {
      handleBack();
      return true;
    });
  }, [activity, isEnabled]);
}
