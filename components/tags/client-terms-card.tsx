import type { ReactNode } from 'react';
import { RateField } from '@/components/tags/rate-field';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { useSettings } from '@/hooks/use-settings';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Money } from '@/lib/billing/money';
import { formatRoundingExample, ROUNDING_LABELS } from '@/lib/settings/rounding-labels';
import type { TagFormValues } from '@/lib/tags/tag-form';

const INCREMENT_SEGMENTS: Segment<RoundingMinutes | null>[] = [
  { value: null, label: 'Default' },
  ...ROUNDING_OPTIONS.map((value) => ({ value, label: ROUNDING_LABELS[value] })),
];

interface ClientTermsCardProps {
  values: TagFormValues;
  rateError?: string;
  hasStoredRate: boolean;
  suggestedRate: Money | null;
  onChange(changes: Partial<TagFormValues>): void;
}

export function ClientTermsCard({
  values,
  rateError,
  hasStoredRate,
  suggestedRate,
  onChange,
}: ClientTermsCardProps): ReactNode {
  const settings = useSettings();
  const incrementHint =
    values.roundingMinutes === null
      ? `${formatRoundingExample(settings.roundingMinutes)}, as in Settings`
      : formatRoundingExample(values.roundingMinutes);

  return (
    <Card className="gap-4">
      <RateField
        values={values}
        hint={hasStoredRate ? 'A new rate doesn’t change completed calls' : undefined}
        error={rateError}
        suggestedRate={suggestedRate}
        onChange={onChange}
      />
      <Field label="Billing increment" hint={incrementHint}>
        <SegmentedControl
          label="Billing increment"
          segments={INCREMENT_SEGMENTS}
          value={values.roundingMinutes}
          onChange={(roundingMinutes) => onChange({ roundingMinutes })}
        />
      </Field>
    </Card>
  );
}
