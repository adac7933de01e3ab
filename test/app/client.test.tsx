import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { openTab, pressButton, renderApp, typeText } from '@/test/support/render-app';

const acme = buildTag({ id: 'acme', hourlyRateMinor: 30_000 });
const northwind = buildTag({ id: 'northwind', name: 'Northwind' });
const phoneNumberE164 = '+12025550143';

async function openAcme(scenario: Scenario = {}) {
  const { phone, dialogs } = await renderApp({ tags: [acme, northwind], ...scenario });
  await openTab('Tags');
  await pressButton(/Acme/);
  const { repositories } = await phone.getRuntime();
  return { dialogs, tagRepository: repositories.tags };
}

async function addTypedNumber(typedNumber: string) {
  await pressButton('Add a number');
  await typeText('Phone number', typedNumber);
  await pressButton('Add number');
}

test('lists only the client’s calls', async () => {
  await openAcme({
    calls: [
      buildCall({ contactName: 'Dana', tags: [acme] }),
      buildCall({ contactName: 'Farid', tags: [northwind] }),
    ],
  });

  expect(await screen.findByText('Dana')).toBeOnTheScreen();
  expect(screen.queryByText('Farid')).toBeNull();
});

test('totals the client’s billable calls of this month', async () => {
  await openAcme({
    calls: [
      buildCall({ status: 'billable', tags: [acme] }),
      buildCall({ status: 'billable', tags: [acme], start: '2027-02-26T10:00:00-05:00' }),
      buildCall({ status: 'pending', tags: [acme] }),
    ],
  });

  expect(screen.getByLabelText('Earned this month, $10.00')).toBeOnTheScreen();
});

test('lists a typed number with its contact’s name', async () => {
  await openAcme({ phoneState: { contacts: [{ name: 'Dana', numbers: [phoneNumberE164] }] } });

  await addTypedNumber('202.555.0143');

  expect(screen.getByText('(202) 555-0143')).toBeOnTheScreen();
  expect(screen.getByText('Dana')).toBeOnTheScreen();
});

test('adds every number of a picked contact', async () => {
  const { dialogs, tagRepository } = await openAcme();
  dialogs.answers.contacts.push({ name: 'Dana', numbers: ['202 555 0143', '312 555 0187'] });

  await pressButton('Add a number');
  await pressButton('Choose from contacts');

  expect(await tagRepository.listClientNumbers('acme')).toEqual(['+12025550143', '+13125550187']);
});

describe('another client’s number', () => {
  const scenario = { clientNumbers: [{ tagId: 'northwind', phoneNumberE164 }] };

  test('names that client before it moves', async () => {
    await openAcme(scenario);

    await addTypedNumber('2025550143');

    expect(screen.getByText(/\(202\) 555-0143 belongs to Northwind/)).toBeOnTheScreen();
  });

  test.each([
    ['Move', 'acme'],
    ['Cancel', 'northwind'],
  ])('after %s belongs to %s', async (answer, expectedTagId) => {
    const { tagRepository } = await openAcme(scenario);
    await addTypedNumber('2025550143');

    await pressButton(answer);

    expect(await tagRepository.listClientNumbers(expectedTagId)).toEqual(['+12025550143']);
  });
});

describe('removing a number', () => {
  const scenario = { clientNumbers: [{ tagId: 'acme', phoneNumberE164 }] };

  test('unlinks it', async () => {
    const { tagRepository } = await openAcme(scenario);

    await pressButton('Remove (202) 555-0143');

    expect(await tagRepository.listClientNumbers('acme')).toEqual([]);
  });

  test('can be undone', async () => {
    const { tagRepository } = await openAcme(scenario);
    await pressButton('Remove (202) 555-0143');

    await pressButton('Undo');

    expect(await tagRepository.listClientNumbers('acme')).toEqual(['+12025550143']);
  });
});
