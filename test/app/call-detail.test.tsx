import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import type { ScriptedDialogs } from '@/dev/fakes/system-dialogs';
import { listStoredCalls } from '@/test/support/create-test-phone';
import { pressButton, pressElement, renderApp, runStep, typeText } from '@/test/support/render-app';

const ACME = buildTag({ name: 'Acme', hourlyRateMinor: 30_000 });
const NORTHWIND = buildTag({ name: 'Northwind' });
const BILLABLE: CallOverrides = { status: 'billable', tags: [ACME] };
const COMPLETED: CallOverrides = {
  ...BILLABLE,
  completed: true,
  completedRoundingMinutes: 6,
  completedRateMinor: 30_000,
  completedCurrency: 'USD',
};
const UNCERTAIN: CallOverrides = { durationAccuracy: 'uncertain', note: 'duration uncertain' };

/** Opens a call from 09:00 to 09:07, with a 6-minute increment. */
async function openCall(overrides: CallOverrides = {}, scenario: Scenario = {}) {
  const call = buildCall({ contactName: 'Dana Whitlock', durationSec: 420, ...overrides });
  const app = await renderApp({
    calls: [call],
    tags: [ACME, NORTHWIND],
    settings: { roundingMinutes: 6 },
    ...scenario,
  });
  await pressElement('tab', 'All');
  await pressButton(/^Dana Whitlock/);
  return { ...app, call };
}

async function pickTime(dialogs: ScriptedDialogs, label: 'Start' | 'End', time: string) {
  dialogs.answers.times.push(time);
  await pressButton(new RegExp(`^${label},`));
}

async function chooseAction(name: RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}

describe('figures', () => {
  test('shows the amount with its rate', async () => {
    await openCall(BILLABLE);

    expect(screen.getByText('$60.00')).toBeOnTheScreen();
    expect(screen.getByText('at $300/h')).toBeOnTheScreen();
  });

  test('shows the stored terms of a completed call', async () => {
    await openCall({ ...COMPLETED, completedRoundingMinutes: 15, completedRateMinor: 20_000 });

    expect(screen.getByText('$50.00')).toBeOnTheScreen();
    expect(screen.getByText('In 15-minute steps')).toBeOnTheScreen();
  });

  test.each<[string, CallOverrides]>([
    ['without a rate', { status: 'billable', tags: [NORTHWIND] }],
    ['that is not billable', { status: 'not_billable', tags: [ACME] }],
  ])('shows no money for a call %s', async (_description, overrides) => {
    await openCall(overrides);

    expect(screen.queryByText(/\$/)).toBeNull();
  });
});

