import { buildCall } from '@/dev/data/builders';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { Repositories } from '@/lib/db/repositories';
import { createTestPhone } from '@/test/support/create-test-phone';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const LATER_PAGE = { limit: 90, after: { localDate: '2027-03-09', startedAt: 0, id: 'call' } };

/** Returns the query plans of the statements that `runQueries` executes on an empty database. */
async function explainQueries(runQueries: (repositories: Repositories) => Promise<unknown>) {
  const { connection, repositories } = await createTestPhone();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await runQueries(repositories);

  const planSteps: unknown[] = [];
  for (const [sql, params] of [...executeStatement.mock.calls]) {
    const rows = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, params);
    planSteps.push(...rows.map((row) => row.at(-1)));
  }
  return planSteps.join('\n');
}

describe('listCalls', () => {
  test.each<[string, CallFilter, string]>([
    ['all calls', {}, 'calls_by_date ('],
    ['one status', { statuses: ['pending'] }, 'calls_by_status (status=? AND '],
    [
      'the calls to complete',
      { statuses: ['billable'], completed: false },
      'calls_by_completion (status=? AND completed=? AND ',
    ],
  ])('starts a later page of %s at the cursor', async (_description, filter, expectedSearch) => {
    const plan = await explainQueries(({ callLists }) => callLists.listCalls(filter, LATER_PAGE));

    expect(plan).toContain(`${expectedSearch}(local_date,started_at,id)<(?,?,?))`);
  });

  test('reads the rows of a page by rowid', async () => {
    const plan = await explainQueries(({ callLists }) => callLists.listCalls({}, { limit: 90 }));

    expect(plan).toMatch(/^SEARCH calls USING INTEGER PRIMARY KEY/);
  });

  test('finds the calls of a rarely used tag through its links', async () => {
    const plan = await explainQueries(({ callLists }) =>
      callLists.listCalls({ tagIds: ['tag'] }, LATER_PAGE),
    );

    expect(plan).toContain('call_tags_by_tag (tag_id=?)');
    expect(plan).not.toContain('calls_by_date');
  });
});

test.each<[string, CallFilter]>([
  ['one status', { dateRange: MARCH, statuses: ['billable'] }],
  ['several statuses', { dateRange: MARCH, statuses: ['pending', 'not_billable', 'suppressed'] }],
  ['completed calls', { dateRange: MARCH, statuses: ['billable'], completed: true }],
  ['a tag', { dateRange: MARCH, statuses: ['billable'], tagIds: ['tag'] }],
])('listBillingRows searches only the date range for %s', async (_description, filter) => {
  const plan = await explainQueries(({ callLists }) => callLists.listBillingRows(filter));

  expect(plan).toMatch(/^SEARCH calls .*local_date>\? AND local_date<\?/);
});

test('listDayTotals searches each of the given dates', async () => {
  const plan = await explainQueries(({ callLists }) =>
    callLists.listDayTotals({ statuses: ['pending'] }, ['2027-03-09']),
  );

  expect(plan).toMatch(/^SEARCH calls .*local_date=\?/);
});

test('listImportsInRanges searches the primary key once per range', async () => {
  const plan = await explainQueries(({ backups }) => backups.listImportsInRanges([]));

  expect(plan).toMatch(/^SCAN json_each.*\nSEARCH call_imports .*source_key>\? AND source_key<\?/);
});

test('the counts of calls and of tag uses read no call and no tag link', async () => {
  const plan = await explainQueries(({ callLists, tags }) =>
    Promise.all([callLists.getCallCounts(), tags.listTagUsages()]),
  );

  expect(plan).not.toMatch(/\b(calls|call_tags)\b/);
});

test('listOverlappingCalls searches a range of the date index', async () => {
  const plan = await explainQueries(({ calls }) => calls.listOverlappingCalls(buildCall()));

  expect(plan).toContain('INDEX calls_by_date (local_date>? AND local_date<?)');
});

test('listRecentClientIds searches the number index and scans no table', async () => {
  const plan = await explainQueries(({ calls }) => calls.listRecentClientIds('+12025550143'));

  expect(plan).toContain('INDEX calls_by_number (phone_number_e164=?)');
  expect(plan).not.toContain('SCAN');
});

test.each<[string, (repositories: Repositories) => Promise<unknown>]>([
  ['findLastTrackedCall', ({ tracking }) => tracking.findLastTrackedCall()],
  ['findImportedKeys', ({ tracking }) => tracking.findImportedKeys(['entry:1'])],
  ['listImportedWindows', ({ tracking }) => tracking.listImportedWindows(0)],
  ['listManualCalls', ({ tracking }) => tracking.listManualCalls(0)],
  ['listCallsToPrompt', ({ calls }) => calls.listCallsToPrompt()],
])('%s neither scans nor sorts a table', async (_methodName, runQuery) => {
  const plan = await explainQueries(runQuery);

  expect(plan).not.toMatch(/SCAN call|TEMP B-TREE/);
});
