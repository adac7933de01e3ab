import { useState } from 'react';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import { MinutesField } from '@/components/call-form/minutes-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { findInputError } from '@/lib/validation';

interface MinutesSheetProps {
  title: string;
  label: string;
  hint: string;
  /** Parses the typed minutes to seconds. */
  schema: z.ZodType<number, string>;
  submitLabel: string;
  secondaryButton?: ReactNode;
  onSubmit(durationSec: number): void;
  onClose(): void;
}

export function MinutesSheet({
  title,
  label,
  hint,
  schema,
  submitLabel,
  secondaryButton,
  onSubmit,
  onClose,
}: MinutesSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitText(): void {
    setHasSubmitted(true);
    const result = schema.safeParse(text);
    if (result.success) onSubmit(result.data);
  }

  const footer = (
    <>
      {secondaryButton}
      <Button label={submitLabel} onPress={submitText} />
    </>
  );
  return (
    <Sheet title={title} hasUnsavedChanges={text !== ''} onClose={onClose} footer={footer}>
      <MinutesField
        label={label}
        hint={hint}
        autoFocus
        value={text}
        error={hasSubmitted ? findInputError(schema, text) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  );
}
