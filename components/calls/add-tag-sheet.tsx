import type { ReactNode } from 'react';
import { TagPicker } from '@/components/tags/tag-picker';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { formatCount } from '@/lib/format/count';
import type { Tag } from '@/lib/tags/tag';

interface AddTagSheetProps {
  callCount: number;
  onSelect(tag: Tag): void;
  onClose(): void;
}

export function AddTagSheet({ callCount, onSelect, onClose }: AddTagSheetProps): ReactNode {
  return (
    <Sheet title={`Add a tag to ${formatCount(callCount, 'call')}`} onClose={onClose}>
      <Field label="Client" hint="Completed calls, and calls with another client, are skipped.">
        <TagPicker noun="client" kinds={['client']} selectedTags={[]} onToggle={onSelect} />
      </Field>
      <Field label="Projects and services">
        <TagPicker
          noun="project or service"
          kinds={['project', 'service']}
          selectedTags={[]}
          onToggle={onSelect}
        />
      </Field>
    </Sheet>
  );
}
