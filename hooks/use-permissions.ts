import { useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { refreshQueries } from '@/hooks/query-client';
import { useAction } from '@/hooks/use-action';
import type { Action } from '@/hooks/use-action';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { Runtime } from '@/lib/runtime';
import type { PermissionName, PermissionStatuses } from '@/lib/services';
import { syncCalls } from '@/lib/tracking/sync-calls';

export const PermissionsContext = createContext<PermissionStatuses | null>(null);

/** Where each permission is under Android's App info screen. */
const SYSTEM_SETTING_PATHS: Record<PermissionName, string> = {
  phoneState: 'Permissions › Phone',
  callLog: 'Permissions › Call logs',
  notifications: 'Notifications',
  contacts: 'Permissions › Contacts',
};

/** The statuses are read again on each return to the foreground. */
export function usePermissions(): PermissionStatuses {
  return useRequiredContext(PermissionsContext, 'PermissionsContext');
}

async function offerSystemSettings(runtime: Runtime, name: PermissionName): Promise<void> {
  const answer = await requestConfirmation({
    title: 'Allow it in Android settings',
    message: `Android won’t ask again. Open Callworth’s settings and allow ${SYSTEM_SETTING_PATHS[name]}.`,
    confirmLabel: 'Open settings',
  });
  if (answer === 'confirmed') await runtime.permissions.openAppSettings();
}

/** Asks for a permission, or offers the system settings after a permanent denial. */
export function useRequestPermission(): Action<PermissionName, { isGranted: boolean }> {
  const queryClient = useQueryClient();

  async function requestPermission(
    runtime: Runtime,
    name: PermissionName,
  ): Promise<{ isGranted: boolean }> {
    const statuses = await runtime.permissions.getStatuses();
    if (statuses[name] === 'granted') return { isGranted: true };

    const status = await runtime.permissions.requestPermission(name);
    if (statuses[name] === 'blocked' && status === 'blocked')
      await offerSystemSettings(runtime, name);
    await refreshQueries(queryClient);
    // Tracking starts at the first sync that finds the permission granted.
    if (name === 'phoneState') await syncCalls(runtime);
    return { isGranted: status === 'granted' };
  }

  return useAction(requestPermission, {
    failureMessage: 'Couldn’t ask for permission. Try again.',
    hasHaptic: false,
  });
}
