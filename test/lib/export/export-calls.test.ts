import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { exportCalls } from '@/lib/export/export-calls';
import { createDefaultExportOptions } from '@/lib/export/export-options';
import type { ExportOptions } from '@/lib/export/export-options';
import { previewExport } from '@/lib/export/preview-export';
import { loadRememberedOptions } from '@/lib/export/remembered-options';
import { createTestPhone } from '@/test/support/create-test-phone';
import { readWorkbook } from '@/test/support/read-workbook';

const MARCH_OPTIONS = createDefaultExportOptions({ from: '2027-03-01', to: '2027-03-31' });

function buildBillableCall(overrides: CallOverrides = {}) {
  return buildCall({ status: 'billable', ...overrides });
}

async function runExport(scenario: Scenario, changes: Partial<ExportOptions> = {}) {
  const { phone, runtime, dialogs } = await createTestPhone(scenario);
  const fractions: number[] = [];
  await exportCalls(runtime, { ...MARCH_OPTIONS, ...changes }, (fraction) =>
    fractions.push(fraction),
  );
  return { phone, runtime, fractions, file: dialogs.sharedFiles[0] };
}

async function exportCallsSheet(scenario: Scenario, changes: Partial<ExportOptions> = {}) {
  const { file } = await runExport(scenario, changes);
  return (await readWorkbook(file.content)).calls;
}

