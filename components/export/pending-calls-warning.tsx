import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOmittedPendingCount } from '@/hooks/use-export';
import type { ExportOptions } from '@/lib/export/export-options';
import { formatCount } from '@/lib/format/count';

/** Warns of undecided calls that an invoice from this export would miss. */
export function PendingCallsWarning({ options }: { options: ExportOptions }): ReactNode {
  const navigation = useAppNavigation();
  const { data: pendingCount } = useOmittedPendingCount(options);
  if (!pendingCount) return null;

  const message = `${formatCount(pendingCount, 'pending call')} left out`;
  return (
    <Pressable
      role="button"
      aria-label={`${message}. Review`}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => navigation.navigate('Review')}
      className="min-h-9 flex-row items-center gap-2 rounded-input bg-warning-fill px-3 py-1.5 active:opacity-70"
    >
      <Icon name="schedule" size={18} color="warning" />
      <Text variant="chip" color="warning" className="flex-1">
        {message}
      </Text>
      <Text variant="label" color="warning" className="font-inter-bold">
        Review
      </Text>
    </Pressable>
  );
}
