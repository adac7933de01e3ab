import { screen } from '@testing-library/react-native';
import { buildCall } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';
import { closeApp, launchApp, pressButton, renderApp, runStep } from '@/test/support/render-app';

const CALL = buildCall({ contactName: 'Dana Whitlock', isPromptPending: true });

async function returnToApp(phone) {
  await runStep(phone.moveAppToBackground);
  await runStep(phone.openApp);
}

describe('failures', () => {
  test.each(['shouldFailDatabaseOpen', 'shouldFailDatabaseReads'])(
    'Retry shows the stored calls after %s',
    async (failure) => {
      const { phone } = await renderApp({ calls: [CALL], phoneState: { [failure]: true } });
      phone.store.setState({ [failure]: false });

      await pressButton('Retry');

      expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
    },
  );

  test('a database from a newer version asks for an update', async () => {
    const { phone, connection } = await createTestPhone();
    await connection.executeStatement('PRAGMA user_version = 999', []);

    await launchApp(phone);

    expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
  });

  test('Retry shows the stored calls after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { phone } = await createTestPhone({ calls: [CALL] });
    jest.spyOn(phone.services.activity, 'setAppearance').mockImplementationOnce(() => {
      throw new Error('activity is detached');
    });
    await launchApp(phone);
    consoleError.mockRestore();

    await pressButton('Retry');

    expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
  });

  test('a call that could not be stored is stored on the next return to the app', async () => {
    const { phone } = await renderApp({ phoneState: { shouldFailDatabaseWrites: true } });
    await runStep(() =>
      Promise.allSettled([placeCall(phone, { number: '2025550143', durationSec: 60 })]),
    );
    phone.store.setState({ shouldFailDatabaseWrites: false });

    await returnToApp(phone);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 60 }]);
  });
});

describe('notifications', () => {
  test('a prompt tap from a cold start opens the Confirm sheet', async () => {
    const { phone } = await createTestPhone({ calls: [CALL] });
    await phone.tapPrompt(CALL.id);

    await launchApp(phone);

    expect(screen.getByRole('heading', { name: 'Was this call billable?' })).toBeOnTheScreen();
  });

  test('a prompt tap is not repeated at the next launch', async () => {
    const { phone } = await renderApp({ calls: [CALL] });
    await runStep(() => phone.tapPrompt(CALL.id));

    closeApp(phone);
    await launchApp(phone);

    expect(screen.queryByRole('heading', { name: 'Was this call billable?' })).toBeNull();
  });

  test('a reminder tap from a cold start opens Review', async () => {
    const { phone } = await createTestPhone({ calls: [CALL] });
    phone.tapReminder();

    await launchApp(phone);

    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  test.each(['foreground', 'background'])(
    'an action decides the call with the app in the %s',
    async (appState) => {
      const { phone } = await renderApp({ calls: [CALL] });
      await runStep(() => phone.store.setState({ appState }));

      await runStep(() => phone.pressPromptAction(CALL.id, 'billable'));

      expect(await listStoredCalls(phone)).toMatchObject([{ status: 'billable' }]);
    },
  );
});

test('removes old export files at launch', async () => {
  const { phone } = await createTestPhone();
  await phone.services.files.writeFile('Callworth calls.xlsx', 'content');

  await launchApp(phone);

  expect(phone.services.files.listCachedFileNames()).toEqual([]);
});

test.each(['phoneState', 'notifications'])(
  'marks the Settings tab after %s permission is revoked',
  async (name) => {
    const { phone } = await renderApp();
    phone.services.permissions.setStatus(name, 'denied');

    await returnToApp(phone);

    expect(
      screen.getByRole('tab', { name: 'Settings, a permission is missing' }),
    ).toBeOnTheScreen();
  },
);
