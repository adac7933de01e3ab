import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { showToast } from '@/hooks/use-toast';
import type { WorkHoursForm } from '@/hooks/use-work-hours';

interface SaveWorkHoursButtonProps {
  form: WorkHoursForm;
  onSaved(): void;
}

export function SaveWorkHoursButton({ form, onSaved }: SaveWorkHoursButtonProps): ReactNode {
  function handleSaved(): void {
    showToast({ message: 'Work hours saved' });
    onSaved();
  }

  return (
    <Button
      label="Save"
      isDisabled={!form.isValid}
      isBusy={form.isSaving}
      onPress={() => form.saveWeek(handleSaved)}
    />
  );
}
