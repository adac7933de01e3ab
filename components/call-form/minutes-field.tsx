import type { ReactNode } from 'react';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { TextFieldProps } from '@/components/ui/text-field';

export function MinutesField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      keyboardType="number-pad"
      returnKeyType="done"
      trailing={<Text color="muted">minutes</Text>}
      {...props}
    />
  );
}
