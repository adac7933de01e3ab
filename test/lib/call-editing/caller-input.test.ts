import { buildCall } from '@/dev/data/builders';
import {
  createCallerSchema,
  getCallerInput,
  listNumberChoices,
} from '@/lib/call-editing/caller-input';

test.each([
  ['a number dialed with a prefix', buildCall({ rawNumber: '*672025550143' })],
  ['an internet address', buildCall({ phoneNumberE164: null, rawNumber: 'dana@sip.example' })],
])('leaves %s untouched when only the name changes', (_description, call) => {
  const input = { ...getCallerInput(call, 'GB'), contactName: ' Dana ' };

  expect(createCallerSchema(call, 'GB').parse(input)).toEqual({
    contactName: 'Dana',
    direction: 'incoming',
  });
});

test('makes a cleared name and number unknown', () => {
  const input = { contactName: '', number: '', direction: 'outgoing' };

  expect(createCallerSchema(buildCall(), 'US').parse(input)).toEqual({
    contactName: null,
    phoneNumberE164: null,
    rawNumber: '',
    direction: 'outgoing',
  });
});

test('offers each number of a contact once', () => {
  const contact = { name: 'Dana', numbers: ['202.555.0143', '+1 202 555 0143', '4021', ''] };

  expect(listNumberChoices(contact, 'US')).toEqual(['(202) 555-0143', '4021']);
});
