import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import type { ConfirmForm } from '@/hooks/use-confirm-form';
import { useFormatter } from '@/hooks/use-locale';
import { isDurationConfirmable } from '@/lib/call-editing/call-schemas';
import { formatDuration } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';

interface ConfirmButtonProps {
  form: ConfirmForm;
  onEditDuration(): void;
}

function formatSaveLabel(form: ConfirmForm, formatter: Formatter): string {
  if (form.decision === 'not_billable') return 'Save as not billable';
  const label = form.isConfirmingDuration
    ? `Confirm ${formatDuration(form.call.durationSec)} as billable`
    : 'Save as billable';
  return form.billing.amount ? `${label} · ${formatter.formatMoney(form.billing.amount)}` : label;
}

export function ConfirmButton({ form, onEditDuration }: ConfirmButtonProps): ReactNode {
  const formatter = useFormatter();
  if (form.isConfirmingDuration && !isDurationConfirmable(form.call.durationSec)) {
    return <Button label="Enter the duration" onPress={onEditDuration} />;
  }
  return (
    <Button
      label={formatSaveLabel(form, formatter)}
      isBusy={form.isSaving}
      onPress={form.saveDecision}
    />
  );
}
