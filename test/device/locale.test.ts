import { setLocalization } from '@/test/device/mocks/expo-localization';
import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import { locale } from '@/device/locale';

test('reads the settings of a German phone', () => {
  setLocalization(
    { languageTag: 'de-DE', currencyCode: 'EUR', decimalSeparator: ',' },
    { uses24hourClock: true, firstWeekday: 2 },
  );

  expect(locale.getSettings()).toEqual({
    languageTag: 'de-DE',
    currency: 'EUR',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([
  [1, 0],
  [7, 6],
])('maps Expo’s first weekday %d to %d', (firstWeekday, expectedWeekday) => {
  setLocalization({}, { firstWeekday });

  expect(locale.getSettings().firstWeekday).toBe(expectedWeekday);
});

test('uses US dollars for a language with no country', () => {
  setLocalization({ languageTag: 'es-419', currencyCode: null });

  expect(locale.getSettings().currency).toBe('USD');
});

test.each([
  ['gb', 'US', 'GB'],
  [null, 'US', 'US'],
  [null, null, null],
])(
  'resolves SIM region %s and language region %s to %s',
  (simRegion, regionCode, expectedRegion) => {
    mockPhoneEventsModule.getSimRegion.mockReturnValue(simRegion);
    setLocalization({ regionCode });

    expect(locale.getPhoneRegion()).toBe(expectedRegion);
  },
);
