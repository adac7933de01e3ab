import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { listRowCallers } from '@/test/support/call-rows';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

test('5. a 7-minute billable call shows 12 min with a 6-minute increment', async () => {
  const { phone } = await renderApp();
  await openTab('Settings');
  await pressElement('radio', '6 min');
  await openTab('Calls');

  await runStep(() => placeCall(phone, { number: '2025550143', durationSec: 420 }));
  await runStep(() =>
    phone.pressPromptAction(phone.store.getState().visiblePrompts[0].callId, 'billable'),
  );
  await pressElement('tab', 'Billable');

  expect(screen.getByRole('button', { name: /07:00/ })).toHaveTextContent(/12 min/);
});

test('6. work hours from 18:00 to 09:00 show an error and disable Save', async () => {
  const { dialogs } = await renderApp();
  await openTab('Settings');
  await pressButton(/^Work hours/);
  dialogs.answers.times.push('18:00', '09:00');

  await pressButton(/^Monday start/);
  await pressButton(/^Monday end/);

  expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  [3, '3 calls to review'],
  [0, undefined],
])(
  '7. with %i pending calls, a reminder at the next minute reads %p',
  async (callCount, expectedBody) => {
    const calls = Array.from({ length: callCount }, () => buildCall());
    const { phone, dialogs } = await renderApp({ calls });
    dialogs.answers.times.push('10:01');
    await openTab('Settings');
    await pressButton(/^Daily reminder/);

    await phone.services.clock.waitForDuration(60_000);

    expect(phone.store.getState().visibleReminder?.body).toBe(expectedBody);
  },
);

describe('8. deleting a tag that 2 calls use', () => {
  async function requestTagDeletion() {
    const tags = [buildTag({ name: 'Acme' })];
    await renderApp({ calls: [buildCall({ tags }), buildCall({ tags })] });
    await openTab('Tags');
    await pressButton(/^Acme/);
    await pressButton('Edit client');
    await pressButton('Delete client');
  }

  test('asks with the count', async () => {
    await requestTagDeletion();

    expect(screen.getByText(/2 calls/)).toBeOnTheScreen();
  });

  test('removes it from both calls', async () => {
    await requestTagDeletion();

    await pressButton('Delete');
    await openTab('Calls');

    expect(listRowCallers()).toHaveLength(2);
    expect(screen.queryAllByText('Acme')).toEqual([]);
  });
});

test('11. without phone-state permission, a 30-minute call added by hand is pending and manual', async () => {
  await renderApp({ permissions: { phoneState: 'denied' } });

  await pressButton('Add a call');
  await typeText('Phone number', '2025550143');
  await typeText('Duration', '30');
  await pressButton('Save');

  expect(screen.getByRole('tab', { name: 'Pending' })).toBeSelected();
  expect(screen.getByRole('button', { name: /30:00/ })).toHaveTextContent(/Manual/);
});
