import type { ReactNode } from 'react';
import { TagPicker } from '@/components/tags/tag-picker';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';
import type { CallForm } from '@/hooks/use-call-form';
import { toggleDraftTag } from '@/lib/call-editing/call-draft';
import type { Tag } from '@/lib/tags/tag';

export function TagFields({ form }: { form: CallForm }): ReactNode {
  const { call, rememberOffer } = form;

  function toggleTag(tag: Tag): void {
    form.updateDraft(toggleDraftTag(call.tags, tag));
  }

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
