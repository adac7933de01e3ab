import type { IconName } from '@/components/ui/icon';
import type { ColorToken } from '@/constants/theme';
import type { TrackingStatus } from '@/lib/tracking/tracking-status';

interface TrackingStatusDetails {
  icon: IconName;
  color: ColorToken;
  title: string;
  message: string;
}

export const TRACKING_STATUS_DETAILS: Record<TrackingStatus, TrackingStatusDetails> = {
  on: {
    icon: 'phone-in-talk',
    color: 'success',
    title: 'Tracking is on',
    message: 'Calls are timed even when the app is closed.',
  },
  limited: {
    icon: 'warning-amber',
    color: 'warning',
    title: 'Tracking is limited',
    message: 'Calls are timed, but a permission below is missing.',
  },
  off: {
    icon: 'phone-disabled',
    color: 'error',
    title: 'Tracking is off',
    message: 'Allow Phone below to turn it on. You can still add calls by hand.',
  },
};
