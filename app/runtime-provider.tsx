import { useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { FailureScreen } from '@/app/failure-screen';
import { ThemeProvider } from '@/components/ui/theme-provider';
import { useAppEnvironment } from '@/hooks/use-app-environment';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { LocaleContext } from '@/hooks/use-locale';
import { PermissionsContext } from '@/hooks/use-permissions';
import { RuntimeContext } from '@/hooks/use-runtime';
import { SettingsContext } from '@/hooks/use-settings';
import type { Application } from '@/lib/application';
import { getUserMessage } from '@/lib/errors';
import type { Activity } from '@/lib/services';

interface RuntimeProviderProps {
  application: Application;
  children: ReactNode;
}

/** Renders nothing while `query` loads, which leaves the splash screen visible. */
function LaunchFallback({
  query,
  activity,
}: {
  query: UseQueryResult;
  activity: Activity;
}): ReactNode {
  if (!query.isError) return null;
  return (
    <FailureScreen
      activity={activity}
      title="Couldn’t open your calls"
      message={getUserMessage(
        query.error,
        'Nothing was deleted or reset. Check that your phone has free storage, then try again.',
      )}
      onRetry={() => void query.refetch()}
    />
  );
}

function EnvironmentProvider({ application, children }: RuntimeProviderProps): ReactNode {
  const { activity } = application.services;
  const environmentQuery = useAppEnvironment();
  const appearance = environmentQuery.data?.settings.appearance;

  useAppLifecycle(application);
  useEffect(() => {
    if (!appearance) return;
    activity.setAppearance(appearance);
    activity.hideSplashScreen();
  }, [activity, appearance]);

  if (!environmentQuery.data)
    return <LaunchFallback query={environmentQuery} activity={activity} />;
  const { settings, permissions, locale } = environmentQuery.data;
  return (
    <SettingsContext value={settings}>
      <PermissionsContext value={permissions}>
        <LocaleContext value={locale}>
          <ThemeProvider appearance={settings.appearance}>{children}</ThemeProvider>
        </LocaleContext>
      </PermissionsContext>
    </SettingsContext>
  );
}

/** Opens the database, then provides the runtime, settings, permissions, locale and theme. */
export function RuntimeProvider({ application, children }: RuntimeProviderProps): ReactNode {
  const runtimeQuery = useQuery({
    queryKey: ['runtime'],
    queryFn: () => application.getRuntime(),
    staleTime: 'static',
    structuralSharing: false,
  });

  if (!runtimeQuery.data)
    return <LaunchFallback query={runtimeQuery} activity={application.services.activity} />;
  return (
    <RuntimeContext value={runtimeQuery.data}>
      <EnvironmentProvider application={application}>{children}</EnvironmentProvider>
    </RuntimeContext>
  );
}
