import type { PermissionStatuses } from '@/lib/services';

/** Without either of these permissions, a call ends with no prompt. */
export function isRequiredPermissionMissing(permissions: PermissionStatuses): boolean {
  return permissions.phoneState !== 'granted' || permissions.notifications !== 'granted';
}
