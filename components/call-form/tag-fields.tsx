import type { ReactNode } from 'react';
import { TagPicker } from '@/components/tags/tag-picker';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';
import type { CallForm } from '@/hooks/use-call-form';

export function TagFields({ form }: { form: CallForm }): ReactNode {
  const { call, rememberOffer, toggleTag } = form;

  return (
    <>
      <Field label="Client">
        <TagPicker noun="client" kinds={['client']} selectedTags={call.tags} onToggle={toggleTag} />
        {rememberOffer && (
          <SwitchRow
            label={`Remember ${rememberOffer.client.name} for this number`}
            value={rememberOffer.isAccepted}
            onChange={form.answerRememberOffer}
          />
        )}
      </Field>
      <Field label="Projects and services">
        <TagPicker
          noun="project or service"
          kinds={['project', 'service']}
          selectedTags={call.tags}
          onToggle={toggleTag}
        />
      </Field>
    </>
  );
}
