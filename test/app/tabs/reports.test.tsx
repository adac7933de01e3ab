import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { openTab, pressButton, pressElement, renderApp, runStep } from '@/test/support/render-app';

const LAST_WEEK = '2027-03-02T10:00:00-05:00';
const acme = buildTag({ hourlyRateMinor: 30_000 });
const lindqvist = buildTag({ name: 'Lindqvist', hourlyRateMinor: 12_000, currency: 'EUR' });

/** A billable 30-minute call with Acme, in the current week. */
function buildBillableCall(overrides: CallOverrides = {}) {
  return buildCall({ status: 'billable', durationSec: 1800, tags: [acme], ...overrides });
}

async function openReports(callOverrides: CallOverrides[]) {
  const { phone } = await renderApp({ calls: callOverrides.map(buildBillableCall) });
  await openTab('Reports');
  const { repositories } = await phone.getRuntime();
  return { phone, repositories };
}

describe('figures', () => {
  test('compare the week with the week before', async () => {
    await openReports([{}, { start: LAST_WEEK, durationSec: 1200 }]);

    expect(screen.getByLabelText('Earned: $150.00, Up 50% on week before')).toBeOnTheScreen();
    expect(screen.getByLabelText('Billed time: 30 min, Up 50% on week before')).toBeOnTheScreen();
  });

  test('compare each currency only with itself', async () => {
    await openReports([{}, { tags: [lindqvist] }, { start: LAST_WEEK }]);

    expect(
      screen.getByLabelText('Earned: €60.00, None the week before. $150.00, Same as week before'),
    ).toBeOnTheScreen();
  });

  test('count calls, and show no money, without a rate', async () => {
    await openReports([{ tags: [buildTag()] }]);

    expect(screen.getByLabelText(/^Billable calls: 1,/)).toBeOnTheScreen();
    expect(screen.queryByText(/\$|Earned|rate/)).toBeNull();
  });

  test('have a chart with a text alternative', async () => {
    await openReports([{}]);

    expect(
      screen.getByRole('img', { name: 'Billed time by day. Tuesday, 30 min' }),
    ).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test.each([
    ['Month', 'March 2027'],
    ['Year', '2027'],
  ])('%s includes earlier weeks', async (unit, expectedTitle) => {
    await openReports([{}, { start: LAST_WEEK }]);

    await pressElement('tab', unit);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Earned: \$300\.00/)).toBeOnTheScreen();
  });

  test('an empty period says so', async () => {
    await openReports([{}]);

    await pressButton('Previous week');

    expect(
      screen.getByRole('heading', { name: 'No billable calls for this week' }),
    ).toBeOnTheScreen();
  });

  test.each(['Next week', 'This week'])('%s returns from the previous week', async (label) => {
    await openReports([]);
    await pressButton('Previous week');

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'Mar 7 – Mar 13' })).toBeOnTheScreen();
  });

  test('the current period has no next one', async () => {
    await openReports([]);

    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  });

  test('figures keep their own title while another period loads', async () => {
    const { repositories } = await openReports([{}]);
    jest.spyOn(repositories.callLists, 'listBillingRows').mockReturnValue(new Promise(() => {}));

    await pressButton('Previous week');

    expect(screen.getByRole('heading', { name: 'Mar 7 – Mar 13' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Earned: \$150\.00/)).toBeOnTheScreen();
  });

  test('a period that fails to load shows Retry and no figures', async () => {
    const { phone } = await openReports([{}]);
    phone.store.setState({ shouldFailDatabaseReads: true });

    await pressButton('Previous week');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Earned/)).toBeNull();
  });
});

describe('links', () => {
  test.each([
    ['Acme, 30 min, $150.00', 'Dana'],
    ['No client, 30 min', 'Farid'],
  ])('the row %j opens only the calls that it sums', async (rowLabel, expectedCaller) => {
    await openReports([
      { contactName: 'Dana' },
      { contactName: 'Farid', tags: [] },
      { contactName: 'Elin', start: LAST_WEEK },
      { contactName: 'Ngozi', status: 'not_billable' },
    ]);

    await pressButton(rowLabel);

    expect(await screen.findByText(/^(Dana|Farid|Elin|Ngozi)$/)).toHaveTextContent(expectedCaller);
  });

  test('pending time leads to Review', async () => {
    await openReports([{ status: 'pending' }]);

    await pressButton('Review');

    expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
  });

  test('Export opens with the period’s dates', async () => {
    await openReports([{}]);

    await pressButton('Export');

    expect(await screen.findByRole('button', { name: /Mar 7/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Mar 13/ })).toBeOnTheScreen();
  });
});

describe('a write while another tab is open', () => {
  test('does not read the report again', async () => {
    const { repositories } = await openReports([{}]);
    await openTab('Tags');
    const listBillingRows = jest.spyOn(repositories.callLists, 'listBillingRows');

    await runStep(() => repositories.calls.saveCalls([buildBillableCall()]));

    expect(listBillingRows).not.toHaveBeenCalled();
  });

  test('shows on return to the tab', async () => {
    const { repositories } = await openReports([{}]);
    await openTab('Tags');
    await runStep(() => repositories.calls.saveCalls([buildBillableCall()]));

    await openTab('Reports');

    expect(screen.getByLabelText(/^Earned: \$300\.00/)).toBeOnTheScreen();
  });
});
