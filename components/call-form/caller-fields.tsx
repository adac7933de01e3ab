import type { ReactNode } from 'react';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/use-locale';
import { CALL_DIRECTIONS } from '@/lib/calls/call';
import type { CallDirection } from '@/lib/calls/call';
import { DIRECTION_LABELS } from '@/lib/calls/call-labels';
import { formatPhoneNumber, normalizePhoneNumber } from '@/lib/calls/phone-number';

const DIRECTION_SEGMENTS = CALL_DIRECTIONS.map((value) => ({
  value,
  label: DIRECTION_LABELS[value],
}));

interface CallerFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
}

function describeTypedNumber(typedNumber: string, region: string | null): string {
  const { phoneNumberE164, rawNumber } = normalizePhoneNumber(typedNumber, region);
  if (phoneNumberE164 !== null) return `Saves as ${formatPhoneNumber(phoneNumberE164, region)}`;
  return rawNumber === '' ? 'Include the area code' : 'Not a full number, so it saves as typed';
}

export function NumberField(props: CallerFieldProps): ReactNode {
  const { phoneRegion } = useLocale();
  return (
    <TextField
      label="Phone number"
      keyboardType="phone-pad"
      autoComplete="off"
      hint={describeTypedNumber(props.value, phoneRegion)}
      {...props}
    />
  );
}

export function NameField(props: CallerFieldProps): ReactNode {
  return (
    <TextField
      label="Contact name"
      placeholder="Optional"
      autoCapitalize="words"
      autoComplete="off"
      {...props}
    />
  );
}

interface DirectionFieldProps {
  value: CallDirection;
  onChange(direction: CallDirection): void;
}

export function DirectionField(props: DirectionFieldProps): ReactNode {
  return (
    <Field label="Direction">
      <SegmentedControl label="Direction" segments={DIRECTION_SEGMENTS} {...props} />
    </Field>
  );
}
