import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { getCallRow, listRowCallers, longPressCallRow } from '@/test/support/call-rows';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';
import {
  launchApp,
  pressButton,
  pressElement,
  renderApp,
  runStep,
} from '@/test/support/render-app';

const acme = buildTag({ hourlyRateMinor: 30_000 });
const pendingCall = buildCall({ contactName: 'Dana', tags: [acme] });
const billableCall = buildCall({ contactName: 'Elin', status: 'billable', tags: [acme] });
const eveningCall = buildCall({ contactName: 'Farid', status: 'suppressed', tags: [acme] });
const noClientCall = buildCall({ contactName: 'Ngozi', status: 'billable' });

/** Takes one tap. */
async function openFromReminder(scenario: Scenario) {
  const { phone } = await createTestPhone(scenario);
  phone.tapReminder();
  await launchApp(phone);
  return { phone };
}

describe('closing off 10 pending calls from known clients', () => {
  const calls = Array.from({ length: 10 }, (_, index) =>
    buildCall({
      contactName: `Caller ${index}`,
      tags: [acme],
      startedAt: pendingCall.startedAt - index * 300_000,
    }),
  );
  const expectedCalls = Array(10).fill({ status: 'billable', completed: true, tags: [acme] });

  test('takes 12 taps one by one: the reminder, 10 decisions and "Mark all completed"', async () => {
    const { phone } = await openFromReminder({ calls });

    for (const { contactName } of calls) await pressButton(`Billable: ${contactName}`);
    await pressButton('Mark all completed');

    expect(await listStoredCalls(phone)).toMatchObject(expectedCalls);
  });

  test('takes 5 taps with a selection', async () => {
    const { phone } = await openFromReminder({ calls });

    await longPressCallRow('Caller 0');
    await pressButton('Select all');
    await pressButton('Billable');
    await pressButton('Mark all completed');

    expect(await listStoredCalls(phone)).toMatchObject(expectedCalls);
  });
});

describe('Review', () => {
  test.each([
    ['1 pending, open Review', pendingCall],
    ['1 to complete, open Review', billableCall],
  ])('opens from the badge "%s"', async (badgeName, call) => {
    await renderApp({ calls: [call] });

    await pressButton(badgeName);

    expect(screen.getByText('1 call to review')).toBeOnTheScreen();
  });

  test('lists a client’s call outside work hours without counting it', async () => {
    await openFromReminder({ calls: [pendingCall, billableCall, eveningCall] });

    expect(listRowCallers()).toEqual(['Dana', 'Elin', 'Farid']);
    expect(screen.getByText('2 calls to review')).toBeOnTheScreen();
  });

  test('counts a call outside work hours once it is billable', async () => {
    await openFromReminder({ calls: [pendingCall, eveningCall] });

    await pressButton('Billable: Farid');

    expect(screen.getByText('2 calls to review')).toBeOnTheScreen();
  });

  test('shows what a section is worth', async () => {
    await openFromReminder({ calls: [billableCall, noClientCall] });

    expect(screen.getByText('2 calls · 4 min · $10.00')).toBeOnTheScreen();
  });

  test('points out a billable call without a client', async () => {
    await openFromReminder({ calls: [billableCall, noClientCall] });

    expect(screen.getByText('1 billable call without a client')).toBeOnTheScreen();
    expect(getCallRow('Ngozi')).toHaveAccessibleName(/No client$/);
  });

  test('gives a billable call its client in three taps', async () => {
    const { phone } = await openFromReminder({ tags: [acme], calls: [noClientCall] });

    await pressButton('Choose a client: Ngozi');
    await pressElement('checkbox', 'Acme');
    await pressButton(/^Save as billable/);

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'billable', tags: [acme] }]);
  });

  test('withdraws the Undo of a decision when the sheet of another call opens', async () => {
    await openFromReminder({ calls: [pendingCall, noClientCall] });
    await pressButton('Not billable: Dana');

    await pressButton('Choose a client: Ngozi');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('says that "Mark all completed" leaves out the pending calls', async () => {
    await openFromReminder({ calls: [pendingCall, billableCall] });

    expect(screen.getByText('Applies to 1 billable call only')).toBeOnTheScreen();
  });

  test.each([
    ['with nothing left', [billableCall]],
    ['above the calls outside work hours', [billableCall, eveningCall]],
  ])('ends in "All done" %s', async (_, calls) => {
    await openFromReminder({ calls });

    await pressButton('Mark all completed');

    expect(screen.getByRole('heading', { name: 'All done' })).toBeOnTheScreen();
  });

  test('Undo reopens the calls that "Mark all completed" completed', async () => {
    await openFromReminder({
      calls: [billableCall, buildCall({ status: 'billable', completed: true })],
    });
    await pressButton('Mark all completed');

    await pressButton('Undo');

    expect(listRowCallers()).toEqual(['Elin']);
  });
});

