import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { buildWorkbook } from '@/lib/export/build-workbook';
import type { WorkbookOptions } from '@/lib/export/excel/calls-sheet';
import { loadWorkbook, readWorkbook } from '@/test/support/read-workbook';

function buildBytes(overrides: CallOverrides, options: Partial<WorkbookOptions>) {
  return buildWorkbook([buildCall({ status: 'billable', ...overrides })], {
    includesAmounts: false,
    defaultRoundingMinutes: 0,
    uses24HourClock: false,
    ...options,
  });
}

/** Exports one billable call, and returns its row keyed by header. */
async function readCallRecord(overrides: CallOverrides, options: Partial<WorkbookOptions> = {}) {
  const { calls } = await readWorkbook(await buildBytes(overrides, options));
  return calls.records[0];
}

async function loadCallsSheet(overrides: CallOverrides, options: Partial<WorkbookOptions> = {}) {
  const workbook = await loadWorkbook(await buildBytes(overrides, options));
  return workbook.worksheets[0];
}

describe('columns', () => {
  test('has 12 columns in order', async () => {
    const { calls } = await readWorkbook(await buildBytes({}, {}));

    expect(calls.headers).toEqual([
      'Date',
      'Start',
      'End',
      'Contact',
      'Number',
      'Direction',
      'Duration (min)',
      'Billed (min)',
      'Status',
      'Completed',
      'Tags',
      'Note',
    ]);
  });

  test('appends Rate, Amount and Currency when amounts are included', async () => {
    const { calls } = await readWorkbook(await buildBytes({}, { includesAmounts: true }));

    expect(calls.headers.slice(12)).toEqual(['Rate', 'Amount', 'Currency']);
  });

  test('has one row for a call and no other row', async () => {
    const bytes = await buildBytes(
      {
        start: '2027-03-09T15:48:00-05:00',
        durationSec: 422,
        contactName: 'Dana Whitlock',
        tags: [buildTag(), buildTag({ name: 'Lease', kind: 'project' })],
        note: 'Renewal terms',
      },
      { defaultRoundingMinutes: 6 },
    );

    expect((await readWorkbook(bytes)).calls.rows).toEqual([
      [
        '2027-03-09T00:00:00',
        '2027-03-09T15:48:00',
        '2027-03-09T15:55:02',
        'Dana Whitlock',
        '+12025550143',
        'Incoming',
        7.03,
        12,
        'Billable',
        'No',
        'Acme; Lease',
        'Renewal terms',
      ],
    ]);
  });

  test('leaves the cells of missing values empty', async () => {
    const record = await readCallRecord({ phoneNumberE164: null });

    expect(record).toMatchObject({ Contact: null, Number: null, Tags: null, Note: null });
  });
});

describe('dates and times', () => {
  test.each([
    [false, 'h:mm AM/PM'],
    [true, 'hh:mm'],
  ])('with uses24HourClock %s, formats times as %s', async (uses24HourClock, expectedFormat) => {
    const sheet = await loadCallsSheet({}, { uses24HourClock });

    expect(sheet.getCell('B2').numFmt).toBe(expectedFormat);
  });

  test('drops the milliseconds that Excel would round into the next day', async () => {
    const sheet = await loadCallsSheet({ start: '2027-03-31T23:59:59.700-04:00' });

    expect(sheet.getCell('B2').value).toEqual(new Date('2027-03-31T23:59:59Z'));
  });

  test('keeps the start offset for a call across the end of daylight saving time', async () => {
    const record = await readCallRecord({ start: '2027-11-07T01:50:00-04:00', durationSec: 1200 });

    expect(record).toMatchObject({
      Start: '2027-11-07T01:50:00',
      End: '2027-11-07T02:10:00',
      'Duration (min)': 20,
    });
  });
});

describe('billed minutes', () => {
  test.each<[string, CallOverrides, number]>([
    ['the increment in Settings', {}, 15],
    ['the increment of the client', { tags: [buildTag({ roundingMinutes: 6 })] }, 12],
    ['the increment stored at completion', { completed: true, completedRoundingMinutes: 6 }, 12],
    ['an override', { billedDurationSec: 1800 }, 30],
    ['an override of 0', { billedDurationSec: 0 }, 0],
  ])('bills 7 minutes with %s', async (_, overrides, expectedMinutes) => {
    const record = await readCallRecord(
      { durationSec: 420, ...overrides },
      { defaultRoundingMinutes: 15 },
    );

    expect(record['Billed (min)']).toBe(expectedMinutes);
  });

  test.each(['pending', 'not_billable', 'suppressed'] as const)(
    'is 0 for a %s call',
    async (status) => {
      const record = await readCallRecord({ status, billedDurationSec: 600 });

      expect(record['Billed (min)']).toBe(0);
    },
  );
});

