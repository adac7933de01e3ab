import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { locale } from '@/device/locale';
import type { DateTimePicker } from '@/lib/services';
import { getLocalDate, getLocalTime, getTimeMsAtOffset } from '@/lib/time/local-time';

// A picker takes an instant, and shows only its date or only its time.
const ARBITRARY_DATE = '2000-01-01';
const ARBITRARY_TIME = '12:00';

/** Works in UTC, so that neither daylight saving nor a time zone change can shift the value. */
function openPicker(mode: 'date' | 'time', initialTimeMs: number): Promise<number | null> {
  const { uses24HourClock, firstWeekday } = locale.getSettings();
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialTimeMs),
      timeZoneName: 'UTC',
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const dateTimePicker: DateTimePicker = {
  async pickDate(initialDate) {
    const timeMs = await openPicker('date', getTimeMsAtOffset(initialDate, ARBITRARY_TIME, 0));
    return timeMs === null ? null : getLocalDate(timeMs, 0);
  },
  async pickTime(initialTime) {
    const timeMs = await openPicker('time', getTimeMsAtOffset(ARBITRARY_DATE, initialTime, 0));
    return timeMs === null ? null : getLocalTime(timeMs, 0);
  },
};
