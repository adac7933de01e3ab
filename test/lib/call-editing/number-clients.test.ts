import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { findNumberClients, getRememberOffer } from '@/lib/call-editing/number-clients';
import { createTestPhone } from '@/test/support/create-test-phone';

const NUMBER = '+12025550143';
const ACME = buildTag({ name: 'Acme' });
const NORTHWIND = buildTag({ name: 'Northwind' });

async function getAcmeOffer(scenario: Scenario, phoneNumberE164: string | null = NUMBER) {
  const { runtime } = await createTestPhone({ tags: [ACME, NORTHWIND], ...scenario });
  return getRememberOffer(await findNumberClients(runtime, phoneNumberE164), ACME, null);
}

test.each<[string, Scenario]>([
  ['never had a client', { calls: [buildCall()] }],
  ['only had this client', { calls: [buildCall({ tags: [ACME] })] }],
  [
    'differs from that of another client',
    { calls: [buildCall({ phoneNumberE164: '+13125550187', tags: [NORTHWIND] })] },
  ],
])('the offer is accepted by default for a number that %s', async (_description, scenario) => {
  expect(await getAcmeOffer(scenario)).toEqual({ client: ACME, isAccepted: true });
});

test.each<[string, Scenario]>([
  [
    'is linked to another client',
    { clientNumbers: [{ phoneNumberE164: NUMBER, tagId: NORTHWIND.id }] },
  ],
  ['had a call for another client', { calls: [buildCall({ tags: [NORTHWIND] })] }],
])('the offer is declined by default for a number that %s', async (_description, scenario) => {
  expect(await getAcmeOffer(scenario)).toEqual({ client: ACME, isAccepted: false });
});

test('there is no offer for the client that the number already has', async () => {
  const clientNumbers = [{ phoneNumberE164: NUMBER, tagId: ACME.id }];

  expect(await getAcmeOffer({ clientNumbers })).toBeNull();
});

test('there is no offer for a withheld number', async () => {
  expect(await getAcmeOffer({}, null)).toBeNull();
});
