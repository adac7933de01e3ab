import '@/test/device/mocks/phone-events-module';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import type { ExistingContact } from 'expo-contacts/legacy';
import { contacts } from '@/device/contacts';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));

test.each([
  [
    [{ number: '(202) 555-0143' }, { number: '+44 20 7946 0958' }],
    ['(202) 555-0143', '+44 20 7946 0958'],
  ],
  [[{ label: 'work' }, { number: '' }], []],
  [undefined, []],
])('maps the phone numbers %j to %j', async (phoneNumbers, expectedNumbers) => {
  const contact = { name: 'Dana Whitfield', phoneNumbers } as ExistingContact;
  jest.mocked(presentContactPickerAsync).mockResolvedValue(contact);

  expect(await contacts.pickContact()).toEqual({
    name: 'Dana Whitfield',
    numbers: expectedNumbers,
  });
});

test('returns null when the user cancels the picker', async () => {
  jest.mocked(presentContactPickerAsync).mockResolvedValue(null);

  expect(await contacts.pickContact()).toBeNull();
});
