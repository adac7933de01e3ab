import { screen } from '@testing-library/react-native';
import type { Scenario } from '@/dev/data/scenario';
import { openTab, pressButton, renderApp, typeText } from '@/test/support/render-app';

const MOM = { id: 'mom', phoneNumberE164: '+12025550143', label: 'Mom' };
const REMOVE_MOM = 'Remove Mom, (202) 555-0143';

async function openExcludedContacts(scenario: Scenario = {}) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  await pressButton(/^Excluded contacts/);
  return app;
}

async function excludeTypedNumber(number: string) {
  await pressButton('Add');
  await typeText('Phone number', number);
  await pressButton('Exclude');
}

describe('typing a number', () => {
  test('works without the contacts permission', async () => {
    await openExcludedContacts({ permissions: { contacts: 'denied' } });

    await excludeTypedNumber('202.555.0143');

    expect(screen.getByRole('button', { name: 'Remove (202) 555-0143' })).toBeOnTheScreen();
  });

  test('lists it under the typed name', async () => {
    await openExcludedContacts();
    await pressButton('Add');
    await typeText('Phone number', '2025550143');
    await typeText('Contact name', ' Mom ');

    await pressButton('Exclude');

    expect(screen.getByRole('button', { name: REMOVE_MOM })).toBeOnTheScreen();
  });

  test('refuses an incomplete number', async () => {
    await openExcludedContacts();

    await excludeTypedNumber('555');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter one full number/);
  });

  test.each(['(202) 555-0143', '202.555.0143', '+1 202 555 0143'])(
    'recognizes %s as already excluded',
    async (number) => {
      await openExcludedContacts({ excludedContacts: [MOM] });

      await excludeTypedNumber(number);

      expect(screen.getByRole('alert')).toHaveTextContent('That number is already excluded');
    },
  );

  test('keeps the number when the write fails', async () => {
    const { phone } = await openExcludedContacts();
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await excludeTypedNumber('2025550143');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('2025550143');
  });
});

describe('picking a contact', () => {
  test('excludes each of its distinct numbers', async () => {
    const { dialogs } = await openExcludedContacts();
    dialogs.answers.contacts.push({
      name: 'Mom',
      numbers: ['(202) 555-0143', '+1 202 555 0143', '202-555-0188'],
    });

    await pressButton('Add');
    await pressButton('Choose from contacts');

    expect(screen.getAllByRole('button', { name: /^Remove Mom/ })).toHaveLength(2);
  });

  test('asks for the contacts permission first', async () => {
    const { dialogs } = await openExcludedContacts({ permissions: { contacts: 'denied' } });
    dialogs.answers.contacts.push({ name: 'Mom', numbers: ['(202) 555-0143'] });

    await pressButton('Add');
    await pressButton('Allow access to contacts');

    expect(screen.getByRole('button', { name: REMOVE_MOM })).toBeOnTheScreen();
  });

  test('refuses a contact without a full number', async () => {
    const { dialogs } = await openExcludedContacts();
    dialogs.answers.contacts.push({ name: 'Voicemail', numbers: ['*86'] });

    await pressButton('Add');
    await pressButton('Choose from contacts');

    expect(screen.getByRole('alert')).toHaveTextContent('That contact has no full phone number');
  });
});

describe('removing a number', () => {
  test('shows the empty state after the last one', async () => {
    await openExcludedContacts({ excludedContacts: [MOM] });

    await pressButton(REMOVE_MOM);

    expect(screen.getByRole('heading', { name: 'No excluded contacts' })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await openExcludedContacts({ excludedContacts: [MOM] });
    await pressButton(REMOVE_MOM);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: REMOVE_MOM })).toBeOnTheScreen();
  });
});
