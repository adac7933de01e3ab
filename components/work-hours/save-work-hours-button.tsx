import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { WorkHoursForm } from '@/hooks/use-work-hours';

interface SaveWorkHoursButtonProps {
  form: WorkHoursForm;
  onSaved(): void;
}

export function SaveWorkHoursButton({ form, onSaved }: SaveWorkHoursButtonProps): ReactNode {
  return (
    <Button
      label="Save"
      isDisabled={!form.isValid}
      isBusy={form.isSaving}
      onPress={() => form.saveWeek(onSaved)}
    />
  );
}
