import '@/global.css';
import { registerRootComponent } from 'expo';
import { NavigationBar } from 'expo-navigation-bar';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppRoot } from '@/app/app-root';
import type { Application } from '@/lib/application';

interface AppRootModule {
  AppRoot: typeof AppRoot;
}

function importAppRoot(): Promise<AppRootModule> {
  return import('@/app/app-root');
}

/**
 * Loads the screens on first render, so that a background task evaluates none. With `Suspense`,
 * React would delay the launch until 300 ms after the fallback.
 */
function LazyAppRoot({ application }: { application: Application }): ReactNode {
  const [appRootModule, setAppRootModule] = useState<AppRootModule | null>(null);
  useEffect(() => void importAppRoot().then(setAppRootModule), []);
  return appRootModule && <appRootModule.AppRoot application={application} />;
}

export function registerApp(application: Application): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <NavigationBar style="auto" />
      <LazyAppRoot application={application} />
    </SafeAreaProvider>
  ));
}
