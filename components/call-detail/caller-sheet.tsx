import { useState } from 'react';
import type { ReactNode } from 'react';
import { DirectionField, NameField, NumberField } from '@/components/call-form/caller-fields';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useLocale } from '@/hooks/use-locale';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { createCallerSchema, getCallerInput } from '@/lib/call-editing/caller-input';
import type { Call } from '@/lib/calls/call';
import { findFieldErrors } from '@/lib/validation';

interface CallerSheetProps {
  call: Call;
  onSubmit(fields: CallDraft): void;
  onClose(): void;
}

export function CallerSheet({ call, onSubmit, onClose }: CallerSheetProps): ReactNode {
  const { phoneRegion } = useLocale();
  const [initialInput] = useState(() => getCallerInput(call, phoneRegion));
  const [input, setInput] = useState(initialInput);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const schema = createCallerSchema(call, phoneRegion);
  const errors = hasSubmitted ? findFieldErrors(schema, input) : {};

  function submitInput(): void {
    setHasSubmitted(true);
    const result = schema.safeParse(input);
    if (!result.success) return;
    onSubmit(result.data);
    onClose();
  }

  return (
    <Sheet
      title="Edit caller"
      hasUnsavedChanges={input !== initialInput}
      onClose={onClose}
      footer={<Button label="Done" onPress={submitInput} />}
    >
      <NameField
        value={input.contactName}
        error={errors.contactName}
        onChangeText={(contactName) => setInput({ ...input, contactName })}
      />
      <NumberField
        value={input.number}
        error={errors.number}
        onChangeText={(number) => setInput({ ...input, number })}
      />
      <DirectionField
        value={input.direction}
        onChange={(direction) => setInput({ ...input, direction })}
      />
    </Sheet>
  );
}