describe('the shared file', () => {
  test.each([
    [
      'xlsx',
      'Callworth calls 2027-03-01 to 2027-03-31.xlsx',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
    ['pdf', 'Callworth unlogged calls 2027-03-01 to 2027-03-31.pdf', 'application/pdf'],
  ] as const)('for %s is named %j', async (format, fileName, mimeType) => {
    const { file } = await runExport({ calls: [buildBillableCall(), buildCall()] }, { format });

    expect(file).toMatchObject({ fileName, mimeType });
  });

  test('bills with the increment in Settings', async () => {
    const calls = [buildBillableCall({ durationSec: 420 })];

    const { records } = await exportCallsSheet({ calls, settings: { roundingMinutes: 6 } });

    expect(records).toMatchObject([{ 'Billed (min)': 12 }]);
  });

  test.each<[string, CallOverrides, boolean, number]>([
    ['a client has a rate', { tags: [buildTag({ hourlyRateMinor: 100 })] }, true, 15],
    ['amounts are turned off', { tags: [buildTag({ hourlyRateMinor: 100 })] }, false, 12],
    ['no client has a rate', { tags: [buildTag()] }, true, 12],
    [
      'only a completed call has a rate',
      { completed: true, completedRateMinor: 100, completedCurrency: 'USD' },
      true,
      15,
    ],
  ])('has the right columns when %s', async (_, overrides, includesAmounts, expectedCount) => {
    const { headers } = await exportCallsSheet(
      { calls: [buildBillableCall(overrides)] },
      { includesAmounts },
    );

    expect(headers).toHaveLength(expectedCount);
  });
});

describe('filters', () => {
  const acme = buildTag();
  const lease = buildTag({ name: 'Lease', kind: 'project' });
  const calls = [
    buildBillableCall({ note: 'two tags', tags: [acme, lease] }),
    buildBillableCall({ note: 'completed', tags: [lease], completed: true, durationSec: 60 }),
    buildBillableCall({ note: 'short', durationSec: 59 }),
    buildCall({ note: 'undecided' }),
    buildCall({ note: 'personal', status: 'not_billable' }),
    buildCall({ note: 'evening', status: 'suppressed' }),
    buildCall({ note: 'April', start: '2027-04-01T00:00:00-04:00' }),
  ];

  test.each<[Partial<ExportOptions>, string[]]>([
    [{}, ['two tags', 'completed', 'short']],
    [{ statuses: ['pending', 'suppressed'] }, ['undecided', 'evening']],
    [{ tagIds: [acme.id, lease.id] }, ['two tags', 'completed']],
    [{ minDurationSec: 60 }, ['two tags', 'completed']],
    [{ completedOnly: true }, ['completed']],
    [{ tagIds: [lease.id], minDurationSec: 120 }, ['two tags']],
  ])('%j selects %j for both the file and the preview', async (changes, expectedNotes) => {
    const { runtime, file } = await runExport({ calls }, changes);

    const workbook = await readWorkbook(file.content);
    const { totals } = await previewExport(runtime, { ...MARCH_OPTIONS, ...changes });
    expect(workbook.calls.records.map((record) => record.Note)).toEqual(expectedNotes);
    expect(totals?.callCount).toBe(expectedNotes.length);
  });

  test('the PDF lists the unlogged calls of the range, whatever the Excel filters are', async () => {
    const { file } = await runExport(
      { calls },
      { format: 'pdf', tagIds: [acme.id], minDurationSec: 3600, completedOnly: true },
    );

    const notes = String(file.content).match(/(?<=class="note"><bdi>)[^<]+/g);
    expect(notes).toEqual(['undecided', 'personal', 'evening']);
  });
});

describe('dates', () => {
  test('a call across midnight has its start date and its whole duration', async () => {
    const calls = [buildBillableCall({ start: '2027-03-31T23:55:00-04:00', durationSec: 900 })];

    const { records } = await exportCallsSheet({ calls });

    expect(records).toMatchObject([
      { Date: '2027-03-31T00:00:00', End: '2027-04-01T00:10:00', 'Duration (min)': 15 },
    ]);
  });

  test('a New York call keeps its date and time when exported in London', async () => {
    const calls = [buildBillableCall({ start: '2027-03-31T22:00:00-04:00' })];

    const { records } = await exportCallsSheet({
      calls,
      phoneState: { timeZone: 'Europe/London' },
    });

    expect(records).toMatchObject([{ Date: '2027-03-31T00:00:00', Start: '2027-03-31T22:00:00' }]);
  });
});

describe('an export of several pages', () => {
  const notes = Array.from({ length: 2100 }, (_, index) => `call ${index}`);
  // Seven calls share each start time, so page boundaries fall between equal times.
  const calls = notes.map((note, index) =>
    buildBillableCall({
      note,
      startedAt: Date.parse('2027-03-02T00:00:00Z') + Math.floor(index / 7) * 3_600_000,
    }),
  );

  test('has each call once, oldest first', async () => {
    const { records } = await exportCallsSheet({ calls });

    expect(records.map((record) => record.Note)).toEqual(notes);
  });

  test('reports progress after each page and each batch of rows', async () => {
    const { fractions } = await runExport({ calls });

    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([
      21, 43, 45, 62, 78, 80, 100,
    ]);
  });
});

describe('failures', () => {
  test.each<[Partial<ExportOptions>, string]>([
    [
      { dateRange: { from: '2027-03-31', to: '2027-03-01' } },
      'The start date is after the end date',
    ],
    [{ completedOnly: true }, 'No calls match'],
    [{ statuses: [] }, 'No calls match'],
  ])('refuses %j with %j', async (changes, userMessage) => {
    await expect(runExport({ calls: [buildBillableCall()] }, changes)).rejects.toMatchObject({
      userMessage,
    });
  });

  test('logs a failure to remember the options, and still shares the file', async () => {
    const { phone, file } = await runExport({
      calls: [buildBillableCall()],
      phoneState: { shouldFailDatabaseWrites: true },
    });

    expect(file).toBeDefined();
    expect(phone.store.getState().loggedErrors).toEqual([
      expect.stringContaining('rememberOptions'),
    ]);
  });
});

describe('remembered options', () => {
  const calls = [buildCall(), buildBillableCall()];

  test('are the format, the statuses and the amounts switch, and no other filter', async () => {
    const { runtime } = await runExport(
      { calls },
      {
        format: 'pdf',
        statuses: ['billable', 'pending'],
        includesAmounts: false,
        tagIds: ['acme'],
        minDurationSec: 60,
        completedOnly: true,
      },
    );

    expect(await loadRememberedOptions(runtime)).toEqual({
      format: 'pdf',
      statuses: ['billable', 'pending'],
      includesAmounts: false,
      minDurationSec: 60,
      completedOnly: true,
    });
  });

  test('are ignored when the stored value is not valid', async () => {
    const { runtime, connection } = await createTestPhone();
    await connection.executeStatement('update settings set last_export_options = ?', [
      '{"format":"csv"}',
    ]);

    expect(await loadRememberedOptions(runtime)).toBeNull();
  });
});
