import { useState } from 'react';
import { usePermissions, useRequestPermission } from '@/hooks/use-permissions';
import type { PermissionName } from '@/lib/services';

interface AllPermissionsRequest {
  /** False once every dialog has been answered, and when Android would show none. */
  canRequestAll: boolean;
  hasRequestedAll: boolean;
  isPending: boolean;
  requestAll(): void;
}

/** Android shows one permission dialog at a time. */
function requestInOrder(
  [name, ...remainingNames]: PermissionName[],
  requestPermission: (name: PermissionName, onAnswer: () => void) => void,
  onFinish: () => void,
): void {
  if (name === undefined) onFinish();
  else requestPermission(name, () => requestInOrder(remainingNames, requestPermission, onFinish));
}

export function useRequestAllPermissions(names: PermissionName[]): AllPermissionsRequest {
  const statuses = usePermissions();
  const { runAction, isPending } = useRequestPermission();
  const [hasRequestedAll, setHasRequestedAll] = useState(false);
  const deniedNames = names.filter((name) => statuses[name] === 'denied');

  return {
    canRequestAll: deniedNames.length > 0 && !hasRequestedAll,
    hasRequestedAll,
    isPending,
    requestAll: () => requestInOrder(deniedNames, runAction, () => setHasRequestedAll(true)),
  };
}
