import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOmittedBillableCount, useOmittedPendingCount } from '@/hooks/use-export';
import type { ExportOptions } from '@/lib/export/export-options';
import { formatCount } from '@/lib/format/count';

const WARNING_CLASSES =
  'min-h-9 flex-row items-center gap-2 rounded-input bg-warning-fill px-3 py-1.5';

function WarningMessage({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <>
      <Icon name={icon} size={18} color="warning" />
      <Text variant="chip" color="warning" className="flex-1">
        {message}
      </Text>
    </>
  );
}

/** The options come from the last export, and can be scrolled out of view. */
function FilteredCallsWarning({ options }: { options: ExportOptions }): ReactNode {
  const { data: billableCount } = useOmittedBillableCount(options);
  if (!billableCount) return null;
  return (
    <View className={WARNING_CLASSES}>
      <WarningMessage
        icon="filter-alt"
        message={`Your filters leave out ${formatCount(billableCount, 'billable call')}`}
      />
    </View>
  );
}

function PendingCallsWarning({ options }: { options: ExportOptions }): ReactNode {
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
      className={`${WARNING_CLASSES} active:opacity-70`}
    >
      <WarningMessage icon="schedule" message={message} />
      <Text variant="label" color="warning" className="font-inter-bold">
        Review
      </Text>
    </Pressable>
  );
}

/** Warns of calls that an invoice from this export would miss. */
export function OmittedCallsWarnings({ options }: { options: ExportOptions }): ReactNode {
  return (
    <>
      <FilteredCallsWarning options={options} />
      <PendingCallsWarning options={options} />
    </>
  );
}
