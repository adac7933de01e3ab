import { screen } from '@testing-library/react-native';
import { placeCall } from '@/dev/fakes/place-call';
import { listRowCallers } from '@/test/support/call-rows';
import {
  closeApp,
  launchApp,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

const CALLER = '(202) 555-0143';
const TUESDAY_CALL = {
  number: '2025550143',
  durationSec: 120,
  at: Date.parse('2027-03-16T10:00:00-04:00'),
};
const SATURDAY_CALL = { ...TUESDAY_CALL, at: Date.parse('2027-03-20T10:00:00-04:00') };

/** Goes through setup on a fresh install, and grants every permission. */
async function installApp() {
  const { phone } = await renderApp({ isFirstRun: true });
  await pressButton('Get started');
  for (const permission of ['Phone', 'Call history', 'Notifications', 'Contacts']) {
    await pressButton(`Allow ${permission}`);
  }
  await pressButton('Continue');
  await pressButton('Finish');
  return phone;
}

/** Visits each filter tab, ending on All. */
async function listTabsWithCalls() {
  const tabNames = [];
  for (const tabName of ['Pending', 'Billable', 'Not billable', 'All']) {
    await pressElement('tab', tabName);
    if (listRowCallers().length > 0) tabNames.push(tabName);
  }
  return tabNames;
}

test('1. Billable on the prompt of a 2-minute call lists it under Billable', async () => {
  const phone = await installApp();
  await runStep(() => placeCall(phone, TUESDAY_CALL));
  const [prompt] = phone.store.getState().visiblePrompts;

  await runStep(() => phone.pressPromptAction(prompt.callId, 'billable'));
  await pressElement('tab', 'Billable');

  expect(screen.getByRole('button', { name: /555-0143/ })).toHaveTextContent(/02:00/);
});

test('2. a Saturday call raises no prompt, and is only under All, outside hours', async () => {
  const phone = await installApp();

  await runStep(() => placeCall(phone, SATURDAY_CALL));

  expect(phone.store.getState().visiblePrompts).toEqual([]);
  expect(await listTabsWithCalls()).toEqual(['All']);
  expect(screen.getByText('Outside hours')).toBeOnTheScreen();
});

test('3. a call to an excluded number raises no prompt, and is suppressed as excluded', async () => {
  const phone = await installApp();
  await openTab('Settings');
  await pressButton(/^Excluded contacts/);
  await pressButton('Add');
  await typeText('Phone number', CALLER);
  await pressButton('Exclude');
  await pressButton('Back');
  await openTab('Calls');

  await runStep(() => placeCall(phone, { ...TUESDAY_CALL, direction: 'outgoing' }));

  expect(phone.store.getState().visiblePrompts).toEqual([]);
  expect(await listTabsWithCalls()).toEqual(['All']);
  expect(screen.getByText('Excluded contact')).toBeOnTheScreen();
});

test('4. an unanswered incoming call creates no record', async () => {
  const phone = await installApp();

  await runStep(() => placeCall(phone, { ...TUESDAY_CALL, isAnswered: false }));

  expect(await listTabsWithCalls()).toEqual([]);
  expect(screen.getByText('No calls yet — finish a call and it appears here')).toBeOnTheScreen();
});

test('a client’s second call is billable and tagged after one press, with the app closed', async () => {
  const phone = await installApp();
  await runStep(() => placeCall(phone, TUESDAY_CALL));
  await runStep(() => phone.tapPrompt(phone.store.getState().visiblePrompts[0].callId));
  await pressButton('New client');
  await typeText('Name', 'Acme');
  await pressButton('Add client');
  await pressButton(/^Save as billable/);
  closeApp(phone);

  await placeCall(phone, { number: '+12025550143', durationSec: 300 });
  await phone.pressPromptAction(phone.store.getState().visiblePrompts[0].callId, 'billable');

  await launchApp(phone);
  await pressElement('tab', 'Billable');
  expect(screen.getByRole('button', { name: /05:00/ })).toHaveTextContent(/Acme/);
});
