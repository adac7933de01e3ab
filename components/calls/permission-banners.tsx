import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TrackingOffBanner } from '@/components/permissions/tracking-off-banner';
import { Banner } from '@/components/ui/banner';
import { useLatestPendingCall } from '@/hooks/use-call-list';
import { openConfirmSheet } from '@/hooks/use-confirm-sheet';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { usePermissions } from '@/hooks/use-permissions';
import { formatDatedStart } from '@/lib/call-list/row-text';

/** Replaces the prompt notification, for the latest pending call. */
function PendingCallBanner(): ReactNode {
  const { data: call } = useLatestPendingCall();
  const formatter = useFormatter();
  const { today } = useLocale();
  if (!call) return null;

  return (
    <View className="pb-2.5">
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Billable or not?"
        message={`${formatter.formatCaller(call)} · ${formatDatedStart(call, today, formatter)}`}
        action={{ label: 'Decide', onPress: () => openConfirmSheet(call.id) }}
      />
    </View>
  );
}

export function PermissionBanners(): ReactNode {
  const { phoneState, notifications } = usePermissions();
  return (
    <>
      {phoneState !== 'granted' && (
        <View className="pb-2.5">
          <TrackingOffBanner />
        </View>
      )}
      {notifications !== 'granted' && <PendingCallBanner />}
    </>
  );
}
