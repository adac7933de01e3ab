import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/text-field';
import type { CallForm } from '@/hooks/use-call-form';
import { countNoteCharacters } from '@/lib/call-editing/call-schemas';
import { MAX_NOTE_LENGTH } from '@/lib/calls/call';

const MIN_LENGTH_WITH_COUNTER = 400;

interface NoteFieldProps {
  form: CallForm;
  /** Shown until the user types. The default is the call's note. */
  initialNote?: string;
}

/** It has no `maxLength`, which would cut pasted text without saying so. */
export function NoteField({ form, initialNote }: NoteFieldProps): ReactNode {
  const note = form.draft.note ?? initialNote ?? form.call.note;
  const characterCount = countNoteCharacters(note);
  const counter = `${characterCount} of ${MAX_NOTE_LENGTH} characters`;

  return (
    <TextField
      label="Note"
      placeholder="What was it about?"
      multiline
      value={note}
      hint={characterCount >= MIN_LENGTH_WITH_COUNTER ? counter : undefined}
      error={form.errors.note && `${form.errors.note} (now ${characterCount})`}
      onChangeText={(text) => form.updateDraft({ note: text })}
    />
  );
}
