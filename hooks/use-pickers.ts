import { useAction } from '@/hooks/use-action';
import { useRequestPermission } from '@/hooks/use-permissions';
import type { Contact } from '@/lib/services';
import type { LocalDate, LocalTime } from '@/lib/time/local-time';

const PICKER_OPTIONS = { failureMessage: 'Couldn’t open the picker. Try again.', hasHaptic: false };

/** Android's pickers. `onPick` does not run when the user cancels. */
export interface Pickers {
  pickDate(initialDate: LocalDate, onPick: (date: LocalDate) => void): void;
  pickTime(initialTime: LocalTime, onPick: (time: LocalTime) => void): void;
  /** Asks for the contacts permission first, if it is missing. */
  pickContact(onPick: (contact: Contact) => void): void;
}

function ignoreCancellation<Value>(onPick: (value: Value) => void): (value: Value | null) => void {
  return (value) => {
    if (value !== null) onPick(value);
  };
}

export function usePickers(): Pickers {
  const requestPermission = useRequestPermission();
  const datePicker = useAction(
    ({ dateTimePicker }, date: LocalDate) => dateTimePicker.pickDate(date),
    PICKER_OPTIONS,
  );
  const timePicker = useAction(
    ({ dateTimePicker }, time: LocalTime) => dateTimePicker.pickTime(time),
    PICKER_OPTIONS,
  );
  const contactPicker = useAction(({ contacts }) => contacts.pickContact(), PICKER_OPTIONS);

  return {
    pickDate: (initialDate, onPick) =>
      datePicker.runAction(initialDate, ignoreCancellation(onPick)),
    pickTime: (initialTime, onPick) =>
      timePicker.runAction(initialTime, ignoreCancellation(onPick)),
    pickContact: (onPick) =>
      requestPermission.runAction('contacts', ({ isGranted }) => {
        if (isGranted) contactPicker.runAction(undefined, ignoreCancellation(onPick));
      }),
  };
}
