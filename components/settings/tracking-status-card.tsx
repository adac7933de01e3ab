import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TRACKING_STATUS_DETAILS } from '@/components/settings/tracking-status-details';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useTrackingStatus } from '@/hooks/use-tracking';

export function TrackingStatusCard(): ReactNode {
  const status = useTrackingStatus();
  const { icon, color, title, message } = TRACKING_STATUS_DETAILS[status];

  return (
    <Card className="flex-row items-center gap-3.5">
      <Tile icon={icon} color={color} size={56} />
      <View className="flex-1 gap-0.5">
        <Text role="heading" accessibilityLiveRegion="polite" variant="sheetTitle" color={color}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
    </Card>
  );
}
