import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { getTagColorToken } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import { previewBilling } from '@/lib/billing/billing';
import { formatDatedStart } from '@/lib/call-list/row-text';
import type { Call } from '@/lib/calls/call';
import { isBillableOrPending } from '@/lib/calls/call-transitions';
import { formatBilling } from '@/lib/format/billing';
import { formatDuration } from '@/lib/format/duration';
import { findClient } from '@/lib/tags/tag';
import { NO_CLIENT_LABEL } from '@/lib/tags/tag-labels';
import type { LocalDate } from '@/lib/time/local-time';

interface SplitPartRowProps {
  part: Call;
  /** The date of the whole call. A part that starts on a later day shows its own. */
  callDate: LocalDate;
  icon: IconName;
}

export function SplitPartRow({ part, callDate, icon }: SplitPartRowProps): ReactNode {
  const formatter = useFormatter();
  const { roundingMinutes } = useSettings();
  const client = findClient(part.tags);
  const details = [
    formatDatedStart(part, callDate, formatter),
    isBillableOrPending(part) && formatBilling(previewBilling(part, roundingMinutes), formatter),
  ];

  return (
    <ListRow
      title={client?.name ?? NO_CLIENT_LABEL}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Tile icon={icon} color={client ? getTagColorToken(client.colour) : 'slate'} />}
      trailing={
        <Text variant="button" isNumeric>
          {formatDuration(part.durationSec)}
        </Text>
      }
    />
  );
}
