import { buildTag } from '@/dev/data/builders';
import {
  addClientNumbers,
  listNumberConflicts,
  removeClientNumber,
} from '@/lib/tags/client-numbers';
import { createTestPhone } from '@/test/support/create-test-phone';

const ACME_NUMBER = '+12025550143';
const NORTHWIND_NUMBER = '+13125550187';
const UNLINKED_NUMBER = '+16175550129';

const scenario = {
  tags: [
    buildTag({ id: 'acme' }),
    buildTag({ id: 'northwind', name: 'Northwind' }),
    buildTag({ id: 'merger', name: 'Merger', kind: 'project' }),
  ],
  clientNumbers: [
    { tagId: 'acme', phoneNumberE164: ACME_NUMBER },
    { tagId: 'northwind', phoneNumberE164: NORTHWIND_NUMBER },
  ],
};

test('only another client’s number is a conflict', async () => {
  const { runtime } = await createTestPhone(scenario);
  const phoneNumbersE164 = [ACME_NUMBER, NORTHWIND_NUMBER, UNLINKED_NUMBER];

  const conflicts = await listNumberConflicts(runtime, { tagId: 'acme', phoneNumbersE164 });

  expect(conflicts).toMatchObject([
    { phoneNumberE164: NORTHWIND_NUMBER, client: { name: 'Northwind' } },
  ]);
});

test('adds the new numbers of a list that includes a stored one', async () => {
  const { runtime, repositories } = await createTestPhone(scenario);

  await addClientNumbers(runtime, {
    tagId: 'acme',
    phoneNumbersE164: [UNLINKED_NUMBER, ACME_NUMBER],
  });

  expect(await repositories.tags.listClientNumbers('acme')).toEqual([ACME_NUMBER, UNLINKED_NUMBER]);
});

test('rejects a number that the client already has', async () => {
  const { runtime } = await createTestPhone(scenario);

  const result = addClientNumbers(runtime, { tagId: 'acme', phoneNumbersE164: [ACME_NUMBER] });

  await expect(result).rejects.toMatchObject({ userMessage: 'Acme already has this number' });
});

test('rejects a number for a tag that is not a client', async () => {
  const { runtime } = await createTestPhone(scenario);

  const result = addClientNumbers(runtime, {
    tagId: 'merger',
    phoneNumbersE164: [UNLINKED_NUMBER],
  });

  await expect(result).rejects.toThrow('kind of tag merger must be client, received project');
});

test('does not remove a number that belongs to another client', async () => {
  const { runtime, repositories } = await createTestPhone(scenario);

  await removeClientNumber(runtime, { tagId: 'acme', phoneNumberE164: NORTHWIND_NUMBER });

  expect(await repositories.tags.listClientNumbers('northwind')).toEqual([NORTHWIND_NUMBER]);
});
