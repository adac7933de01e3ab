import { screen } from '@testing-library/react-native';
import type { Scenario } from '@/dev/data/scenario';
import { createPhoneStore } from '@/dev/fakes/phone-state';
import { openTab, pressButton, pressElement, renderApp } from '@/test/support/render-app';

async function openWorkHours(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  await pressButton(/^Work hours/);
  return app;
}

test.each([
  [0, 'Sunday'],
  [1, 'Monday'],
] as const)('with first weekday %i, lists %s first', async (firstWeekday, expectedName) => {
  const localeSettings = { ...createPhoneStore().getState().localeSettings, firstWeekday };

  await openWorkHours({ phoneState: { localeSettings } });

  expect(screen.getAllByRole('switch')[0]).toHaveAccessibleName(expectedName);
});

test('shows the saved hours in Settings', async () => {
  await openWorkHours();
  await pressElement('switch', 'Friday');

  await pressButton('Save');

  expect(screen.getByText('Mon–Thu, 9:00 AM – 5:00 PM')).toBeOnTheScreen();
});

test('disables Save and shows an error when a day ends before it starts', async () => {
  const { dialogs } = await openWorkHours();
  dialogs.answers.times.push('18:00', '09:00');

  await pressButton(/^Wednesday start/);
  await pressButton(/^Wednesday end/);

  expect(screen.getByRole('alert')).toHaveTextContent('End time must be after start time');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('enables Save once the invalid day is turned off', async () => {
  const { dialogs } = await openWorkHours();
  dialogs.answers.times.push('18:00');
  await pressButton(/^Wednesday start/);

  await pressElement('switch', 'Wednesday');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('copies Monday to all work days', async () => {
  const { dialogs } = await openWorkHours();
  dialogs.answers.times.push('08:30');
  await pressButton(/^Monday start/);

  await pressButton('Copy Monday to all work days');

  expect(screen.getAllByRole('button', { name: /start, 8:30 AM$/ })).toHaveLength(5);
});

test('warns when every day is off', async () => {
  await openWorkHours();

  for (const dayName of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressElement('switch', dayName);
  }

  expect(screen.getByText('Every day is off')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await openWorkHours();
  await pressElement('switch', 'Saturday');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('leaves without asking when a change was reverted', async () => {
  await openWorkHours();
  await pressElement('switch', 'Saturday');
  await pressElement('switch', 'Saturday');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('keeps the changes when the write fails', async () => {
  const { phone } = await openWorkHours();
  await pressElement('switch', 'Saturday');
  phone.store.setState({ shouldFailDatabaseWrites: true });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
  expect(screen.getByRole('switch', { name: 'Saturday' })).toBeChecked();
});
