import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useWorkHours } from '@/hooks/use-work-hours';
import { formatWorkHoursSummary } from '@/lib/settings/work-hours-summary';

export function WorkHoursRow({ onPress }: { onPress(): void }): ReactNode {
  const { firstWeekday } = useLocale();
  const formatter = useFormatter();
  const { data: week } = useWorkHours();

  return (
    <ListRow
      title="Work hours"
      subtitle={week && formatWorkHoursSummary(week, firstWeekday, formatter)}
      leading={<Tile icon="schedule" color="blue" />}
      onPress={onPress}
    />
  );
}
