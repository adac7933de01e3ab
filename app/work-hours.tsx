import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SaveWorkHoursButton } from '@/components/work-hours/save-work-hours-button';
import { WorkHoursEditor } from '@/components/work-hours/work-hours-editor';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { useWorkHours, useWorkHoursForm } from '@/hooks/use-work-hours';
import type { WorkHours } from '@/lib/settings/work-hours';

const TITLE = 'Work hours';

function WorkHoursFormScreen({ storedWeek }: { storedWeek: WorkHours[] }): ReactNode {
  const form = useWorkHoursForm(storedWeek);
  const { closeScreen } = useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      header={<StackHeader title={TITLE} />}
      footer={<SaveWorkHoursButton form={form} onSaved={closeScreen} />}
    >
      <WorkHoursEditor week={form.week} onChange={form.setWeek} />
    </Screen>
  );
}

export function WorkHoursScreen(): ReactNode {
  const query = useWorkHours();
  if (query.data) return <WorkHoursFormScreen storedWeek={query.data} />;

  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
