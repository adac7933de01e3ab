import type { ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { SETUP_STEPS } from '@/hooks/use-setup';
import type { SetupStep } from '@/hooks/use-setup';

export function StepDots({ currentStep }: { currentStep: SetupStep }): ReactNode {
  const currentIndex = SETUP_STEPS.indexOf(currentStep);

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${currentIndex + 1} of ${SETUP_STEPS.length}`}
      className="flex-row gap-1.5"
    >
      {SETUP_STEPS.map((step, index) => (
        <View
          key={step}
          className={mergeClassNames(
            'h-2 rounded-full',
            index === currentIndex ? 'w-6' : 'w-2',
            index <= currentIndex ? 'bg-accent-on-dark' : 'bg-on-dark opacity-30',
          )}
        />
      ))}
    </View>
  );
}
