import { screen } from '@testing-library/react-native';
import { buildCall, buildTag } from '@/dev/data/builders';
import { readWorkbook } from '@/test/support/read-workbook';
import { openTab, pressButton, pressElement, renderApp } from '@/test/support/render-app';

const ACME_CALL = { status: 'billable', contactName: 'Dana', tags: [buildTag({ name: 'Acme' })] };
const NORTHWIND_CALL = { ...ACME_CALL, tags: [buildTag({ name: 'Northwind' })] };
const CALLS = [
  buildCall({ ...ACME_CALL, start: '2027-02-28T23:59:00-05:00' }),
  buildCall({ ...ACME_CALL, start: '2027-03-01T00:00:00-05:00', durationSec: 600 }),
  buildCall({ ...ACME_CALL, start: '2027-03-02T10:00:00-05:00', durationSec: 90 }),
  buildCall({ ...ACME_CALL, start: '2027-03-03T10:00:00-05:00', durationSec: 1200 }),
  buildCall({ ...NORTHWIND_CALL, start: '2027-03-04T10:00:00-05:00', durationSec: 300 }),
  buildCall({ ...NORTHWIND_CALL, start: '2027-03-05T10:00:00-05:00', durationSec: 45 }),
  buildCall({ status: 'not_billable', contactName: 'Bank', durationSec: 180 }),
  buildCall({ status: 'not_billable', contactName: 'Courier', durationSec: 30 }),
  buildCall({ status: 'suppressed', contactName: 'Mom', durationSec: 840 }),
];

async function openExport(calls) {
  const { dialogs } = await renderApp({ calls });
  await openTab('Settings');
  await pressButton(/^Export data/);
  return dialogs.sharedFiles;
}

async function generateFile() {
  await pressButton('Generate');
  await screen.findByRole('button', { name: 'Generate', busy: false });
}

test('9. the March workbook has the 5 billable calls, the 12 columns and matching totals', async () => {
  const sharedFiles = await openExport(CALLS);

  await generateFile();

  const { calls, summary } = await readWorkbook(sharedFiles[0].content);
  expect(calls.headers.join(', ')).toBe(
    'Date, Start, End, Contact, Number, Direction, Duration (min), Billed (min), Status, Completed, Tags, Note',
  );
  expect(calls.records.map((record) => record['Billed (min)'])).toEqual([10, 1.5, 20, 5, 0.75]);
  expect(summary.records).toMatchObject([
    { Client: 'Acme', Calls: 3, 'Billed (min)': 31.5 },
    { Client: 'Northwind', Calls: 2, 'Billed (min)': 5.75 },
    { Client: 'Total', Calls: 5, 'Billed (min)': 37.25 },
  ]);
});

test('10. the PDF lists the not billable and suppressed calls, with their total minutes', async () => {
  const sharedFiles = await openExport(CALLS);
  await pressElement('radio', /^Unlogged calls PDF/);

  await generateFile();

  const text = sharedFiles[0].content.replace(/<[^>]+>/g, ' ');
  expect(text.match(/\b(Dana|Bank|Courier|Mom)\b/g).sort()).toEqual(['Bank', 'Courier', 'Mom']);
  expect(text).toMatch(/Calls\s+3\s+Total minutes\s+17\.5\s/);
});

test('12. an empty app shows "No calls match" and disables Generate', async () => {
  await openExport([]);

  expect(screen.getByText('No calls match')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});
