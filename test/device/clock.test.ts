import { setLocalization } from '@/test/device/mocks/expo-localization';
import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import { clock } from '@/device/clock';

test.each([
  [-18_000_000, -300],
  [20_700_000, 345],
])('converts Android’s UTC offset of %d ms to %d minutes', (offsetMs, expectedMinutes) => {
  mockPhoneEventsModule.getUtcOffsetMs.mockReturnValue(offsetMs);

  expect(clock.getUtcOffsetMinutes(1_804_000_000_000)).toBe(expectedMinutes);
  expect(mockPhoneEventsModule.getUtcOffsetMs).toHaveBeenLastCalledWith(1_804_000_000_000);
});

test('follows a time zone change in a running process', () => {
  setLocalization({}, { timeZone: 'America/New_York' });
  clock.getTimeZone();

  setLocalization({}, { timeZone: 'Europe/London' });

  expect(clock.getTimeZone()).toBe('Europe/London');
});
