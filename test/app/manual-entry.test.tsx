import { fireEvent, screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { listStoredCalls } from '@/test/support/create-test-phone';
import { pressButton, pressElement, renderApp, runStep, typeText } from '@/test/support/render-app';

const NUMBER = '+12025550143';
const ACME = buildTag({ name: 'Acme' });

/** Opens the form at 10:00. */
async function openForm(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await pressButton('Add a call');
  return app;
}

async function fillForm() {
  await typeText('Phone number', '(202) 555-0143');
  await typeText('Duration', '30');
}

describe('saving', () => {
  test('stores a call that just ended unless a start is picked', async () => {
    const { phone } = await openForm();
    await fillForm();

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { startedAt: Date.parse('2027-03-09T09:30:00-05:00'), durationSec: 1800, source: 'manual' },
    ]);
  });

  test('stores the picked date and time', async () => {
    const { phone, dialogs } = await openForm();
    dialogs.answers.dates.push('2027-03-06');
    dialogs.answers.times.push('21:15');
    await pressButton(/^Start date/);
    await pressButton(/^Start time/);
    await fillForm();

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { startedAt: Date.parse('2027-03-06T21:15:00-05:00') },
    ]);
  });

  test('returns to a list that shows the call', async () => {
    await openForm();
    await fillForm();

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^\(202\) 555-0143/ })).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const { phone } = await openForm();
    await fillForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runStep(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await listStoredCalls(phone)).toHaveLength(1);
  });

  test('shows a failed write and keeps what was typed', async () => {
    const { phone } = await openForm();
    await fillForm();
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save — check storage and try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration')).toHaveDisplayValue('30');
  });

  test('asks before leaving with unsaved changes', async () => {
    await openForm();
    await fillForm();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('shows an error on each empty required field', async () => {
    await openForm();

    await pressButton('Save');

    expect(screen.getByText('Enter a phone number')).toBeOnTheScreen();
    expect(screen.getByText('Enter 1 to 1,440 minutes')).toBeOnTheScreen();
  });

  test('refuses a start in the future', async () => {
    const { phone, dialogs } = await openForm();
    await fillForm();
    dialogs.answers.times.push('10:01');
    await pressButton(/^Start time/);

    await pressButton('Save');

    expect(screen.getByText('A call can’t start in the future')).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toEqual([]);
  });
});

describe('an overlap', () => {
  const storedCall = buildCall({ contactName: 'Farid Haddad', start: '2027-03-09T09:40:00-05:00' });

  test('names the stored call', async () => {
    await openForm({ calls: [storedCall] });
    await fillForm();

    await pressButton('Save');

    expect(screen.getByText(/with Farid Haddad on Mar 9 at 9:40 AM \(2 min\)/)).toBeOnTheScreen();
  });

  test.each([
    ['Save anyway', 2],
    ['Change time', 1],
  ])('answered with "%s" leaves %i stored', async (answer, expectedCallCount) => {
    const { phone } = await openForm({ calls: [storedCall] });
    await fillForm();
    await pressButton('Save');

    await pressButton(answer);

    expect(await listStoredCalls(phone)).toHaveLength(expectedCallCount);
  });
});

describe('the caller', () => {
  test('takes the name of a typed number from the contacts', async () => {
    await openForm({ phoneState: { contacts: [{ name: 'Dana Whitlock', numbers: [NUMBER] }] } });

    await fillForm();

    expect(screen.getByLabelText('Contact name')).toHaveDisplayValue('Dana Whitlock');
  });

  test('takes the only number of a picked contact', async () => {
    const { dialogs } = await openForm();
    dialogs.answers.contacts.push({ name: 'Dana Whitlock', numbers: [NUMBER] });

    await pressButton('Choose from contacts');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('(202) 555-0143');
  });

  test('stores the number that the user chooses among several', async () => {
    const { phone, dialogs } = await openForm();
    dialogs.answers.contacts.push({ name: 'Dana Whitlock', numbers: [NUMBER, '312 555 0187'] });
    await pressButton('Choose from contacts');
    await pressButton(/^\(312\) 555-0187/);
    await typeText('Duration', '30');

    await pressButton('Save');

    expect(await listStoredCalls(phone)).toMatchObject([
      { contactName: 'Dana Whitlock', phoneNumberE164: '+13125550187' },
    ]);
  });

  test('says that a picked contact has no number', async () => {
    const { dialogs } = await openForm();
    dialogs.answers.contacts.push({ name: 'Dana Whitlock', numbers: [] });

    await pressButton('Choose from contacts');

    expect(screen.getByText('That contact has no phone number')).toBeOnTheScreen();
  });

  test('is typed only, without the contacts permission', async () => {
    await openForm({ permissions: { contacts: 'denied' } });

    expect(screen.queryByRole('button', { name: 'Choose from contacts' })).toBeNull();
  });
});

describe('the client', () => {
  test('is preselected for a number that remembers one', async () => {
    await openForm({ tags: [ACME], clientNumbers: [{ phoneNumberE164: NUMBER, tagId: ACME.id }] });

    await fillForm();

    expect(screen.getByRole('checkbox', { name: 'Acme' })).toBeChecked();
  });

  test('is remembered for a number that had none', async () => {
    const { phone } = await openForm({ tags: [ACME] });
    const { repositories } = await phone.getRuntime();
    await fillForm();
    await pressElement('checkbox', 'Acme');

    await pressButton('Save');

    expect((await repositories.tags.findClientsByNumber([NUMBER])).get(NUMBER)).toEqual(ACME);
  });
});

test('keeps a chosen client after a linked number was typed and replaced', async () => {
  const { phone } = await openForm({
    tags: [ACME],
    clientNumbers: [{ phoneNumberE164: NUMBER, tagId: ACME.id }],
  });
  await pressElement('checkbox', 'Acme');
  await fillForm();
  await typeText('Note', 'Lease');
  await typeText('Phone number', '2025550144');

  await pressButton('Save');

  expect(await listStoredCalls(phone)).toMatchObject([{ tags: [{ name: 'Acme' }] }]);
});

test('saves without a name when the contact lookup fails', async () => {
  const { phone } = await openForm();
  jest
    .spyOn(phone.services.contacts, 'findContactName')
    .mockRejectedValue(new Error('provider is unavailable'));
  await fillForm();

  await pressButton('Save');

  expect(await listStoredCalls(phone)).toMatchObject([{ contactName: null }]);
});

test('closes the form, not a Review that the reminder opened above it', async () => {
  const { phone } = await openForm({ calls: [buildCall({ start: '2027-03-09T09:40:00-05:00' })] });
  await fillForm();
  await pressButton('Save');
  await runStep(phone.tapReminder);

  await pressButton('Save anyway');

  expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Phone number', { includeHiddenElements: true })).toBeNull();
});
