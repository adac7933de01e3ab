import { excludeNumbers } from '@/lib/settings/exclude-numbers';
import { createTestPhone } from '@/test/support/create-test-phone';

const HOME_NUMBER = '+12025550143';
const MOBILE_NUMBER = '+12025550188';
const EXCLUDED_HOME = { id: 'home', phoneNumberE164: HOME_NUMBER, label: 'Mom' };

test('stores every number under the contact name', async () => {
  const { runtime, repositories } = await createTestPhone();

  await excludeNumbers(runtime, {
    phoneNumbersE164: [HOME_NUMBER, MOBILE_NUMBER],
    contactName: 'Mom',
  });

  expect(await repositories.settings.listExcludedContacts()).toMatchObject([
    { phoneNumberE164: HOME_NUMBER, label: 'Mom' },
    { phoneNumberE164: MOBILE_NUMBER, label: 'Mom' },
  ]);
});

test.each([
  ['granted', 'Mom'],
  ['denied', ''],
] as const)('with contacts %s, labels an unnamed number "%s"', async (status, expectedLabel) => {
  const { runtime, repositories } = await createTestPhone({
    permissions: { contacts: status },
    phoneState: { contacts: [{ name: 'Mom', numbers: ['(202) 555-0143'] }] },
  });

  await excludeNumbers(runtime, { phoneNumbersE164: [HOME_NUMBER], contactName: null });

  expect(await repositories.settings.listExcludedContacts()).toMatchObject([
    { label: expectedLabel },
  ]);
});

test('counts only the numbers that were not excluded yet', async () => {
  const { runtime } = await createTestPhone({ excludedContacts: [EXCLUDED_HOME] });

  const addedCount = await excludeNumbers(runtime, {
    phoneNumbersE164: [HOME_NUMBER, MOBILE_NUMBER],
    contactName: 'Mom',
  });

  expect(addedCount).toBe(1);
});

test('rejects a number that is already excluded', async () => {
  const { runtime } = await createTestPhone({ excludedContacts: [EXCLUDED_HOME] });

  const result = excludeNumbers(runtime, { phoneNumbersE164: [HOME_NUMBER], contactName: null });

  await expect(result).rejects.toMatchObject({ userMessage: 'That number is already excluded' });
});
