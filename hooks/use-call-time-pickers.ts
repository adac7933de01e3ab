import type { CallForm } from '@/hooks/use-call-form';
import { useFormatter } from '@/hooks/use-locale';
import { usePickers } from '@/hooks/use-pickers';
import { useRuntime } from '@/hooks/use-runtime';
import {
  changeCallDate,
  changeEndTime,
  changeStartTime,
  formatEndTime,
  getLocalEnd,
  getStartTime,
} from '@/lib/call-editing/call-times';

interface CallTimePickers {
  endText: string;
  pickCallDate(): void;
  pickStartTime(): void;
  pickEndTime(): void;
}

export function useCallTimePickers({ call, updateDraft }: CallForm): CallTimePickers {
  const { clock } = useRuntime();
  const formatter = useFormatter();
  const { pickDate, pickTime } = usePickers();

  return {
    endText: formatEndTime(call, clock, formatter),
    pickCallDate: () =>
      pickDate(call.localDate, (date) => updateDraft(changeCallDate(call, date, clock))),
    pickStartTime: () =>
      pickTime(getStartTime(call), (time) => updateDraft(changeStartTime(call, time, clock))),
    pickEndTime: () =>
      pickTime(getLocalEnd(call, clock).time, (time) =>
        updateDraft(changeEndTime(call, time, clock)),
      ),
  };
}
