import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '@/hooks/use-runtime';

/** Consumes Android's Back while `isEnabled`. The handler that was enabled last runs. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { activity } = useRuntime();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    return activity.subscribeToBackPresses(() => {
      handleBack();
      return true;
    });
  }, [activity, isEnabled]);
}
