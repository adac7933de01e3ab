import { fireEvent, screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { getCallRow, listRowCallers, longPressCallRow } from '@/test/support/call-rows';
import { listStoredCalls } from '@/test/support/create-test-phone';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

const acme = buildTag({ hourlyRateMinor: 30_000 });
const danaCall = buildCall({ contactName: 'Dana', start: '2027-03-09T09:30:00-05:00' });
const faridCall = buildCall({ contactName: 'Farid' });
const mixedCalls = [
  danaCall,
  buildCall({ contactName: 'Elin', status: 'billable' }),
  buildCall({ contactName: 'Farid', status: 'not_billable' }),
  buildCall({ contactName: 'Mom', status: 'suppressed' }),
];

describe('the list', () => {
  test.each([
    ['Pending', ['Dana']],
    ['Billable', ['Elin']],
    ['Not billable', ['Farid']],
    ['All', ['Dana', 'Elin', 'Farid', 'Mom']],
  ])('shows the calls of the %s tab', async (tabName, expectedCallers) => {
    await renderApp({ calls: mixedCalls });

    await pressElement('tab', tabName);

    expect(listRowCallers()).toEqual(expectedCallers);
  });

  test('says that there are no calls yet in an empty app', async () => {
    await renderApp();

    expect(screen.getByText('No calls yet — finish a call and it appears here')).toBeOnTheScreen();
  });

  test.each([
    ['Pending', 'No pending calls'],
    ['Billable', 'No billable calls'],
    ['Not billable', 'No calls marked not billable'],
  ])('gives the empty %s tab its own text', async (tabName, expectedText) => {
    await renderApp({ calls: [buildCall({ status: 'suppressed' })] });

    await pressElement('tab', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('totals each day in its heading', async () => {
    await renderApp({ calls: [danaCall, faridCall] });

    expect(screen.getByText('2 calls · 4 min')).toBeOnTheScreen();
  });

  test('loads older calls as it scrolls', async () => {
    const calls = Array.from({ length: 150 }, (_, index) =>
      buildCall({
        contactName: `Caller ${index}`,
        status: 'billable',
        startedAt: danaCall.startedAt - index * 60_000,
      }),
    );
    await renderApp({ calls });
    await pressElement('tab', 'Billable');
    const cellInList = getCallRow('Caller 0');

    for (const y of [6500, 11_000]) {
      await runStep(() =>
        fireEvent.scroll(cellInList, { nativeEvent: { contentOffset: { x: 0, y } } }),
      );
    }

    expect(listRowCallers()).toContain('Caller 112');
  });

  test('shows its calls after a failed load is retried', async () => {
    const { phone } = await renderApp({ calls: mixedCalls });
    phone.store.setState({ shouldFailDatabaseReads: true });
    await pressElement('tab', 'Billable');
    phone.store.setState({ shouldFailDatabaseReads: false });

    await pressButton('Retry');

    expect(listRowCallers()).toEqual(['Elin']);
  });

  test('is not read while another screen is focused', async () => {
    const { phone } = await renderApp();
    const { repositories } = await phone.getRuntime();
    await openTab('Tags');
    const listDayTotals = jest.spyOn(repositories.callLists, 'listDayTotals');

    await runStep(() => repositories.calls.saveCalls([danaCall]));

    expect(listDayTotals).not.toHaveBeenCalled();
  });

  test('shows a call that was saved while another screen was focused', async () => {
    const { phone } = await renderApp();
    const { repositories } = await phone.getRuntime();
    await openTab('Tags');
    await runStep(() => repositories.calls.saveCalls([danaCall]));

    await openTab('Calls');

    expect(listRowCallers()).toEqual(['Dana']);
  });
});

describe('a row', () => {
  test.each<[string, CallOverrides, string]>([
    [
      'a pending call',
      { tags: [acme] },
      'Incoming, 9:00 AM, 07:00, 12 min · $60.00, Acme, Pending',
    ],
    ['a call without a rate', { status: 'billable' }, 'Incoming, 9:00 AM, 07:00, 12 min, Billable'],
    [
      'a not billable call',
      { status: 'not_billable', tags: [acme] },
      'Incoming, 9:00 AM, 07:00, Acme, Not billable',
    ],
    [
      'a completed call',
      { status: 'billable', completed: true, completedRoundingMinutes: 15 },
      'Incoming, 9:00 AM, 07:00, 15 min, Billable, Completed',
    ],
    [
      'a suppressed call',
      { status: 'suppressed', suppressReason: 'excluded_contact' },
      'Incoming, 9:00 AM, 07:00, Excluded contact',
    ],
    ['a manual call', { source: 'manual' }, 'Manual, 9:00 AM, 07:00, 12 min, Pending'],
    [
      'a call that includes ringing',
      { direction: 'outgoing', durationAccuracy: 'includes_ringing' },
      'Outgoing, 9:00 AM, 07:00, 12 min, Includes ringing, Pending',
    ],
    [
      'an uncertain call',
      { durationAccuracy: 'uncertain' },
      'Incoming, 9:00 AM, 07:00, 12 min, Duration uncertain, Pending',
    ],
  ])('describes %s', async (_, overrides, expectedDetails) => {
    const call = buildCall({ contactName: 'Dana', durationSec: 420, ...overrides });
    await renderApp({ calls: [call], settings: { roundingMinutes: 6 } });

    await pressElement('tab', 'All');

    expect(getCallRow('Dana')).toHaveAccessibleName(`Dana, ${expectedDetails}`);
  });

  test('does not render again when the call above it is decided', async () => {
    await renderApp({ calls: [danaCall, faridCall] });
    const propsBefore = getCallRow('Farid').props;

    await pressButton('Billable: Dana');

    expect(getCallRow('Farid').props).toBe(propsBefore);
  });
});

describe('deciding in the list', () => {
  test.each([
    ['Billable: Dana', 'billable'],
    ['Not billable: Dana', 'not_billable'],
  ])('the button "%s" stores the status %s', async (buttonName, expectedStatus) => {
    const { phone } = await renderApp({ calls: [danaCall] });

    await pressButton(buttonName);

    expect(await listStoredCalls(phone)).toMatchObject([{ status: expectedStatus }]);
  });

  test('gives a haptic', async () => {
    const { phone } = await renderApp({ calls: [danaCall] });

    await pressButton('Billable: Dana');

    expect(phone.store.getState().hapticCount).toBe(1);
  });

  test('Undo returns the call to Pending', async () => {
    await renderApp({ calls: [danaCall] });
    await pressButton('Billable: Dana');

    await pressButton('Undo');

    expect(listRowCallers()).toEqual(['Dana']);
  });

  test('Billable opens the Confirm sheet for an uncertain call', async () => {
    await renderApp({ calls: [{ ...danaCall, durationAccuracy: 'uncertain' }] });

    await pressButton('Billable: Dana');

    expect(screen.getByRole('heading', { name: 'Was this call billable?' })).toBeOnTheScreen();
  });

  test('a failed write shows the error and keeps the row', async () => {
    const { phone } = await renderApp({ calls: [danaCall] });
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Billable: Dana');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Couldn’t save — check storage and try again',
    );
    expect(listRowCallers()).toEqual(['Dana']);
  });
});

describe('search', () => {
  test('finds a call of any status', async () => {
    await renderApp({ calls: mixedCalls });
    await pressButton('Search');

    await typeText('Search calls', 'ÉLIN');

    expect(listRowCallers()).toEqual(['Elin']);
  });

  test('says when nothing matches', async () => {
    await renderApp({ calls: mixedCalls });
    await pressButton('Search');

    await typeText('Search calls', 'Zoe');

    expect(screen.getByText('No calls found')).toBeOnTheScreen();
  });

  test('Back closes it and returns to the previous tab', async () => {
    const { phone } = await renderApp({ calls: mixedCalls });
    await pressButton('Search');
    await typeText('Search calls', 'Elin');

    await runStep(phone.services.activity.pressBack);

    expect(listRowCallers()).toEqual(['Dana']);
  });

  test('Back closes a selection before the search', async () => {
    const { phone } = await renderApp({ calls: mixedCalls });
    await pressButton('Search');
    await typeText('Search calls', 'Elin');
    await longPressCallRow('Elin');

    await runStep(phone.services.activity.pressBack);

    expect(screen.getByLabelText('Search calls')).toHaveDisplayValue('Elin');
  });

  test('leaves Back to the focused screen', async () => {
    const { phone } = await renderApp({ calls: mixedCalls });
    await pressButton('Search');

    await openTab('Tags');

    expect(phone.services.activity.pressBack()).toBe(false);
  });
});

test('reopens the selected completed calls after a confirmation', async () => {
  const completedCall = buildCall({ contactName: 'Elin', status: 'billable', completed: true });
  const { phone } = await renderApp({ calls: [completedCall] });
  await pressElement('tab', 'Billable');
  await longPressCallRow('Elin');

  await pressButton('Reopen selected calls');
  await pressButton('Reopen');

  expect(await listStoredCalls(phone)).toMatchObject([{ completed: false }]);
});

describe('denied permissions', () => {
  test('"Turn on" removes the tracking banner once the permission is granted', async () => {
    await renderApp({ permissions: { phoneState: 'denied' } });

    await pressButton('Turn on');

    expect(screen.queryByText('Call tracking is off')).not.toBeOnTheScreen();
  });

  test('the pending banner opens the Confirm sheet', async () => {
    await renderApp({ calls: [danaCall, faridCall], permissions: { notifications: 'denied' } });

    await pressButton('Decide');

    expect(screen.getByRole('heading', { name: 'Was this call billable?' })).toBeOnTheScreen();
  });

  test('there is no pending banner while notifications are allowed', async () => {
    await renderApp({ calls: [danaCall] });

    expect(screen.queryByRole('button', { name: 'Decide' })).not.toBeOnTheScreen();
  });
});

test('a client’s row in Reports opens the billable calls of that client', async () => {
  const acmeCall = buildCall({ contactName: 'Ngozi', status: 'billable', tags: [acme] });
  await renderApp({ calls: [...mixedCalls, acmeCall] });
  await openTab('Reports');

  await pressButton(/^Acme,/);

  expect(listRowCallers()).toEqual(['Ngozi']);
});
