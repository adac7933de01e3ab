import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepDots } from '@/components/setup/step-dots';
import { useHasLargeText } from '@/components/ui/font-scale';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import type { SetupStep } from '@/hooks/use-setup';

const MIN_LOGO_SIZE = 40;

/** Takes the height that the card leaves, and is hidden when that is too little. */
function FlexibleLogo({ maxSize }: { maxSize: number }): ReactNode {
  const [size, setSize] = useState(0);

  return (
    <View
      className="grow"
      style={{ maxHeight: maxSize, width: size }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.height)}
    >
      <View className="absolute">{size >= MIN_LOGO_SIZE && <Logo size={size} />}</View>
    </View>
  );
}

function AppTitle(): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View className="items-center gap-1.5">
      <Text role="heading" variant="figure" color="on-dark" className="text-[30px] leading-[38px]">
        Callworth
      </Text>
      {!hasLargeText && (
        <Text color="on-dark" className="text-center">
          Bill every call you work on
        </Text>
      )}
    </View>
  );
}

export function SetupHeader({ step, onBack }: { step: SetupStep; onBack(): void }): ReactNode {
  const isFirstStep = step === 'welcome';

  return (
    <View className="min-h-[60px] grow items-center justify-center gap-4 px-4 pb-5 pt-2">
      {!isFirstStep && (
        <IconButton
          icon="arrow-back"
          label="Back"
          variant="onDark"
          className="absolute left-2.5 top-2.5"
          onPress={onBack}
        />
      )}
      <FlexibleLogo maxSize={isFirstStep ? 112 : 72} />
      {isFirstStep && <AppTitle />}
      <StepDots currentStep={step} />
    </View>
  );
}
