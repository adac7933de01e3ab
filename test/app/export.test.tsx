import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { readWorkbook } from '@/test/support/read-workbook';
import { openTab, pressButton, pressElement, renderApp, runStep } from '@/test/support/render-app';

const ACME = buildTag({ hourlyRateMinor: 30_000 });
const CALLS = [
  buildCall({ status: 'billable', durationSec: 1800, tags: [ACME] }),
  buildCall({ status: 'billable', durationSec: 600, completed: true }),
  buildCall({ status: 'billable', durationSec: 120, start: '2027-03-02T09:00:00-05:00' }),
  buildCall({ status: 'billable', start: '2027-02-26T09:00:00-05:00' }),
  buildCall({ status: 'not_billable', durationSec: 300 }),
];

async function openExport(scenario: Scenario = { calls: CALLS }) {
  const app = await renderApp(scenario);
  await openTab('Settings');
  await pressButton(/Export data/);
  return app;
}

async function generateFile() {
  await pressButton('Generate');
  await waitFor(() =>
    expect(screen.queryByRole('progressbar', { name: 'Export progress' })).toBeNull(),
  );
}

function getGenerateButton() {
  return screen.getByRole('button', { name: 'Generate' });
}

describe('the preview', () => {
  test('starts with the billable calls of this month', async () => {
    await openExport();

    expect(screen.getByRole('radio', { name: 'This month' })).toBeChecked();
    expect(screen.getByText('3 calls')).toBeOnTheScreen();
    expect(screen.getByText('42 min billed · $150.00')).toBeOnTheScreen();
  });

  test('starts with the period of Reports', async () => {
    await renderApp({ calls: CALLS });
    await openTab('Reports');
    await pressElement('tab', 'Week');

    await pressButton('Export');

    expect(screen.getByRole('radio', { name: 'Custom' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Start date, Mar 7' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End date, Mar 13' })).toBeOnTheScreen();
  });

  test.each([
    ['radio', 'Last month', '1 call'],
    ['checkbox', 'Not billable', '4 calls'],
    ['checkbox', 'Acme', '30 min billed · $150.00'],
    ['switch', 'Completed only', '10 min billed'],
    ['radio', 'Unlogged calls PDF', '5 min in total'],
  ])('after a press on the %s %j reads %j', async (role, name, expectedText) => {
    await openExport();

    await pressElement(role, name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('follows the minimum duration', async () => {
    await openExport();

    await pressButton('Minimum duration, Any');
    await pressElement('radio', '10 min');

    expect(screen.getByText('2 calls')).toBeOnTheScreen();
  });

  test('follows a picked date', async () => {
    const { dialogs } = await openExport();
    dialogs.answers.dates.push('2027-03-02');

    await pressButton('End date, Mar 31');

    expect(screen.getByText('1 call')).toBeOnTheScreen();
  });

  test('counts again on Retry after a failed read', async () => {
    const { phone } = await openExport();
    phone.store.setState({ shouldFailDatabaseReads: true });
    await pressElement('radio', 'Last month');
    phone.store.setState({ shouldFailDatabaseReads: false });

    await pressButton('Retry');

    expect(screen.getByText('1 call')).toBeOnTheScreen();
  });
});

describe('Generate is disabled', () => {
  test('when no call matches', async () => {
    await openExport({});

    expect(screen.getByText('No calls match')).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });

  test('when the start date is after the end date', async () => {
    const { dialogs } = await openExport();
    dialogs.answers.dates.push('2027-04-01');

    await pressButton('Start date, Mar 1');

    expect(
      screen.getByRole('alert', { name: 'The start date is after the end date' }),
    ).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });

  test('when no status is chosen', async () => {
    await openExport();

    await pressElement('checkbox', 'Billable');

    expect(screen.getByRole('alert', { name: 'Choose at least one status' })).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });

  test('when the calls exceed the limit', async () => {
    const { phone } = await openExport();
    const { repositories } = await phone.getRuntime();
    jest.spyOn(repositories.callLists, 'countCalls').mockResolvedValue(25_001);

    await pressElement('radio', 'Last month');

    expect(
      screen.getByText('An Excel file holds up to 25,000 calls. Narrow the dates.'),
    ).toBeOnTheScreen();
    expect(getGenerateButton()).toBeDisabled();
  });
});

describe('the options', () => {
  test('of Excel are hidden for the PDF', async () => {
    await openExport();

    await pressElement('radio', 'Unlogged calls PDF');

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByText('Minimum duration')).toBeNull();
  });

  test('have no amounts switch until a client has a rate', async () => {
    await openExport({ tags: [buildTag()] });

    expect(screen.queryByRole('switch', { name: 'Include rates and amounts' })).toBeNull();
  });

  test.each([
    ['radio', 'Unlogged calls PDF', true],
    ['checkbox', 'Not billable', true],
    ['switch', 'Include rates and amounts', false],
    ['checkbox', 'Acme', false],
    ['switch', 'Completed only', true],
  ])(
    'after a press on the %s %j and an export, reopen with it checked: %s',
    async (role, name, checked) => {
      await openExport();
      await pressElement(role, name);
      await generateFile();
      await pressButton('Back');

      await pressButton(/Export data/);

      expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
    },
  );
});

describe('Generate', () => {
  test('shares a workbook of the previewed calls', async () => {
    const { dialogs } = await openExport();

    await generateFile();

    const { summary } = await readWorkbook(dialogs.sharedFiles[0].content);
    expect(summary.rows.at(-1)).toEqual(['Total', 3, 42, 42, 0.7, 150, 'USD']);
  });

  test('shows progress while the file is written', async () => {
    const { phone } = await openExport();
    const { files } = phone.services;
    const uri = await files.writeFile('calls.xlsx', '');
    let finishWrite = () => {};
    const write = new Promise<string>((resolve) => (finishWrite = () => resolve(uri)));
    jest.spyOn(files, 'writeFile').mockReturnValue(write);

    await pressButton('Generate');

    expect(await screen.findByRole('progressbar', { value: { now: 80 } })).toBeOnTheScreen();
    await runStep(finishWrite);
  });

  test('shares once after a double tap', async () => {
    const { dialogs } = await openExport();
    const button = getGenerateButton();

    await runStep(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByRole('button', { name: 'Generate' });

    expect(dialogs.sharedFiles).toHaveLength(1);
  });

  test('reports a failed write and keeps the filters', async () => {
    await openExport({ calls: CALLS, phoneState: { shouldFailFileWrites: true } });
    await pressElement('checkbox', 'Acme');

    await generateFile();

    expect(screen.getByText('Export failed — check storage')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Acme' })).toBeChecked();
  });
});

test('a warning about pending calls leads to Review', async () => {
  await openExport({ calls: [buildCall(), buildCall()] });

  await pressButton('2 pending calls left out. Review');

  expect(screen.getByRole('heading', { name: 'Review' })).toBeOnTheScreen();
});

test('suggests clients before more used projects in the tag filter', async () => {
  const projects = ['A', 'B', 'C', 'D'].map((name) => buildTag({ name, kind: 'project' }));

  await openExport({ tags: [ACME], calls: [buildCall({ tags: projects })] });

  expect(screen.getByRole('checkbox', { name: 'Acme' })).toBeOnTheScreen();
});

test('says how many billable calls a remembered filter leaves out', async () => {
  await openExport({
    calls: [buildCall({ status: 'billable' }), buildCall({ status: 'billable', completed: true })],
  });
  await pressElement('switch', 'Completed only');
  await generateFile();
  await pressButton('Back');

  await pressButton(/Export data/);

  expect(screen.getByText('Your filters leave out 1 billable call')).toBeOnTheScreen();
});
