import type { IconName } from '@/components/ui/icon';
import type { ColorToken } from '@/constants/theme';
import type { PermissionName } from '@/lib/services';

export interface PermissionDetails {
  name: PermissionName;
  title: string;
  icon: IconName;
  color: ColorToken;
  /** What the app uses the permission for. */
  reason: string;
  /** What stops working while the permission is denied. */
  denialEffect: string;
}

export const PERMISSION_DETAILS: PermissionDetails[] = [
  {
    name: 'phoneState',
    title: 'Phone',
    icon: 'call',
    color: 'green',
    reason: 'When a call starts and ends',
    denialEffect: 'Without it, no call is tracked.',
  },
  {
    name: 'callLog',
    title: 'Call history',
    icon: 'history',
    color: 'teal',
    reason: 'Who it was, and talk time',
    denialEffect: 'Without it, callers are unknown and outgoing calls include ringing.',
  },
  {
    name: 'notifications',
    title: 'Notifications',
    icon: 'notifications',
    color: 'orange',
    reason: 'Ask right after a call',
    denialEffect: 'Without it, there’s no prompt after a call and no daily reminder.',
  },
  {
    name: 'contacts',
    title: 'Contacts',
    icon: 'contacts',
    color: 'blue',
    reason: 'Optional: show names',
    denialEffect: 'Without it, calls show numbers instead of names.',
  },
];
