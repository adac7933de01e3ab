import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runReplayCommand } from '@/dev/replay/replay-command';
import { readWorkbook } from '@/test/support/read-workbook';

const SCRIPT_DIRECTORY = path.join(__dirname, '../fixtures/call-scripts');
const TIMESTAMP = '2027-03-02T10:00:00-05:00';
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'replay-'));

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function replayText(text: string) {
  const scriptPath = path.join(outputDirectory, 'script.json');
  writeFileSync(scriptPath, text);
  return runReplayCommand([scriptPath]);
}

async function replayToWorkbook(scriptName: string) {
  const workbookPath = path.join(outputDirectory, `${scriptName}.xlsx`);
  await runReplayCommand([
    path.join(SCRIPT_DIRECTORY, `${scriptName}.json`),
    '--xlsx',
    workbookPath,
  ]);
  return readWorkbook(readFileSync(workbookPath));
}

describe('--xlsx', () => {
  test('includes amounts when a client has a rate', async () => {
    const { calls } = await replayToWorkbook('client-number');

    expect(calls.records).toMatchObject([
      { Tags: 'Acme', 'Billed (min)': 42, Amount: 113.58, Currency: 'USD' },
      { 'Billed (min)': 2, Amount: null },
    ]);
  });

  test('has no amounts without a rate', async () => {
    const { calls } = await replayToWorkbook('billable-call');

    expect(calls.headers).not.toContain('Amount');
  });

  test('includes suppressed calls', async () => {
    const { calls } = await replayToWorkbook('excluded-outside-hours');

    expect(calls.rows).toHaveLength(1);
  });
});

describe('valid input', () => {
  test.each([
    ['an empty script', '{}'],
    ['a byte order mark', '\uFEFF{}'],
    [
      'a national number of the SIM region',
      '{"simRegion":"gb","excludedNumbers":["020 7946 0958"]}',
    ],
  ])('accepts %s', async (_description, text) => {
    expect(await replayText(text)).toEqual({ output: '[]', warnings: [] });
  });

  test('warns about a misspelled field', async () => {
    const { warnings } = await replayText('{"calllog":[]}');

    expect(warnings).toEqual(['ignored unknown field "calllog"']);
  });
});

describe('invalid input', () => {
  const client = { name: 'Acme', numbers: ['2025550143'] };

  test.each([
    [[], 'expected object'],
    [{ timeZone: 'Mars/Olympus' }, 'IANA time zone'],
    [{ simRegion: 'UK' }, 'ISO 3166 region'],
    [{ events: [{ state: 'busy', at: TIMESTAMP }] }, 'events[0].state'],
    [{ events: [{ state: 'idle', at: '2027-03-02T10:00:00' }] }, 'with an offset'],
    [{ events: [{ state: 'idle', at: '2027-02-30T10:00:00Z' }] }, 'events[0].at'],
    [{ callLog: [{ type: 1, at: TIMESTAMP, durationSec: -1, number: '' }] }, 'durationSec'],
    [{ roundingMinutes: 5 }, 'roundingMinutes'],
    [{ promptAction: 'yes' }, 'promptAction'],
    [{ excludedNumbers: ['12'] }, 'excludedNumbers[0]'],
    [{ clients: [{ ...client, hourlyRateMinor: 162.25 }] }, 'clients[0].hourlyRateMinor'],
    [{ clients: [client, { name: 'ACME', numbers: [] }] }, 'different name'],
    [{ clients: [client, { name: 'Birch', numbers: ['202-555-0143'] }] }, 'one client'],
  ])('rejects %j, naming "%s"', async (script, expectedMessage) => {
    await expect(replayText(JSON.stringify(script))).rejects.toThrow(expectedMessage);
  });

  test('rejects truncated JSON', async () => {
    await expect(replayText('{"events":[')).rejects.toThrow('script.json is not valid JSON');
  });

  test.each([
    [[], 'usage:'],
    [['first.json', 'second.json'], 'expected 1 script path, received 2'],
    [['script.json', '--pdf'], "Unknown option '--pdf'"],
    [['script.json', '--xlsx'], 'argument missing'],
    [['missing.json'], 'no such file'],
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    await expect(runReplayCommand(args)).rejects.toThrow(expectedMessage);
  });
});
