import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WorkDayRow } from '@/components/work-hours/work-day-row';
import { useLocale } from '@/hooks/use-locale';
import { sortWeek, WEEKDAY_NAMES } from '@/lib/settings/weekdays';
import type { WorkHours } from '@/lib/settings/work-hours';
import {
  copyHoursToWorkDays,
  findCopySource,
  findDayError,
  replaceDay,
} from '@/lib/settings/work-hours-form';

interface WorkHoursEditorProps {
  week: WorkHours[];
  onChange(week: WorkHours[]): void;
}

export function WorkHoursEditor({ week, onChange }: WorkHoursEditorProps): ReactNode {
  const { firstWeekday } = useLocale();
  const copySource = findCopySource(week);

  return (
    <>
      <Text color="muted">
        You’re asked about calls that start in these hours. Other calls are kept under All.
      </Text>
      <RowCard>
        {sortWeek(week, firstWeekday).map((day) => (
          <WorkDayRow
            key={day.weekday}
            day={day}
            onChange={(changedDay) => onChange(replaceDay(week, changedDay))}
          />
        ))}
      </RowCard>
      {copySource ? (
        <Button
          label={`Copy ${WEEKDAY_NAMES[copySource.weekday]} to all work days`}
          icon="content-copy"
          variant="tonal"
          size="medium"
          isDisabled={findDayError(copySource) !== undefined}
          onPress={() => onChange(copyHoursToWorkDays(week, copySource))}
        />
      ) : (
        <Banner
          tone="warning"
          icon="notifications-off"
          title="Every day is off"
          message="You won’t be asked about any call."
        />
      )}
    </>
  );
}
