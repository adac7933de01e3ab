import { hashKey, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { showErrorToast } from '@/hooks/use-toast';
import type { Runtime } from '@/lib/runtime';

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save — check storage and try again';
export const DELETE_FAILURE_MESSAGE = 'Couldn’t delete — check storage and try again';

export interface Action<Input = void, Result = void> {
  /** `onSuccess` runs even if the component has unmounted, as a decided row has. */
  runAction(input: Input, onSuccess?: (result: Result) => void): void;
  isPending: boolean;
}

interface ActionOptions {
  /** Shown for any error but a `UserFacingError`, which has its own message. */
  failureMessage?: string;
  hasHaptic?: boolean;
}

/**
 * Wraps something that the user starts. Success gives a light haptic, failure shows a toast, and a
 * second tap with the same input is ignored while the first is running.
 */
export function useAction<Input = void, Result = void>(
  performAction: (runtime: Runtime, input: Input) => Promise<Result>,
  { failureMessage = SAVE_FAILURE_MESSAGE, hasHaptic = true }: ActionOptions = {},
): Action<Input, Result> {
  const runtime = useRuntime();
  const runningInputKeys = useRef(new Set<string>());
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => performAction(runtime, input),
  });

  function playHaptic(): void {
    runtime.haptics
      .playLightImpact()
      .catch((error) => runtime.logger.logError('playLightImpact', error));
  }

  function runAction(input: Input, onSuccess?: (result: Result) => void): void {
    const inputKey = hashKey([input]);
    if (runningInputKeys.current.has(inputKey)) return;

    runningInputKeys.current.add(inputKey);
    mutateAsync(input)
      .then((result) => {
        if (hasHaptic) playHaptic();
        onSuccess?.(result);
      })
      .catch((error: unknown) => showErrorToast(error, failureMessage))
      .finally(() => runningInputKeys.current.delete(inputKey));
  }

  return { runAction, isPending };
}
