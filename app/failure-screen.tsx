import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ThemeProvider } from '@/components/ui/theme-provider';
import type { Activity } from '@/lib/services';

interface FailureScreenProps {
  activity: Activity;
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it needs neither the database nor navigation. */
export function FailureScreen({ activity, ...errorState }: FailureScreenProps): ReactNode {
  useEffect(() => activity.hideSplashScreen(), [activity]);

  return (
    <ThemeProvider appearance="system">
      <Screen>
        <ErrorState {...errorState} />
      </Screen>
    </ThemeProvider>
  );
}
