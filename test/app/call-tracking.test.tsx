import { screen } from '@testing-library/react-native';
import { buildCall } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { placeCall } from '@/dev/fakes/place-call';
import { listStoredCalls } from '@/test/support/create-test-phone';
import { closeApp, openTab, pressButton, renderApp, runStep } from '@/test/support/render-app';

async function openCallTracking(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  await pressButton(/^Call tracking/);
  return app;
}

test.each([
  [{}, 'Tracking is on'],
  [{ callLog: 'denied' }, 'Tracking is limited'],
  [{ phoneState: 'denied' }, 'Tracking is off'],
] as const)('with permissions %j, says "%s"', async (permissions, expectedTitle) => {
  await openCallTracking({ permissions });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('shows the last tracked call, not a later manual one', async () => {
  const calls = [
    buildCall({ start: '2027-03-08T15:48:00-05:00' }),
    buildCall({ start: '2027-03-09T09:00:00-05:00', source: 'manual' }),
  ];

  await openCallTracking({ calls });

  expect(screen.getByText('Yesterday, 3:48 PM · 02:00')).toBeOnTheScreen();
});

test('says when no call has been recorded', async () => {
  await openCallTracking();

  expect(screen.getByText('No call yet')).toBeOnTheScreen();
});

test('tracks the first call after the phone permission is granted', async () => {
  const { phone } = await openCallTracking({ permissions: { phoneState: 'denied' } });
  await pressButton('Allow Phone');

  closeApp(phone);
  await placeCall(phone, { number: '+12025550143', durationSec: 120 });

  expect(await listStoredCalls(phone)).toHaveLength(1);
});

test('notices a permission granted in the system settings', async () => {
  const { phone } = await openCallTracking({ permissions: { phoneState: 'blocked' } });
  await runStep(phone.moveAppToBackground);
  phone.services.permissions.setStatus('phoneState', 'granted');

  await runStep(phone.openApp);

  expect(screen.getByRole('heading', { name: 'Tracking is on' })).toBeOnTheScreen();
});

test('opens the battery settings', async () => {
  const { phone } = await openCallTracking();

  await pressButton('Open battery settings');

  expect(phone.store.getState().openedSettingsScreens).toEqual(['battery']);
});
