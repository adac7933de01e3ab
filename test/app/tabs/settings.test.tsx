import { screen } from '@testing-library/react-native';
import { buildCall } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { openTab, pressButton, pressElement, renderApp } from '@/test/support/render-app';

const CALL_LOG_ENTRIES = ['2027-02-22T10:00:00-05:00', '2027-03-05T10:00:00-05:00'].map(
  (start) => ({
    type: 1,
    at: Date.parse(start),
    durationSec: 120,
    number: '+12025550143',
    visibleAt: 0,
  }),
);

async function openSettings(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  return app;
}

test('updates the example when the billing increment changes', async () => {
  await openSettings();

  await pressElement('radio', '6 min');

  expect(screen.getByText('A 7-minute call is billed as 12 minutes')).toBeOnTheScreen();
});

test('keeps the stored increment when the write fails', async () => {
  const { phone } = await openSettings();
  phone.store.setState({ shouldFailDatabaseWrites: true });

  await pressElement('radio', '6 min');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

test('applies the chosen appearance', async () => {
  const { phone } = await openSettings();

  await pressElement('radio', 'Dark');

  expect(phone.store.getState().appearance).toBe('dark');
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('marks the tab while a required permission is missing', async () => {
  await openSettings({ permissions: { notifications: 'denied' } });

  expect(screen.getByRole('tab', { name: 'Settings, a permission is missing' })).toBeOnTheScreen();
});

describe('daily reminder', () => {
  test('is cancelled when it is turned off', async () => {
    const { phone } = await openSettings({ calls: [buildCall()] });

    await pressElement('switch', 'Daily reminder');

    expect(phone.store.getState().scheduledReminder).toBeNull();
  });

  test.each([true, false])(
    'is scheduled at a picked time when reminderEnabled was %s',
    async (reminderEnabled) => {
      const { phone, dialogs } = await openSettings({
        calls: [buildCall()],
        settings: { reminderEnabled },
      });
      dialogs.answers.times.push('18:15');

      await pressButton(/^Daily reminder/);

      expect(phone.store.getState().scheduledReminder?.reminder.time).toBe('18:15');
    },
  );

  test('says that it needs the notification permission', async () => {
    await openSettings({ permissions: { notifications: 'denied' } });

    expect(screen.getByText('5:30 PM · needs notifications')).toBeOnTheScreen();
  });
});

describe('importing earlier calls', () => {
  test.each([
    ['Last 7 days', '1 call imported'],
    ['Last 30 days', '2 calls imported'],
  ])('for "%s", reports "%s"', async (periodLabel, expectedMessage) => {
    await openSettings({ phoneState: { callLogEntries: CALL_LOG_ENTRIES } });
    await pressButton(/^Import earlier calls/);
    await pressElement('radio', periodLabel);

    await pressButton('Import');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('says when there is nothing to add', async () => {
    await openSettings();
    await pressButton(/^Import earlier calls/);

    await pressButton('Import');

    expect(await screen.findByRole('alert')).toHaveTextContent('No new calls in the last 7 days');
  });

  test('is disabled without the call log permission', async () => {
    await openSettings({ permissions: { callLog: 'denied' } });

    await pressButton(/^Import earlier calls/);

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('is enabled once the call log permission is granted', async () => {
    await openSettings({ permissions: { callLog: 'denied' } });
    await pressButton(/^Import earlier calls/);

    await pressButton('Allow Call history');

    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });
});
