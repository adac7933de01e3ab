import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { Logo } from '@/components/ui/logo';
import { BrandBackground } from '@/components/ui/page-background';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { AppLockState } from '@/hooks/use-app-lock';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useRuntime } from '@/hooks/use-runtime';

function UnlockCard({ hasUnlockFailed, requestUnlock }: AppLockState): ReactNode {
  const { activity } = useRuntime();
  // Otherwise the navigator would close the covered screen.
  useBackHandler(true, activity.exitApp);
  // The keyboard's suggestions would show what was being typed.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Card className="gap-2 rounded-sheet p-6">
      <Text role="heading" variant="headline">
        Your calls are locked
      </Text>
      <Text color="muted">
        Use your fingerprint, face or screen lock. Calls are still timed while the app is locked.
      </Text>
      <FieldError
        message={hasUnlockFailed ? 'Couldn’t open the unlock prompt. Try again.' : undefined}
      />
      <Button label="Unlock" icon="fingerprint" className="mt-3" onPress={requestUnlock} />
    </Card>
  );
}

export function LockScreen(lock: AppLockState): ReactNode {
  return (
    <View className="absolute inset-0">
      <StatusBar style="light" />
      <Screen background={<BrandBackground />}>
        <View className="grow items-center justify-center gap-4 py-8">
          <Logo size={112} />
          <Text variant="figure" color="on-dark">
            Callworth
          </Text>
        </View>
        {lock.isLocked && <UnlockCard {...lock} />}
      </Screen>
    </View>
  );
}
