import { buildCall, buildTag } from '@/dev/data/builders';
import { readBackupFile } from '@/lib/backup/read-backup-file';
import { buildCallImport, createBackupText, createPickedFile } from '@/test/support/backup';

const UNKNOWN_FORMAT = 'This file isn’t a Callworth backup';
const CUT_OFF = 'This backup is cut off or damaged';

let validText: string;

beforeAll(async () => {
  const acme = buildTag({ id: 'acme', hourlyRateMinor: 30_000 });
  validText = await createBackupText({
    tags: [
      acme,
      buildTag({ id: 'northwind', name: 'Northwind' }),
      buildTag({ id: 'lease', name: 'Lease', kind: 'project' }),
    ],
    calls: [
      buildCall({ id: 'call-1', tags: [acme], note: 'Two\r\nlines, with \uFEFF inside' }),
      buildCall({ id: 'call-2' }),
    ],
    clientNumbers: [
      { phoneNumberE164: '+12025550143', tagId: 'acme' },
      { phoneNumberE164: '+12025550144', tagId: 'acme' },
    ],
    excludedContacts: [
      { id: 'dad', phoneNumberE164: '+15035550101', label: 'Dad' },
      { id: 'mom', phoneNumberE164: '+15035550102', label: 'Mom' },
    ],
    callImports: [buildCallImport('call-1', 'entry:1'), buildCallImport(null, 'entry:2')],
  });
});

function readText(text: string) {
  return readBackupFile(createPickedFile(text), jest.fn());
}

/** Returns the valid file with `value` at the dotted `path`. */
function replaceValue(path: string, value: unknown) {
  const document = JSON.parse(validText);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((member, key) => member[key], document);
  parent[keys[keys.length - 1]] = value;
  return JSON.stringify(document);
}

describe('a file that an editor saved again', () => {
  test.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['tab indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['no whitespace', (text) => JSON.stringify(JSON.parse(text))],
    [
      'reordered members',
      (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse())),
    ],
    ['an unknown member', () => replaceValue('calls.0.comment', 'checked')],
  ])('reads the same with %s', async (_description, saveAgain) => {
    expect(await readText(saveAgain(validText))).toEqual(await readText(validText));
  });
});

describe('a file that is no usable backup', () => {
  test.each<[string, () => string, string]>([
    ['empty', () => '', 'This file is empty'],
    ['only a byte order mark and a line end', () => '\uFEFF\r\n', 'This file is empty'],
    ['cut off in the middle', () => validText.slice(0, validText.length / 2), CUT_OFF],
    ['cut off before its last brace', () => validText.slice(0, -2), CUT_OFF],
    ['cut off in its first member', () => validText.slice(0, 15), CUT_OFF],
    ['the JSON of another app', () => '{"version":1,"calls":[]}', UNKNOWN_FORMAT],
    ['JSON null', () => 'null', UNKNOWN_FORMAT],
    ['a spreadsheet', () => 'PK\u0003\u0004', UNKNOWN_FORMAT],
    ['of a newer version', () => '{"format":"callworth-backup","version":2}', 'newer version'],
  ])('is rejected with the cause when it is %s', async (_description, getText, expectedText) => {
    await expect(readText(getText())).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });

  test('is refused before it is read when it is over 100 MB', async () => {
    const file = { name: 'video.mp4', sizeBytes: 100_000_001, readText: jest.fn() };

    await expect(readBackupFile(file, jest.fn())).rejects.toMatchObject({
      userMessage: 'This file is over 100 MB, which is too large to be a Callworth backup.',
    });
    expect(file.readText).not.toHaveBeenCalled();
  });
});

