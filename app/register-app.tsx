import '@/global.css';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Application } from '@/lib/application';

// Loaded on first render, so that a background task evaluates no screen.
const AppRoot = lazy(async () => ({ default: (await import('@/app/app-root')).AppRoot }));

export function registerApp(application: Application): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <Suspense>
        <AppRoot application={application} />
      </Suspense>
    </SafeAreaProvider>
  ));
}
