import { useState } from 'react';
import type { ReactNode } from 'react';
import { TagFields } from '@/components/call-form/tag-fields';
import { TagChips } from '@/components/tags/tag-chips';
import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Overlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import type { CallForm } from '@/hooks/use-call-form';

/** The call's own tags, with the pickers in a sheet so that the note stays in view. */
export function SelectedTagsField({ form }: { form: CallForm }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tags } = form.call;

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <Field label="Tags">
      <ChipGroup>
        <TagChips tags={tags} selectedTags={tags} onToggle={form.toggleTag} />
        <Chip
          label={tags.length > 0 ? 'Add' : 'Add tags'}
          icon="add"
          accessibilityLabel="Add tags"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {isSheetOpen && (
        <Overlay>
          <Sheet
            title="Tags"
            onClose={closeSheet}
            footer={<Button label="Done" onPress={closeSheet} />}
          >
            <TagFields form={form} />
          </Sheet>
        </Overlay>
      )}
    </Field>
  );
}
