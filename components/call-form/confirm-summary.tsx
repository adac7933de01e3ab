import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { CallerTile, DIRECTION_ICONS } from '@/components/calls/caller-tile';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import type { Call } from '@/lib/calls/call';
import { formatShortDate } from '@/lib/format/date';
import { formatDuration } from '@/lib/format/duration';

interface ConfirmSummaryProps {
  call: Call;
  onEditDuration(): void;
}

export function ConfirmSummary({ call, onEditDuration }: ConfirmSummaryProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useLocale();
  const duration = formatDuration(call.durationSec);
  const details = [
    call.contactName !== null && formatter.formatCallNumber(call),
    call.localDate !== today && formatShortDate(call.localDate, today),
    formatter.formatStartTime(call),
  ];

  return (
    <View className="flex-row items-center gap-3">
      <CallerTile call={call} />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {formatter.formatCaller(call)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name={DIRECTION_ICONS[call.direction]} size={14} color="muted" />
          <Text variant="caption" color="muted" className="shrink">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={`Duration, ${duration}`}
        onPress={() => onEditDuration()}
        className="min-h-12 min-w-12 items-end justify-center active:opacity-60"
      >
        <Text variant="button" isNumeric>
          {duration}
        </Text>
      </Pressable>
    </View>
  );
}