describe('with more calls than are loaded', () => {
  const calls = Array.from({ length: 200 }, () => buildCall({ status: 'billable' }));

  test('"Select all" selects every call', async () => {
    await openFromReminder({ calls });

    await pressButton('Select all');

    expect(screen.getByRole('heading', { name: '200 selected' })).toBeOnTheScreen();
  });

  test('"Mark all completed" completes every call', async () => {
    await openFromReminder({ calls });

    await pressButton('Mark all completed');

    expect(screen.getByRole('alert')).toHaveTextContent('200 calls completed');
  });
});

describe('a selection', () => {
  test('says what an action skipped and why', async () => {
    await openFromReminder({ calls: [pendingCall, billableCall] });
    await longPressCallRow('Dana');
    await pressElement('checkbox', /^Elin/);

    await pressButton('Complete');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '1 call completed. Skipped 1 call not decided yet.',
    );
  });

  test('adds a tag to its calls', async () => {
    const { phone } = await openFromReminder({ calls: [noClientCall], tags: [acme] });
    await longPressCallRow('Ngozi');
    await pressButton('Add tag');

    await pressElement('checkbox', 'Acme');

    expect(await listStoredCalls(phone)).toMatchObject([{ tags: [acme] }]);
  });

  test.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])('answering its deletion with %s leaves %i of 2 calls', async (answer, expectedCount) => {
    const { phone } = await openFromReminder({ calls: [pendingCall, billableCall] });
    await longPressCallRow('Dana');
    await pressButton('Delete selected calls');

    await pressButton(answer);

    expect(await listStoredCalls(phone)).toHaveLength(expectedCount);
  });

  test('stays after a failed write', async () => {
    const { phone } = await openFromReminder({ calls: [pendingCall] });
    await longPressCallRow('Dana');
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Billable');

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  test('is closed by Back before the screen is', async () => {
    const { phone } = await openFromReminder({ calls: [pendingCall] });
    await longPressCallRow('Dana');

    await runStep(phone.services.activity.pressBack);

    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });
});

test('offers an evening call once its number is linked to a client', async () => {
  const { phone } = await openFromReminder({ tags: [acme], calls: [{ ...eveningCall, tags: [] }] });
  const { repositories } = await phone.getRuntime();

  await runStep(() =>
    repositories.tags.saveClientNumbers([{ phoneNumberE164: '+12025550143', tagId: acme.id }]),
  );

  expect(listRowCallers()).toEqual(['Farid']);
});

test('Undo gives each selected call its previous status', async () => {
  const { phone } = await openFromReminder({ calls: [pendingCall, billableCall] });
  await pressButton('Select all');
  await pressButton('Not billable');

  await pressButton('Undo');

  expect(await listStoredCalls(phone)).toMatchObject([
    { status: 'pending' },
    { status: 'billable' },
  ]);
});

test('deselects a call that is decided on its prompt', async () => {
  const { phone } = await openFromReminder({ calls: [pendingCall, billableCall] });
  await pressButton('Select all');

  await runStep(() => phone.pressPromptAction(pendingCall.id, 'not_billable'));

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});
