import type { ReactNode } from 'react';
import { TRACKING_STATUS_DETAILS } from '@/components/settings/tracking-status-details';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useLastTrackedCall, useTrackingStatus } from '@/hooks/use-tracking';
import { formatTrackingSummary } from '@/lib/tracking/tracking-status';

export function CallTrackingRow({ onPress }: { onPress(): void }): ReactNode {
  const status = useTrackingStatus();
  const { data: lastCall = null } = useLastTrackedCall();
  const { today } = useLocale();
  const formatter = useFormatter();

  return (
    <ListRow
      title="Call tracking"
      subtitle={formatTrackingSummary(status, lastCall, today, formatter)}
      leading={<Tile icon="phone-in-talk" color="green" />}
      trailing={<Icon name="circle" size={10} color={TRACKING_STATUS_DETAILS[status].color} />}
      onPress={onPress}
    />
  );
}