describe('editing', () => {
  test('saves the name, number and direction', async () => {
    const { phone } = await openCall();
    await pressButton('Edit caller');
    await typeText('Contact name', 'Farid Haddad');
    await typeText('Phone number', '312.555.0187');
    await pressElement('radio', 'Outgoing');
    await pressButton('Done');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { contactName: 'Farid Haddad', phoneNumberE164: '+13125550187', direction: 'outgoing' },
    ]);
  });

  test('saves a new date and start', async () => {
    const { phone, dialogs } = await openCall();
    dialogs.answers.dates.push('2027-03-05');
    await pressButton(/^Date,/);
    await pickTime(dialogs, 'Start', '08:50');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { localDate: '2027-03-05', durationSec: 1020 },
    ]);
  });

  test('refuses an end before the start', async () => {
    const { phone, dialogs, call } = await openCall();
    await pickTime(dialogs, 'End', '08:07');

    await pressButton('Save');

    expect(screen.getByText('End must be after start')).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toEqual([call]);
  });

  test('says that an end falls on the next day', async () => {
    const { dialogs } = await openCall({ start: '2027-03-08T23:50:00-05:00' });

    await pickTime(dialogs, 'End', '00:10');

    expect(screen.getByRole('button', { name: 'End, 12:10 AM next day' })).toBeOnTheScreen();
  });

  test('asks before saving an end with PM picked for AM', async () => {
    const { phone, dialogs, call } = await openCall();
    await pickTime(dialogs, 'End', '21:10');

    await pressButton('Save');

    expect(
      screen.getByRole('heading', { name: 'Did this call last 12 h 10 min?' }),
    ).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toEqual([call]);
  });

  test('still shows an override after the times are corrected', async () => {
    const { dialogs } = await openCall({ ...BILLABLE, billedDurationSec: 1800 });

    await pickTime(dialogs, 'End', '09:05');

    expect(screen.getByRole('button', { name: 'Billed time, 30 min' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reset to 6 min' })).toBeOnTheScreen();
  });

  test('removes a tag', async () => {
    const { phone } = await openCall(BILLABLE);
    await pressElement('checkbox', 'Acme');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([{ tags: [] }]);
  });

  test('resets an override', async () => {
    const { phone } = await openCall({ ...BILLABLE, billedDurationSec: 1800 });
    await pressButton('Reset to 12 min');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([{ billedDurationSec: null }]);
  });

  test('returns to the list after saving', async () => {
    await openCall();
    await typeText('Note', 'Break clause');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('asks before leaving with unsaved changes', async () => {
    await openCall();
    await typeText('Note', 'Break clause');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('shows a failed write and keeps the changes', async () => {
    const { phone } = await openCall();
    await typeText('Note', 'Break clause');
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save — check storage and try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Break clause');
  });
});

describe('status', () => {
  test.each<[string, CallOverrides]>([
    ['Outside hours', { status: 'suppressed', suppressReason: 'outside_hours' }],
    ['Excluded contact', { status: 'suppressed', suppressReason: 'excluded_contact' }],
    ['Includes ringing', { durationAccuracy: 'includes_ringing' }],
    ['Duration uncertain', UNCERTAIN],
  ])('shows the banner "%s"', async (expectedTitle, overrides) => {
    await openCall(overrides);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test('makes a suppressed call billable', async () => {
    const { phone } = await openCall({ status: 'suppressed' });
    await pressElement('radio', 'Billable');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'billable', suppressReason: null },
    ]);
  });

  test('leaves an uncertain call pending if its duration is not checked', async () => {
    await openCall(UNCERTAIN);
    await pressElement('radio', 'Billable');

    await pressButton('Close');

    expect(screen.getByRole('radio', { name: 'Pending' })).toBeChecked();
  });

  test('bills an uncertain call once its duration is confirmed', async () => {
    const { phone } = await openCall(UNCERTAIN);
    await pressElement('radio', 'Billable');
    await pressButton('Keep 7 min');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { status: 'billable', durationAccuracy: 'exact', note: '' },
    ]);
  });
});

describe('completion', () => {
  test('cannot complete a pending call', async () => {
    await openCall();

    expect(screen.getByRole('button', { name: 'Mark completed' })).toBeDisabled();
  });

  test('stores the terms on completion', async () => {
    const { phone } = await openCall(BILLABLE);

    await pressButton('Mark completed');

    expect(await listStoredCalls(phone)).toMatchObject([COMPLETED]);
  });

  test('decides and completes a call with one save', async () => {
    const { phone } = await openCall();
    await pressElement('radio', 'Billable');
    await pressButton('Add tags');
    await pressElement('checkbox', 'Acme');
    await pressButton('Done');

    await pressButton('Save and complete');

    expect(await listStoredCalls(phone)).toMatchObject([COMPLETED]);
  });

  test('clears the terms on reopening', async () => {
    const { phone } = await openCall(COMPLETED);

    await pressButton('Reopen');

    expect(await listStoredCalls(phone)).toMatchObject([
      { completed: false, completedRateMinor: null },
    ]);
  });

  test('asks before a reopening that changes the amount', async () => {
    const { phone } = await openCall({ ...COMPLETED, completedRateMinor: 20_000 });

    await pressButton('Reopen');

    expect(screen.getByText(/12 min · \$40\.00.*12 min · \$60\.00/)).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toMatchObject([{ completed: true }]);
  });
});

describe('more actions', () => {
  test('deletes the call after confirmation, even with unsaved changes', async () => {
    const { phone } = await openCall();
    await typeText('Note', 'Break clause');
    await chooseAction(/^Delete call/);

    await pressButton('Delete');

    expect(await listStoredCalls(phone)).toEqual([]);
    expect(screen.getByRole('heading', { name: 'Calls' })).toBeOnTheScreen();
  });

  test('keeps the call when the deletion is canceled', async () => {
    const { phone, call } = await openCall();
    await chooseAction(/^Delete call/);

    await pressButton('Cancel');

    expect(await listStoredCalls(phone)).toEqual([call]);
  });

  test('says that a call deleted elsewhere is gone', async () => {
    const { phone, call } = await openCall();
    const { repositories } = await phone.getRuntime();

    await runStep(() => repositories.calls.deleteCalls([call.id]));

    expect(screen.getByRole('heading', { name: 'This call is gone' })).toBeOnTheScreen();
  });

  test('excludes the number', async () => {
    const { phone } = await openCall();
    const { repositories } = await phone.getRuntime();
    await chooseAction(/^Exclude this number/);

    await pressButton('Exclude');

    expect(await repositories.settings.listExcludedContacts()).toMatchObject([
      { phoneNumberE164: '+12025550143', label: 'Dana Whitlock' },
    ]);
  });

  test('says that the number is already excluded', async () => {
    const excludedContacts = [{ id: 'dana', phoneNumberE164: '+12025550143', label: '' }];
    await openCall({}, { excludedContacts });

    await pressButton('More actions');

    expect(screen.getByText('This number is excluded')).toBeOnTheScreen();
  });

  test('offers no exclusion for a withheld number', async () => {
    await openCall({ phoneNumberE164: null });

    await pressButton('More actions');

    expect(screen.queryByText('Exclude this number')).toBeNull();
  });

  test('splits the call between two clients', async () => {
    const { phone } = await openCall(BILLABLE);
    await chooseAction(/^Split call/);
    await typeText('Split after', '5');
    await pressElement('checkbox', 'Northwind');

    await pressButton('Split into two calls');

    expect(await listStoredCalls(phone)).toMatchObject([
      { durationSec: 300, tags: [ACME] },
      { durationSec: 120, tags: [NORTHWIND] },
    ]);
  });

  test('says that a completed call must be reopened before a split', async () => {
    await openCall(COMPLETED);

    await pressButton('More actions');

    expect(screen.getByText('Reopen this call first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Split call/ })).toBeNull();
  });

  test('does not reapply an undone edit after a split', async () => {
    const { dialogs } = await openCall(BILLABLE);
    await pickTime(dialogs, 'End', '09:30');
    await pickTime(dialogs, 'End', '09:07');
    await chooseAction(/^Split call/);

    await pressButton('Split into two calls');

    expect(screen.getByRole('button', { name: 'Duration, 4 min' })).toBeOnTheScreen();
  });
});
