import { fireEvent, screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';
import {
  launchApp,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

const TITLE = 'Was this call billable?';
const NUMBER = '+12025550143';
const ACME = buildTag({ name: 'Acme', hourlyRateMinor: 30_000 });
const NORTHWIND = buildTag({ name: 'Northwind' });
const UNCERTAIN: CallOverrides = { durationAccuracy: 'uncertain', note: 'duration uncertain' };

/** Opens the sheet for a 7-minute call, with a 6-minute increment. */
async function openSheet(overrides: CallOverrides = {}, scenario: Scenario = {}) {
  const call = buildCall({ contactName: 'Dana Whitlock', durationSec: 420, ...overrides });
  const { phone } = await renderApp({
    tags: [ACME, NORTHWIND],
    settings: { roundingMinutes: 6 },
    ...scenario,
    calls: [call, ...(scenario.calls ?? [])],
  });
  await runStep(() => phone.tapPrompt(call.id));
  return { phone, call };
}

async function findRememberedClientName(phone: FakePhone) {
  const { repositories } = await phone.getRuntime();
  return (await repositories.tags.findClientsByNumber([NUMBER])).get(NUMBER)?.name;
}

describe('opening', () => {
  test('shows the name, number, start time and duration', async () => {
    await openSheet();

    expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
    expect(screen.getByText('(202) 555-0143 · 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('07:00')).toBeOnTheScreen();
  });

  test('opens after a prompt tap that starts the app', async () => {
    const call = buildCall();
    const { phone } = await createTestPhone({ calls: [call] });
    await phone.tapPrompt(call.id);

    await launchApp(phone);

    expect(await screen.findByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  test('says that a deleted call is gone', async () => {
    const { phone } = await renderApp();

    await runStep(() => phone.tapPrompt('deleted-call'));

    expect(screen.getByRole('heading', { name: 'This call is gone' })).toBeOnTheScreen();
  });

  test('shows a second tapped call once the first is saved', async () => {
    const secondCall = buildCall({ contactName: 'Farid Haddad' });
    const { phone } = await openSheet({}, { calls: [secondCall] });
    await typeText('Note', 'About the lease');
    await runStep(() => phone.tapPrompt(secondCall.id));

    await pressButton('Save as billable');

    expect(screen.getByText('Farid Haddad')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});

describe('saving', () => {
  test('stores the decision, client and note', async () => {
    const { phone } = await openSheet();
    await pressElement('checkbox', 'Acme');
    await typeText('Note', 'Break clause');

    await pressButton('Save as billable · $60.00');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'billable', note: 'Break clause', tags: [ACME], billedDurationSec: null },
    ]);
  });

  test('stores a call as not billable', async () => {
    const { phone } = await openSheet();
    await pressElement('radio', 'Not billable');

    await pressButton('Save as not billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'not_billable' }]);
  });

  test('returns to Calls from another tab', async () => {
    const call = buildCall();
    const { phone } = await renderApp({ calls: [call] });
    await openTab('Tags');
    await runStep(() => phone.tapPrompt(call.id));

    await pressButton('Save as billable');

    expect(screen.getByRole('tab', { name: /^Calls/ })).toBeSelected();
  });

  test('stores a tag that is created inline', async () => {
    const { phone } = await openSheet();
    await pressButton('New project or service');
    await typeText('Name', 'Merger');
    await pressButton('Add project');

    await pressButton('Save as billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ tags: [{ name: 'Merger' }] }]);
  });

  test('bills at the rate of a client that is created inline', async () => {
    await openSheet();
    await pressButton('New client');
    await typeText('Name', 'Lindqvist');
    await typeText('Hourly rate', '200');

    await pressButton('Add client');

    expect(screen.getByRole('button', { name: 'Save as billable · $40.00' })).toBeOnTheScreen();
  });

  test('selects the existing client whose name is typed inline', async () => {
    await openSheet();
    await pressButton('New client');
    await typeText('Name', 'acme');

    await pressButton('Add client');

    expect(screen.getByRole('checkbox', { name: 'Acme' })).toBeChecked();
  });

  test('refuses an inline rate for a client that exists', async () => {
    await openSheet();
    await pressButton('New client');
    await typeText('Name', 'acme');
    await typeText('Hourly rate', '200');

    await pressButton('Add client');

    expect(screen.getByText('You already have a client named “Acme”')).toBeOnTheScreen();
  });

  test('follows a decision made on the notification while the sheet is open', async () => {
    const { phone, call } = await openSheet();
    await typeText('Note', 'Wrong number');
    await runStep(() => phone.pressPromptAction(call.id, 'not_billable'));

    await pressButton('Save as not billable');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'not_billable', note: 'Wrong number' },
    ]);
  });

  test('saves once on a double tap', async () => {
    const { phone } = await openSheet();
    const saveButton = screen.getByRole('button', { name: 'Save as billable' });

    await runStep(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(phone.store.getState().hapticCount).toBe(1);
  });

  test('shows a failed write and keeps the typed note', async () => {
    const { phone } = await openSheet();
    await typeText('Note', 'Break clause');
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Save as billable');

    expect(screen.getByText('Couldn’t save — check storage and try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Break clause');
  });

  test('refuses a note of 501 characters', async () => {
    const { phone } = await openSheet();
    await typeText('Note', 'a'.repeat(501));

    await pressButton('Save as billable');

    expect(screen.getByText('Use at most 500 characters (now 501)')).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending' }]);
  });
});

describe('closing', () => {
  test('leaves an unchanged call pending', async () => {
    const { phone } = await openSheet();

    await pressButton('Close');

    expect(screen.queryByRole('heading', { name: TITLE })).toBeNull();
    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending' }]);
  });

  test('asks before Back discards a typed note', async () => {
    const { phone } = await openSheet();
    await typeText('Note', 'Break clause');

    await runStep(() => phone.services.activity.pressBack());

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('billed time', () => {
  test('stores a stepped value as an override', async () => {
    const { phone } = await openSheet({ tags: [ACME] });
    await pressButton('Bill more time');

    await pressButton('Save as billable · $90.00');

    expect(await listStoredCalls(phone)).toMatchObject([{ billedDurationSec: 1080 }]);
  });

  test('stores no override after stepping back to the rounded duration', async () => {
    const { phone } = await openSheet();
    await pressButton('Bill more time');
    await pressButton('Bill less time');

    await pressButton('Save as billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ billedDurationSec: null }]);
  });

  test('stores a typed override of 0', async () => {
    const { phone } = await openSheet({ tags: [ACME] });
    await pressButton('Billed time, 12 min');
    await typeText('Billed time', '0');
    await pressButton('Set billed time');

    await pressButton('Save as billable · $0.00');

    expect(await listStoredCalls(phone)).toMatchObject([{ billedDurationSec: 0 }]);
  });
});

describe('remembering the client', () => {
  const ACME_NUMBER = { phoneNumberE164: NUMBER, tagId: ACME.id };

  test('links a number to its first client by default', async () => {
    const { phone } = await openSheet();
    await pressElement('checkbox', 'Acme');

    await pressButton(/^Save as billable/);

    expect(await findRememberedClientName(phone)).toBe('Acme');
  });

  test('links nothing once the switch is turned off', async () => {
    const { phone } = await openSheet();
    await pressElement('checkbox', 'Acme');
    await pressElement('switch', 'Remember Acme for this number');

    await pressButton(/^Save as billable/);

    expect(await findRememberedClientName(phone)).toBeUndefined();
  });

  test('keeps the first client when one call is for another', async () => {
    const { phone } = await openSheet({ tags: [ACME] }, { clientNumbers: [ACME_NUMBER] });
    await pressElement('checkbox', 'Northwind');

    await pressButton('Save as billable');

    expect(await findRememberedClientName(phone)).toBe('Acme');
  });

  test('replaces the first client once the switch is turned on', async () => {
    const { phone } = await openSheet({ tags: [ACME] }, { clientNumbers: [ACME_NUMBER] });
    await pressElement('checkbox', 'Northwind');
    await pressElement('switch', 'Remember Northwind for this number');

    await pressButton('Save as billable');

    expect(await findRememberedClientName(phone)).toBe('Northwind');
  });
});

describe('an uncertain duration', () => {
  test('becomes exact and loses its note when confirmed', async () => {
    const { phone } = await openSheet(UNCERTAIN);

    await pressButton('Confirm 07:00 as billable');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'billable', durationSec: 420, durationAccuracy: 'exact', note: '' },
    ]);
  });

  test('of 0 s is billed only after the user enters the duration', async () => {
    const { phone } = await openSheet({ ...UNCERTAIN, durationSec: 0 });
    await pressButton('Enter the duration');
    await typeText('Duration', '25');
    await pressButton('Set duration');

    await pressButton('Save as billable');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'billable', durationSec: 1500, durationAccuracy: 'exact', note: '' },
    ]);
  });

  test('stays uncertain when the call is saved as not billable', async () => {
    const { phone } = await openSheet({ ...UNCERTAIN, durationSec: 0 });
    await pressElement('radio', 'Not billable');

    await pressButton('Save as not billable');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'not_billable', durationAccuracy: 'uncertain' },
    ]);
  });
});

test('turns "Remember" off again when another client is chosen for a linked number', async () => {
  const tags = [ACME, NORTHWIND, buildTag({ name: 'Okafor' })];
  await openSheet(
    { tags: [ACME] },
    { tags, clientNumbers: [{ phoneNumberE164: NUMBER, tagId: ACME.id }] },
  );
  await pressElement('checkbox', 'Northwind');
  await pressElement('switch', /Remember Northwind/);

  await pressElement('checkbox', 'Okafor');

  expect(screen.getByRole('switch', { name: /Remember Okafor/ })).not.toBeChecked();
});
