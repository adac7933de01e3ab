import type { ReactNode } from 'react';
import { PermissionsStep } from '@/components/setup/permissions-step';
import { ScheduleStep } from '@/components/setup/schedule-step';
import { SetupLayout } from '@/components/setup/setup-layout';
import { WelcomeStep } from '@/components/setup/welcome-step';
import { useSetupSteps } from '@/hooks/use-setup';

export function SetupScreen(): ReactNode {
  const { step, showStep, showPreviousStep } = useSetupSteps();

  return (
    <SetupLayout step={step} onBack={showPreviousStep}>
      {step === 'welcome' && <WelcomeStep onContinue={() => showStep('permissions')} />}
      {step === 'permissions' && <PermissionsStep onContinue={() => showStep('schedule')} />}
      {step === 'schedule' && <ScheduleStep />}
    </SetupLayout>
  );
}
