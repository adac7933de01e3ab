import { useState } from 'react';
import type { ReactNode } from 'react';
import { SplitPartRow } from '@/components/call-detail/split-part-row';
import { MinutesField } from '@/components/call-form/minutes-field';
import { TagPicker } from '@/components/tags/tag-picker';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSplitCall } from '@/hooks/use-call';
import { showToast } from '@/hooks/use-toast';
import {
  createCallParts,
  createFirstPartSchema,
  suggestFirstPartMinutes,
} from '@/lib/call-editing/split-call';
import type { Call } from '@/lib/calls/call';
import { formatBilledTime } from '@/lib/format/duration';
import type { Tag } from '@/lib/tags/tag';
import { toggleCallTag } from '@/lib/tags/tag-selection';
import { findInputError } from '@/lib/validation';

export function SplitSheet({ call, onClose }: { call: Call; onClose(): void }): ReactNode {
  const splitCall = useSplitCall(call.id);
  const suggestedDuration = String(suggestFirstPartMinutes(call));
  const [firstPartDuration, setFirstPartDuration] = useState(suggestedDuration);
  const [secondPartTags, setSecondPartTags] = useState<Tag[]>([]);

  const schema = createFirstPartSchema(call);
  const result = schema.safeParse(firstPartDuration);
  const parts = result.success ? createCallParts(call, result.data, secondPartTags) : null;

  function submitSplit(): void {
    const secondPartTagIds = secondPartTags.map((tag) => tag.id);
    splitCall.runAction({ firstPartDuration, secondPartTagIds }, () => {
      showToast({ message: 'Call split. This is the first part.' });
      onClose();
    });
  }

  return (
    <Sheet
      title="Split call"
      hasUnsavedChanges={firstPartDuration !== suggestedDuration || secondPartTags.length > 0}
      onClose={onClose}
      footer={
        <Button
          label="Split into two calls"
          isDisabled={!parts}
          isBusy={splitCall.isPending}
          onPress={submitSplit}
        />
      }
    >
      <MinutesField
        label="Split after"
        selectTextOnFocus
        hint={`The whole call lasted ${formatBilledTime(call.durationSec)}.`}
        value={firstPartDuration}
        error={findInputError(schema, firstPartDuration)}
        onChangeText={setFirstPartDuration}
      />
      <Field label="Client of the second part">
        <TagPicker
          noun="client"
          kinds={['client']}
          selectedTags={secondPartTags}
          onToggle={(tag) => setSecondPartTags(toggleCallTag(secondPartTags, tag))}
        />
      </Field>
      {parts && (
        <RowCard>
          <SplitPartRow icon="looks-one" part={parts[0]} callDate={call.localDate} />
          <SplitPartRow icon="looks-two" part={parts[1]} callDate={call.localDate} />
        </RowCard>
      )}
      <Text variant="caption" color="muted">
        The note and tags stay with the first part.
        {call.billedDurationSec !== null && ' The billed time that you set is cleared.'}
      </Text>
    </Sheet>
  );
}
