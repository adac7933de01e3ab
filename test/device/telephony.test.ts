import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import { readFileSync } from 'node:fs';
import { phoneEvents } from '@/device/telephony';

const KOTLIN_MODULE_PATH =
  'modules/phone-events/android/src/main/java/expo/modules/phoneevents/PhoneEventsModule.kt';

beforeEach(() => jest.resetAllMocks());

test('the Kotlin module defines the functions that the adapter tests mock', () => {
  const source = readFileSync(KOTLIN_MODULE_PATH, 'utf8');

  const functionNames = [...source.matchAll(/Function.*\("(\w+)"\)/g)].map((match) => match[1]);

  expect([...functionNames, 'addListener']).toEqual(Object.keys(mockPhoneEventsModule));
});

test('subscribes to the event that the Kotlin module sends', () => {
  const listener = jest.fn();

  phoneEvents.subscribeToEvents(listener);

  expect(mockPhoneEventsModule.addListener).toHaveBeenCalledWith('onPhoneEvent', listener);
  expect(readFileSync(KOTLIN_MODULE_PATH, 'utf8')).toContain('"onPhoneEvent"');
});

test('removes the native subscription when unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  mockPhoneEventsModule.addListener.mockReturnValue(subscription);
  const unsubscribe = phoneEvents.subscribeToEvents(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
