import { buildCall } from '@/dev/data/builders';
import type { CallRepository } from '@/lib/db/call-repository';
import { createTestPhone } from '@/test/support/create-test-phone';

/** Returns the query plan of the first statement that `runQuery` executes. */
async function explainQuery(runQuery: (calls: CallRepository) => Promise<unknown>) {
  const { connection, repositories } = await createTestPhone();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await runQuery(repositories.calls);
  const [sql, params] = executeStatement.mock.calls[0];
  const rows = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, params);
  return rows.map((row) => row.at(-1)).join('\n');
}

test('listOverlappingCalls searches a range of the date index', async () => {
  const plan = await explainQuery((calls) => calls.listOverlappingCalls(buildCall()));

  expect(plan).toContain('INDEX calls_by_date (local_date>? AND local_date<?)');
});

test('listRecentClientIds searches the number index and scans no table', async () => {
  const plan = await explainQuery((calls) => calls.listRecentClientIds('+12025550143'));

  expect(plan).toContain('INDEX calls_by_number (phone_number_e164=?)');
  expect(plan).not.toContain('SCAN');
});
