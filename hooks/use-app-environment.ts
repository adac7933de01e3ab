import type { UseQueryResult } from '@tanstack/react-query';
import type { LocaleState } from '@/hooks/use-locale';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import type { Runtime } from '@/lib/runtime';
import type { PermissionStatuses } from '@/lib/services';
import type { Settings } from '@/lib/settings/settings';
import { getToday } from '@/lib/time/local-time';

/** What nearly every screen needs. The root loads it first and provides it through contexts. */
export interface AppEnvironment {
  settings: Settings;
  permissions: PermissionStatuses;
  locale: LocaleState;
}

async function readAppEnvironment({
  repositories,
  permissions,
  locale,
  clock,
}: Runtime): Promise<AppEnvironment> {
  return {
    settings: await repositories.settings.getSettings(),
    permissions: await permissions.getStatuses(),
    locale: {
      ...locale.getSettings(),
      phoneRegion: locale.getPhoneRegion(),
      today: getToday(clock),
    },
  };
}

export function useAppEnvironment(): UseQueryResult<AppEnvironment> {
  return useRuntimeQuery(['appEnvironment'], readAppEnvironment);
}
