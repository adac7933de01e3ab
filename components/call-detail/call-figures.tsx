import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/theme';
import type { CallForm } from '@/hooks/use-call-form';
import { useFormatter } from '@/hooks/use-locale';
import { isBillableOrPending } from '@/lib/calls/call-transitions';
import { formatBilledTime, formatDuration } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';

const NO_VALUE = '—';

interface Figure {
  label: string;
  value: string;
  color: ColorToken;
}

function listFigures({ call, billing, errors }: CallForm, formatter: Formatter): Figure[] {
  if (errors.durationSec) return [{ label: 'Duration', value: NO_VALUE, color: 'muted' }];

  const duration: Figure = {
    label: 'Duration',
    value: formatDuration(call.durationSec),
    color: 'primary-text',
  };
  if (!isBillableOrPending(call)) {
    return [duration, { label: 'Not billed', value: NO_VALUE, color: 'muted' }];
  }

  const { billedSec, amount, hourlyRate } = billing;
  const isPreview = call.status === 'pending';
  const color = isPreview ? 'muted' : 'primary-text';
  const figures: Figure[] = [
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
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {listFigures(form, formatter).map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full grow items-center">
          <Text variant="headline" color={color} isNumeric>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
