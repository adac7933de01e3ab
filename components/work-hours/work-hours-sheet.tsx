import type { ReactNode } from 'react';
import { QueryFallback } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { SaveWorkHoursButton } from '@/components/work-hours/save-work-hours-button';
import { WorkHoursEditor } from '@/components/work-hours/work-hours-editor';
import { useWorkHours, useWorkHoursForm } from '@/hooks/use-work-hours';
import type { WorkHours } from '@/lib/settings/work-hours';

const TITLE = 'Work hours';

interface WorkHoursFormSheetProps {
  storedWeek: WorkHours[];
  onClose(): void;
}

function WorkHoursFormSheet({ storedWeek, onClose }: WorkHoursFormSheetProps): ReactNode {
  const form = useWorkHoursForm(storedWeek);

  return (
    <Sheet
      title={TITLE}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={<SaveWorkHoursButton form={form} onSaved={onClose} />}
    >
      <WorkHoursEditor week={form.week} onChange={form.setWeek} />
    </Sheet>
  );
}

export function WorkHoursSheet({ onClose }: { onClose(): void }): ReactNode {
  const query = useWorkHours();
  if (query.data) return <WorkHoursFormSheet storedWeek={query.data} onClose={onClose} />;

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <QueryFallback query={query} />
    </Sheet>
  );
}
