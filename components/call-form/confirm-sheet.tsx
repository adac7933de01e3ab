import { useState } from 'react';
import type { ReactNode } from 'react';
import { BilledTimeField } from '@/components/call-form/billed-time-field';
import { ConfirmButton } from '@/components/call-form/confirm-button';
import { ConfirmSummary } from '@/components/call-form/confirm-summary';
import { DurationBanner } from '@/components/call-form/duration-banner';
import { DurationSheet } from '@/components/call-form/duration-sheet';
import { NoteField } from '@/components/call-form/note-field';
import { TagFields } from '@/components/call-form/tag-fields';
import { Overlay } from '@/components/ui/overlay';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Segment } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { useConfirmForm } from '@/hooks/use-confirm-form';
import { closeConfirmSheet } from '@/hooks/use-confirm-sheet';
import type { Call, Decision } from '@/lib/calls/call';
import { STATUS_LABELS } from '@/lib/calls/call-labels';

const DECISION_SEGMENTS: Segment<Decision>[] = [
  { value: 'not_billable', label: STATUS_LABELS.not_billable },
  { value: 'billable', label: STATUS_LABELS.billable },
];

export function ConfirmSheet({ storedCall }: { storedCall: Call }): ReactNode {
  const form = useConfirmForm(storedCall);
  const [isEditingDuration, setIsEditingDuration] = useState(false);

  return (
    <Sheet
      title="Was this call billable?"
      hasUnsavedChanges={form.hasChanges}
      onClose={closeConfirmSheet}
      footer={<ConfirmButton form={form} onEditDuration={() => setIsEditingDuration(true)} />}
    >
      <ConfirmSummary call={form.call} onEditDuration={() => setIsEditingDuration(true)} />
      <DurationBanner call={form.call} onEditDuration={() => setIsEditingDuration(true)} />
      <SegmentedControl
        label="Status"
        segments={DECISION_SEGMENTS}
        value={form.decision}
        onChange={(status) => form.updateDraft({ status })}
      />
      <TagFields form={form} />
      <NoteField form={form} initialNote={form.initialNote} />
      {form.decision === 'billable' && <BilledTimeField form={form} />}
      {isEditingDuration && (
        <Overlay>
          <DurationSheet
            call={form.call}
            onSubmit={form.updateDraft}
            onClose={() => setIsEditingDuration(false)}
          />
        </Overlay>
      )}
    </Sheet>
  );
}
