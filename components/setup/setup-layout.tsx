import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { StepDots } from '@/components/setup/step-dots';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { BrandBackground } from '@/components/ui/page-background';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import type { SetupStep } from '@/hooks/use-setup';

function WelcomeHeader(): ReactNode {
  return (
    <View className="items-center gap-1.5">
      <Logo size={112} />
      <Text
        role="heading"
        variant="figure"
        color="on-dark"
        className="mt-2.5 text-[30px] leading-[38px]"
      >
        Callworth
      </Text>
      <Text color="on-dark" className="text-center">
        Bill every call you work on
      </Text>
    </View>
  );
}

function StepHeader({ onBack }: { onBack(): void }): ReactNode {
  return (
    <>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="onDark"
        className="absolute left-0 top-2.5"
        onPress={onBack}
      />
      <Logo size={72} />
    </>
  );
}

interface SetupLayoutProps {
  step: SetupStep;
  onBack(): void;
  children: ReactNode;
}

/** The logo and progress on dark green, above a card with `children`. */
export function SetupLayout({ step, onBack, children }: SetupLayoutProps): ReactNode {
  const colors = useColors();

  return (
    <>
      <StatusBar style="light" />
      {/* The key resets the scroll position for each step. */}
      <Screen key={step} background={<BrandBackground />}>
        <View className="grow items-center justify-center gap-5 py-4">
          {step === 'welcome' ? <WelcomeHeader /> : <StepHeader onBack={onBack} />}
          <StepDots currentStep={step} />
        </View>
        <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
          <View
            className="gap-2.5 rounded-sheet bg-surface p-5"
            style={{ boxShadow: `0 8px 24px ${colors.shadow}` }}
          >
            {children}
          </View>
        </Animated.View>
      </Screen>
    </>
  );
}