describe('amounts', () => {
  test.each([
    [42, 16_225, { Rate: 162.25, Amount: 113.58, Currency: 'USD' }],
    [50, 10_000, { Rate: 100, Amount: 83.33, Currency: 'EUR' }],
    [7, 10_000, { Rate: 10_000, Amount: 1167, Currency: 'JPY' }],
    [7, 10_000, { Rate: 10, Amount: 1.167, Currency: 'KWD' }],
  ])('writes %i minutes at %i minor units as %j', async (minutes, hourlyRateMinor, expected) => {
    const tags = [buildTag({ hourlyRateMinor, currency: expected.Currency })];

    const record = await readCallRecord(
      { durationSec: minutes * 60, tags },
      { includesAmounts: true },
    );

    expect(record).toMatchObject(expected);
  });

  test.each([
    ['JPY', '#,##0'],
    ['USD', '#,##0.00'],
    ['KWD', '#,##0.000'],
  ])('formats %s as %s', async (currency, expectedFormat) => {
    const tags = [buildTag({ hourlyRateMinor: 10_000, currency })];

    const sheet = await loadCallsSheet({ tags }, { includesAmounts: true });

    expect(sheet.getCell('N2').numFmt).toBe(expectedFormat);
  });

  test('has no amount for a call without a rate', async () => {
    const record = await readCallRecord({ tags: [buildTag()] }, { includesAmounts: true });

    expect(record).toMatchObject({ Rate: null, Amount: null, Currency: null });
  });

  test('has an amount of 0 for a pending call with a rate', async () => {
    const tags = [buildTag({ hourlyRateMinor: 30_000 })];

    const record = await readCallRecord({ status: 'pending', tags }, { includesAmounts: true });

    expect(record).toMatchObject({ Rate: 300, Amount: 0, Currency: 'USD' });
  });
});

describe('text', () => {
  test.each([
    '=1+1',
    '+12025550143',
    '007',
    '@SUM(A1)',
    '1e5',
    '_x000D_',
    '_x0041_x0042_',
    '_x005F_',
    '__proto__',
    '<b>"R&D"</b> &amp; ]]>',
    ' padded ',
    'one\ntwo\tthree',
    '山田 😀 مرحبا',
  ])('keeps %j as typed', async (text) => {
    const record = await readCallRecord({
      contactName: text,
      phoneNumberE164: null,
      rawNumber: text,
      tags: [buildTag({ name: text })],
      note: text,
    });

    expect(record).toMatchObject({ Contact: text, Number: text, Tags: text, Note: text });
  });

  test.each([
    ['control characters', 'a\u0000\u0008\u000b\u001fb', 'ab'],
    ['U+FFFE and U+FFFF', 'a\ufffe\uffffb', 'ab'],
    ['a lone high surrogate', 'a\ud83d😀b', 'a😀b'],
    ['lone low surrogates', 'a\ude00\ude00😀\ude00b', 'a😀b'],
    ['a control character inside an escape sequence', '_x00\u000141_', '_x0041_'],
  ])('removes %s', async (_, note, expectedNote) => {
    expect((await readCallRecord({ note })).Note).toBe(expectedNote);
  });

  test('writes every kind of line break as a line feed', async () => {
    expect((await readCallRecord({ note: 'a\r\nb\rc\nd' })).Note).toBe('a\nb\nc\nd');
  });
});

describe('layout', () => {
  test('styles the header', async () => {
    const sheet = await loadCallsSheet({});

    expect(sheet.getCell('L1').style).toMatchObject({
      font: { bold: true, color: { argb: 'FFFFFFFF' } },
      fill: { fgColor: { argb: 'FF4A7C59' } },
    });
  });

  test('freezes the header', async () => {
    expect((await loadCallsSheet({})).views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  });

  test('makes every column filterable', async () => {
    expect((await loadCallsSheet({}, { includesAmounts: true })).autoFilter).toBe('A1:O1');
  });

  test('prints one page wide, with the header on each page', async () => {
    expect((await loadCallsSheet({})).pageSetup).toMatchObject({
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      printTitlesRow: '1:1',
    });
  });

  test.each([
    ['the header', 'Al', 11],
    ['a long name', 'Maximiliane Featherstonehaugh', 33],
    ['wide characters', '山田太郎法律事務所', 22],
    ['the longest line', 'Dana Whitlock\nAcme', 17],
    ['at most 50 digits', 'x'.repeat(200), 50],
  ])('fits a column to %s', async (_, contactName, expectedWidth) => {
    const sheet = await loadCallsSheet({ contactName });

    expect(sheet.getColumn('D').width).toBe(expectedWidth);
  });

  test.each([
    ['one line', 'Renewal terms', undefined],
    ['line breaks', 'one\n\nthree', 45],
    ['a line that wraps', 'word '.repeat(30), 60],
    ['more lines than Excel allows', 'a\n'.repeat(100), 409],
  ])('fits a row to a note with %s', async (_, note, expectedHeight) => {
    const sheet = await loadCallsSheet({ note });

    expect(sheet.getRow(2).height).toBe(expectedHeight);
  });

  test('fits a column to a large amount', async () => {
    const tags = [buildTag({ hourlyRateMinor: 999_999_900 })];

    const sheet = await loadCallsSheet({ durationSec: 86_400, tags }, { includesAmounts: true });

    expect(sheet.getColumn('N').width).toBeGreaterThan('239,999,976.00'.length);
  });
});
