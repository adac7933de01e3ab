import type { ReactNode } from 'react';
import { Figure, FigureGroup } from '@/components/ui/figure';
import type { FigureProps } from '@/components/ui/figure';
import type { CallForm } from '@/hooks/use-call-form';
import { useFormatter } from '@/hooks/use-locale';
import { isBillableOrPending } from '@/lib/calls/call-transitions';
import { formatBilledTime, formatDuration } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';

const NO_VALUE = '—';

function listFigures({ call, billing, errors }: CallForm, formatter: Formatter): FigureProps[] {
  if (errors.durationSec) return [{ label: 'Duration', value: NO_VALUE, color: 'muted' }];

  const duration = { label: 'Duration', value: formatDuration(call.durationSec) };
  if (!isBillableOrPending(call)) {
    return [duration, { label: 'Not billed', value: NO_VALUE, color: 'muted' }];
  }

  const { billedSec, amount, hourlyRate } = billing;
  const isPreview = call.status === 'pending';
  const color = isPreview ? 'muted' : 'primary-text';
  const figures: FigureProps[] = [
    duration,
    { label: isPreview ? 'If billable' : 'Billed', value: formatBilledTime(billedSec), color },
  ];
  if (amount && hourlyRate) {
    const label = `at ${formatter.formatRate(hourlyRate)}`;
    figures.push({ label, value: formatter.formatMoney(amount), color });
  }
  return figures;
}

export function CallFigures({ form }: { form: CallForm }): ReactNode {
  const formatter = useFormatter();
  return (
    <FigureGroup>
      {listFigures(form, formatter).map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </FigureGroup>
  );
}
