import { useState } from 'react';
import { showInvalidFormToast, useCallForm } from '@/hooks/use-call-form';
import type { CallForm } from '@/hooks/use-call-form';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import { useCallerDetails, useSaveManualCall } from '@/hooks/use-manual-call';
import { usePickers } from '@/hooks/use-pickers';
import { useRuntime } from '@/hooks/use-runtime';
import { showToast } from '@/hooks/use-toast';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import { durationMinutesSchema } from '@/lib/call-editing/call-schemas';
import { formatEndTime, getStartTime } from '@/lib/call-editing/call-times';
import {
  createManualCall,
  createManualEntrySchema,
  suggestStartedAt,
} from '@/lib/call-editing/manual-call';
import type { ManualEntry } from '@/lib/call-editing/manual-call';
import { normalizePhoneNumber } from '@/lib/calls/phone-number';
import { getTimeMsInZone } from '@/lib/time/local-time';
import type { LocalDate, LocalTime } from '@/lib/time/local-time';
import { findFieldErrors, hasFieldErrors } from '@/lib/validation';
import type { FieldErrors } from '@/lib/validation';

export interface ManualEntryForm extends CallForm {
  entry: ManualEntry;
  entryErrors: FieldErrors<ManualEntry>;
  hasDuration: boolean;
  endText: string;
  isSaving: boolean;
  setNumber(number: string): void;
  setDuration(duration: string): void;
  pickStartDate(): void;
  pickStartTime(): void;
  saveCall(): void;
}

export function useManualEntryForm(): ManualEntryForm {
  const { clock } = useRuntime();
  const { phoneRegion } = useLocale();
  const formatter = useFormatter();
  const { pickDate, pickTime } = usePickers();
  const saveManualCall = useSaveManualCall();

  const [openedAt] = useState(() => clock.getTimeMs());
  const [validatedAt, setValidatedAt] = useState(openedAt);
  const [number, setNumber] = useState('');
  const [duration, setDuration] = useState('');
  const [pickedStartedAt, setPickedStartedAt] = useState<number | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const callNumber = normalizePhoneNumber(number, phoneRegion);
  const durationSec = durationMinutesSchema.safeParse(duration).data ?? 0;
  const startedAt = pickedStartedAt ?? suggestStartedAt(openedAt, durationSec);
  const callerDetails = useCallerDetails(callNumber.phoneNumberE164);
  const form = useCallForm(
    createManualCall(
      { number: callNumber, durationSec, startedAt },
      { id: 'preview', createdAt: openedAt, ...callerDetails.data },
      clock,
    ),
  );

  const entry = { number, duration, startedAt };
  const entryErrors = findFieldErrors(createManualEntrySchema(phoneRegion, validatedAt), entry);
  const hasEntry = number !== '' || duration !== '' || pickedStartedAt !== null;
  const { closeScreen } = useUnsavedChangesGuard(hasEntry || form.hasChanges);

  function setStart(date: LocalDate, time: LocalTime): void {
    setPickedStartedAt(getTimeMsInZone(date, time, clock));
    setValidatedAt(clock.getTimeMs());
  }

  function saveCall(): void {
    const timeMs = clock.getTimeMs();
    setValidatedAt(timeMs);
    setHasSubmitted(true);
    const isEntryValid = createManualEntrySchema(phoneRegion, timeMs).safeParse(entry).success;
    if (!isEntryValid || hasFieldErrors(form.errors)) return showInvalidFormToast();

    saveManualCall.runAction({ entry, ...form.createSubmission() }, () => {
      showToast({ message: 'Call added to Pending' });
      closeScreen();
    });
  }

  return {
    ...form,
    entry,
    // A number or a duration is incomplete while it is typed, so those errors wait for Save.
    entryErrors: hasSubmitted ? entryErrors : { startedAt: entryErrors.startedAt },
    hasDuration: durationSec > 0,
    endText: formatEndTime(form.call, clock, formatter),
    isSaving: saveManualCall.isPending,
    setNumber,
    setDuration,
    pickStartDate: () =>
      pickDate(form.call.localDate, (date) => setStart(date, getStartTime(form.call))),
    pickStartTime: () =>
      pickTime(getStartTime(form.call), (time) => setStart(form.call.localDate, time)),
    saveCall,
  };
}
