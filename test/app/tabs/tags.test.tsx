import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { listStoredCalls } from '@/test/support/create-test-phone';
import {
  openTab,
  pressButton,
  pressElement,
  renderApp,
  runStep,
  typeText,
} from '@/test/support/render-app';

const acme = buildTag({ id: 'acme', hourlyRateMinor: 30_000 });
const okafor = buildTag({ name: 'Okafor Trust' });
const merger = buildTag({ name: 'Émile merger', kind: 'project' });
const acmeNumber = { tagId: 'acme', phoneNumberE164: '+12025550143' };

async function openTags(scenario: Scenario = {}) {
  const { phone } = await renderApp(scenario);
  await openTab('Tags');
  const { repositories } = await phone.getRuntime();
  return { phone, tagRepository: repositories.tags };
}

async function openClientForm(name: RegExp) {
  await pressButton(name);
  await pressButton('Edit client');
}

describe('the list', () => {
  test('shows a client’s usage and rate', async () => {
    await openTags({ calls: [buildCall({ tags: [acme] })], clientNumbers: [acmeNumber] });

    expect(screen.getByRole('button', { name: /Acme/ })).toHaveTextContent(
      /1 call · 1 number\$300\/h/,
    );
  });

  test('does not mention rates to a user who has set none', async () => {
    await openTags({ tags: [okafor] });

    expect(screen.getByRole('button', { name: /Okafor/ })).not.toHaveTextContent(/rate/);
  });

  test('offers to add the first tag of a kind', async () => {
    await openTags({ tags: [acme] });

    await pressElement('tab', 'Services');
    await pressButton('Add a service');

    expect(screen.getByRole('heading', { name: 'New service' })).toBeOnTheScreen();
  });

  test('searches every kind, ignoring case and accents', async () => {
    await openTags({ tags: [acme, merger] });

    await typeText('Search tags', 'EMILE');

    expect(screen.getByText('Émile merger')).toBeOnTheScreen();
    expect(screen.queryByText('Acme')).toBeNull();
  });

  test('clears the search on Back', async () => {
    const { phone } = await openTags({ tags: [acme] });
    await typeText('Search tags', 'zzz');

    await runStep(() => phone.services.activity.pressBack());

    expect(screen.getByText('Acme')).toBeOnTheScreen();
  });
});

describe('a new client', () => {
  test('is saved with its terms and color', async () => {
    const { tagRepository } = await openTags();
    await pressButton('New client');

    await typeText('Name', 'Lindqvist');
    await typeText('Hourly rate', '1,200.50');
    await pressButton('Currency, USD');
    await typeText('Search currencies', 'swed');
    await pressElement('radio', 'Swedish Krona, SEK');
    await pressElement('radio', '15 min');
    await pressElement('radio', 'teal');
    await pressButton('Save');

    expect(await tagRepository.findTagByName('Lindqvist')).toMatchObject({
      hourlyRateMinor: 120_050,
      currency: 'SEK',
      roundingMinutes: 15,
      colour: '#0F766E',
    });
  });

  test('gets the last rate when the suggestion is pressed', async () => {
    const newerClient = buildTag({
      name: 'Lindqvist',
      hourlyRateMinor: 12_050,
      currency: 'EUR',
      updatedAt: acme.updatedAt + 1,
    });
    await openTags({ tags: [acme, newerClient] });
    await pressButton('New client');

    await pressButton('Use last rate: €120.50/h');

    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('120.50');
    expect(screen.getByRole('button', { name: 'Currency, EUR' })).toBeOnTheScreen();
  });

  test('gets no rate when the suggestion is ignored', async () => {
    await openTags({ tags: [acme] });
    await pressButton('New client');

    await typeText('Name', 'Northwind');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Northwind/ })).toHaveTextContent(/No rate/);
  });

  test.each([
    ['Name', 'acme ', 'You already have a client named “Acme”'],
    ['Hourly rate', '0.125', 'USD has 2 decimals'],
  ])('shows an error when %s is %j', async (label, text, expectedError) => {
    await openTags({ tags: [acme] });
    await pressButton('New client');

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  test('keeps what was typed when the write fails', async () => {
    const { phone } = await openTags();
    await pressButton('New client');
    await typeText('Name', 'Northwind');
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Northwind');
  });

  test('is not discarded without a question', async () => {
    await openTags();
    await pressButton('New client');
    await typeText('Name', 'Northwind');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('shows the new name in the list', async () => {
    await openTags({ tags: [merger] });
    await pressElement('tab', 'Projects');
    await pressButton(/Émile merger/);

    await typeText('Name', 'Takeover');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Takeover/ })).toBeOnTheScreen();
  });

  test('offers no other kind for a tag that a call uses', async () => {
    await openTags({ calls: [buildCall({ tags: [acme] })] });

    await openClientForm(/Acme/);

    expect(screen.getByText('Used by 1 call, so the kind can’t change.')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Project' })).toBeNull();
  });

  test('says what a client loses as another kind', async () => {
    await openTags({ tags: [acme], clientNumbers: [acmeNumber] });
    await openClientForm(/Acme/);

    await pressElement('radio', 'Project');

    expect(
      screen.getByText('As a project, Acme loses its hourly rate and 1 number.'),
    ).toBeOnTheScreen();
  });
});

describe('a first rate', () => {
  async function saveFirstRate() {
    const { phone } = await openTags({
      calls: [buildCall({ status: 'billable', completed: true, tags: [okafor] })],
    });
    await openClientForm(/Okafor/);
    await typeText('Hourly rate', '200');
    await pressButton('Save');
    return phone;
  }

  test('is offered for the completed calls, with their count', async () => {
    await saveFirstRate();

    expect(
      screen.getByRole('heading', { name: 'Apply $200/h to 1 completed call?' }),
    ).toBeOnTheScreen();
  });

  test('Back returns to the form, and the next Save asks again', async () => {
    const phone = await saveFirstRate();

    await runStep(phone.services.activity.pressBack);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Apply rate' })).toBeOnTheScreen();
  });

  test.each([
    ['Apply rate', 20_000],
    ['Don’t apply', null],
  ])('after %j, the completed call has the rate %j', async (answer, completedRateMinor) => {
    const phone = await saveFirstRate();

    await pressButton(answer);

    expect(screen.getByText('$200/h')).toBeOnTheScreen();
    expect(await listStoredCalls(phone)).toMatchObject([{ completedRateMinor }]);
  });
});

describe('deleting a client', () => {
  async function requestDeletion() {
    const { phone } = await openTags({
      calls: [buildCall({ tags: [acme] }), buildCall({ tags: [acme] })],
    });
    await openClientForm(/Acme/);
    await pressButton('Delete client');
    return phone;
  }

  test('asks first, with the usage count', async () => {
    await requestDeletion();

    expect(screen.getByText(/It will be removed from 2 calls/)).toBeOnTheScreen();
  });

  test('removes it from its calls', async () => {
    const phone = await requestDeletion();

    await pressButton('Delete');

    expect(await listStoredCalls(phone)).toMatchObject([{ tags: [] }, { tags: [] }]);
  });

  test('returns to the list', async () => {
    await requestDeletion();

    await pressButton('Delete');

    expect(await screen.findByRole('heading', { name: 'No clients yet' })).toBeOnTheScreen();
  });
});
