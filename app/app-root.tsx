import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from '@/app/error-boundary';
import { RootNavigator } from '@/app/root-navigator';
import { RuntimeProvider } from '@/app/runtime-provider';
import { AppLock } from '@/components/lock/app-lock';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { createQueryClient } from '@/hooks/query-client';
import type { Application } from '@/lib/application';

export function AppRoot({ application }: { application: Application }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary services={application.services}>
            <RuntimeProvider application={application}>
              <AppLock>
                <RootNavigator />
              </AppLock>
            </RuntimeProvider>
          </ErrorBoundary>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