describe('a damaged backup', () => {
  const TERMS = { roundingMinutes: 6, hourlyRate: null };

  test.each([
    ['version', '1', 'it has no valid “version”'],
    ['calls', undefined, 'it has no valid “calls”'],
    ['workHours', [], 'it has no valid “workHours”'],
    ['settings.reminderTime', '24:00', 'it has no valid “settings.reminderTime”'],
    ['settings.roundingMinutes', 5, 'it has no valid “settings.roundingMinutes”'],
    ['workHours.1.end', '09:00', 'work day 2 doesn’t end after it starts'],
    ['workHours.1.weekday', 0, 'work day 2 has the same “weekday” as an earlier one'],
    ['tags.0.name', ' ', 'tag 1 has no valid “name”'],
    ['tags.0.name', '\0Acme', 'tag 1 has no valid “name”'],
    ['tags.0.name', 'x'.repeat(41), 'tag 1 has no valid “name”'],
    ['tags.0.colour', 'blue', 'tag 1 has no valid “colour”'],
    ['tags.0.hourlyRate.currency', 'US$', 'tag 1 has no valid “hourlyRate.currency”'],
    ['tags.0.hourlyRate.amountMinor', 162.25, 'tag 1 has no valid “hourlyRate.amountMinor”'],
    ['tags.1.id', 'acme', 'tag 2 has the same “id” as an earlier one'],
    ['tags.1.name', 'ACME ', 'tag 2 has the same “name” as an earlier one'],
    ['tags.2.roundingMinutes', 6, 'tag 3 has a rate or increment but isn’t a client'],
    ['clientNumbers.0.tagId', 'unknown', 'client number 1 refers to a tag that isn’t in the file'],
    ['clientNumbers.0.tagId', 'lease', 'client number 1 is linked to a tag that isn’t a client'],
    [
      'clientNumbers.0.phoneNumberE164',
      '555 0143',
      'client number 1 has no valid “phoneNumberE164”',
    ],
    [
      'clientNumbers.1.phoneNumberE164',
      '+12025550143',
      'client number 2 has the same “phoneNumberE164” as an earlier one',
    ],
    ['excludedContacts.1.id', 'dad', 'excluded number 2 has the same “id” as an earlier one'],
    [
      'excludedContacts.1.phoneNumberE164',
      '+15035550101',
      'excluded number 2 has the same “phoneNumberE164” as an earlier one',
    ],
    ['calls.0', null, 'call 1 can’t be read'],
    ['calls.0.status', 'paid', 'call 1 has no valid “status”'],
    ['calls.0.status', 'suppressed', 'call 1 has a “suppressReason” that doesn’t fit its status'],
    ['calls.0.startedAt', 9e15, 'call 1 has no valid “startedAt”'],
    ['calls.0.endedAt', 0, 'call 1 ends before it starts'],
    ['calls.0.utcOffsetMinutes', 1440, 'call 1 has no valid “utcOffsetMinutes”'],
    ['calls.0.durationSec', -1, 'call 1 has no valid “durationSec”'],
    ['calls.0.billedDurationSec', -1, 'call 1 has no valid “billedDurationSec”'],
    ['calls.0.note', 'x'.repeat(501), 'call 1 has no valid “note”'],
    ['calls.0.completedTerms', TERMS, 'call 1 is completed but neither billable nor not billable'],
    ['calls.0.tagIds', ['unknown'], 'call 1 refers to a tag that isn’t in the file'],
    ['calls.0.tagIds', ['lease', 'lease'], 'call 1 has the same tag twice'],
    ['calls.0.tagIds', ['acme', 'northwind'], 'call 1 has more than one client'],
    ['calls.1.id', 'call-1', 'call 2 has the same “id” as an earlier one'],
    [
      'callImports.0.callId',
      'unknown',
      'tracking record 1 refers to a call that isn’t in the file',
    ],
    ['callImports.0.entryWindow', {}, 'tracking record 1 has no valid “entryWindow.firstEventAt”'],
    [
      'callImports.1.sourceKey',
      'entry:1',
      'tracking record 2 has the same “sourceKey” as an earlier one',
    ],
  ])(
    'is rejected with the cause for an invalid %s (case %#)',
    async (path, value, expectedCause) => {
      await expect(readText(replaceValue(path, value))).rejects.toMatchObject({
        userMessage: `This backup is damaged: ${expectedCause}.`,
      });
    },
  );
});

test('counts the length of a note in code points, as the database does', async () => {
  const backup = await readText(replaceValue('calls.0.note', '😀'.repeat(500)));

  expect(backup.calls[0].note).toHaveLength(1000);
});
