import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { PermissionsStep } from '@/components/setup/permissions-step';
import { ScheduleStep } from '@/components/setup/schedule-step';
import { SetupHeader } from '@/components/setup/setup-header';
import { WelcomeStep } from '@/components/setup/welcome-step';
import { BrandBackground } from '@/components/ui/page-background';
import { Screen } from '@/components/ui/screen';
import { useSetupSteps } from '@/hooks/use-setup';

export function SetupScreen(): ReactNode {
  const { step, showStep, showPreviousStep } = useSetupSteps();

  return (
    <Screen background={<BrandBackground />} isScrollable={false}>
      <StatusBar style="light" />
      <SetupHeader step={step} onBack={showPreviousStep} />
      {step === 'welcome' && <WelcomeStep onContinue={() => showStep('permissions')} />}
      {step === 'permissions' && <PermissionsStep onContinue={() => showStep('schedule')} />}
      {step === 'schedule' && <ScheduleStep />}
    </Screen>
  );
}
