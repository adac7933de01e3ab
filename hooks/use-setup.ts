import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useBackHandler } from '@/hooks/use-back-handler';
import { usePermissions, useRequestPermission } from '@/hooks/use-permissions';
import { useUpdateSettings } from '@/hooks/use-settings';
import { useImportEarlierCalls } from '@/hooks/use-tracking';
import type { PermissionName } from '@/lib/services';
import type { ImportDayCount } from '@/lib/tracking/import-earlier-calls';
import { syncCalls } from '@/lib/tracking/sync-calls';

export const SETUP_STEPS = ['welcome', 'permissions', 'schedule'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

interface SetupSteps {
  step: SetupStep;
  showStep(step: SetupStep): void;
  showPreviousStep(): void;
}

/** Android's Back shows the previous step, and leaves the app from the first. */
export function useSetupSteps(): SetupSteps {
  const [step, showStep] = useState<SetupStep>('welcome');
  const previousStep = SETUP_STEPS[SETUP_STEPS.indexOf(step) - 1];

  function showPreviousStep(): void {
    if (previousStep) showStep(previousStep);
  }

  useBackHandler(previousStep !== undefined, showPreviousStep);
  return { step, showStep, showPreviousStep };
}

interface SetupPermissions {
  isPhoneRefused: boolean;
  requestPermission(name: PermissionName): void;
}

export function useSetupPermissions(): SetupPermissions {
  const { phoneState } = usePermissions();
  const permissionRequest = useRequestPermission();
  // Android reports `denied` both before the first request and after a refusal.
  const [wasPhoneRequested, setWasPhoneRequested] = useState(false);

  return {
    isPhoneRefused: phoneState === 'blocked' || (phoneState === 'denied' && wasPhoneRequested),
    requestPermission: (name) =>
      permissionRequest.runAction(name, () => {
        if (name === 'phoneState') setWasPhoneRequested(true);
      }),
  };
}

interface SetupCompletion {
  isFinishing: boolean;
  /** A null `importDayCount` imports nothing. */
  finishSetup(importDayCount: ImportDayCount | null): void;
}

/** The import starts after setup has ended, so that its failure cannot keep the user there. */
export function useSetupCompletion(): SetupCompletion {
  const updateSettings = useUpdateSettings();
  // Tracking starts at the first sync after setup.
  const startTracking = useAction(syncCalls, {
    failureMessage: 'Couldn’t start call tracking. Reopen the app to try again.',
    hasHaptic: false,
  });
  const importCalls = useImportEarlierCalls();

  return {
    isFinishing: updateSettings.isPending,
    finishSetup: (importDayCount) =>
      updateSettings.runAction({ setupDone: true }, () => {
        startTracking.runAction();
        if (importDayCount !== null) importCalls.runAction(importDayCount);
      }),
  };
}
