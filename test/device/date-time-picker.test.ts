import { setLocalization } from '@/test/device/mocks/expo-localization';
import '@/test/device/mocks/phone-events-module';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateTimePicker } from '@/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function getPickerProps() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmPicker(isoTimestamp: string) {
  const date = new Date(isoTimestamp);
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getPickerProps()?.onValueChange?.({ nativeEvent }, date);
}

beforeEach(() => setLocalization());

test.each([
  ['pickDate', '2027-03-14', 'date', '2027-03-14T12:00:00Z'],
  ['pickTime', '02:30', 'time', '2000-01-01T02:30:00Z'],
] as const)('%s opens on %s in UTC', (methodName, initialValue, mode, expectedTimestamp) => {
  void dateTimePicker[methodName](initialValue);

  expect(getPickerProps()).toMatchObject({
    mode,
    value: new Date(expectedTimestamp),
    timeZoneName: 'UTC',
  });
});

test('follows the phone’s clock format and first weekday', () => {
  setLocalization({}, { uses24hourClock: true, firstWeekday: 2 });

  void dateTimePicker.pickDate('2027-03-14');

  expect(getPickerProps()).toMatchObject({ is24Hour: true, firstDayOfWeek: 1 });
});

test('returns the picked date', async () => {
  const result = dateTimePicker.pickDate('2027-03-14');

  confirmPicker('2027-12-31T12:00:00Z');

  expect(await result).toBe('2027-12-31');
});

test('returns the picked time', async () => {
  const result = dateTimePicker.pickTime('17:30');

  confirmPicker('2000-01-01T00:05:00Z');

  expect(await result).toBe('00:05');
});

test.each([
  ['pickDate', '2027-03-14'],
  ['pickTime', '17:30'],
] as const)('%s returns null when the user cancels', async (methodName, initialValue) => {
  const result = dateTimePicker[methodName](initialValue);

  getPickerProps()?.onDismiss?.();

  expect(await result).toBeNull();
});

test('rejects when the picker cannot open', async () => {
  const result = dateTimePicker.pickTime('17:30');

  getPickerProps()?.onError?.(new Error('not attached to an Activity'));

  await expect(result).rejects.toThrow('not attached to an Activity');
});
