import { screen } from '@testing-library/react-native';
import { buildCall } from '@/dev/data/builders';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';
import { placeCall } from '@/dev/fakes/place-call';
import {
  launchApp,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

const CALL = buildCall({ contactName: 'Dana Whitlock', isPromptPending: true });
const UNLOCKED_SCENARIO = { calls: [CALL], settings: { lockEnabled: true } };
const LOCKED_SCENARIO = {
  ...UNLOCKED_SCENARIO,
  phoneState: { shouldAuthenticationSucceed: false },
};

function queryLockScreen() {
  return screen.queryByRole('heading', { name: 'Your calls are locked' });
}

/** Leaves the app for `durationMs`, then returns and cancels any authentication. */
async function leaveApp(phone, durationMs) {
  await runStep(phone.moveAppToBackground);
  await phone.services.clock.waitForDuration(durationMs);
  phone.store.setState({ shouldAuthenticationSucceed: false });
  await runStep(phone.openApp);
}

async function unlockApp(phone) {
  phone.store.setState({ shouldAuthenticationSucceed: true });
  await pressButton('Unlock');
}

async function toggleLockSetting() {
  await openTab('Settings');
  await pressElement('switch', 'App lock');
}

describe('at launch', () => {
  test('asks for no authentication by default', async () => {
    const { phone } = await renderApp();

    expect(phone.store.getState().authenticationCount).toBe(0);
  });

  test('renders no call before unlocking', async () => {
    await renderApp(LOCKED_SCENARIO);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText('Dana Whitlock', { includeHiddenElements: true })).toBeNull();
  });

  test('opens a tapped prompt once the app is unlocked', async () => {
    const { phone } = await createTestPhone(LOCKED_SCENARIO);
    await phone.tapPrompt(CALL.id);
    await launchApp(phone);

    await unlockApp(phone);

    expect(screen.getByRole('heading', { name: 'Was this call billable?' })).toBeOnTheScreen();
  });

  test('opens when the phone no longer has a screen lock', async () => {
    await renderApp({ ...UNLOCKED_SCENARIO, phoneState: { hasScreenLock: false } });

    expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
  });

  test('tracks calls while locked', async () => {
    const { phone } = await renderApp(LOCKED_SCENARIO);

    await runStep(() => placeCall(phone, { number: '4155550112', durationSec: 60 }));

    expect(await listStoredCalls(phone)).toHaveLength(2);
  });
});

describe('after the background', () => {
  test('stays unlocked after 59 s', async () => {
    const { phone } = await renderApp(UNLOCKED_SCENARIO);

    await leaveApp(phone, 59_000);

    expect(screen.getByText('Dana Whitlock')).toBeOnTheScreen();
  });

  test.each([60_000, -1000])('locks when the clock has moved by %i ms', async (durationMs) => {
    const { phone } = await renderApp(UNLOCKED_SCENARIO);

    await leaveApp(phone, durationMs);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('covers a sheet that a prompt tap opens', async () => {
    const { phone } = await renderApp(UNLOCKED_SCENARIO);
    await leaveApp(phone, 60_000);

    await runStep(() => phone.tapPrompt(CALL.id));

    expect(screen.queryAllByText(/Dana Whitlock/)).toEqual([]);
  });

  test('Back leaves the app when a prompt tap has opened a covered sheet', async () => {
    const { phone } = await renderApp(UNLOCKED_SCENARIO);
    await leaveApp(phone, 60_000);
    await runStep(() => phone.tapPrompt(CALL.id));

    await runStep(phone.services.activity.pressBack);

    expect(phone.store.getState().appState).toBe('background');
  });

  test('keeps what was typed in a sheet, also when Back is pressed while locked', async () => {
    const { phone } = await renderApp(UNLOCKED_SCENARIO);
    await runStep(() => phone.tapPrompt(CALL.id));
    await typeText('Note', 'Half a sentence');
    await leaveApp(phone, 60_000);

    await runStep(phone.services.activity.pressBack);
    await runStep(phone.openApp);
    await unlockApp(phone);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sentence');
  });
});

describe('the setting', () => {
  test('blocks the recent-apps preview once it is on', async () => {
    const { phone } = await renderApp();

    await toggleLockSetting();

    expect(phone.store.getState().isScreenCaptureBlocked).toBe(true);
  });

  test('dismisses posted prompts when it is turned on', async () => {
    const { phone } = await renderApp({ calls: [CALL] });

    await toggleLockSetting();

    expect(phone.store.getState().visiblePrompts).toEqual([]);
  });

  test.each([true, false])('stays %p when authentication fails', async (lockEnabled) => {
    const { phone } = await renderApp({ settings: { lockEnabled } });
    phone.store.setState({ shouldAuthenticationSucceed: false });

    await toggleLockSetting();

    expect(
      screen.getByRole('switch', { name: 'App lock', checked: lockEnabled }),
    ).toBeOnTheScreen();
  });

  test('asks for a screen lock when the phone has none', async () => {
    await renderApp({ phoneState: { hasScreenLock: false } });

    await toggleLockSetting();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Set a PIN, pattern or password in Android’s settings first',
    );
  });
});
