import { buildCall } from '@/dev/data/builders';
import type { TrackingRepository } from '@/lib/db/tracking-repository';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

describe('findLastTrackedCall', () => {
  test('returns the newest call that is not manual', async () => {
    const expectedCall = buildCall({ start: '2027-03-08T10:00:00-05:00' });
    const olderCall = buildCall({ start: '2027-03-05T10:00:00-05:00' });
    const calls = [expectedCall, olderCall, buildCall({ source: 'manual' })];
    const { repositories } = await createTestPhone({ calls });

    expect(await repositories.tracking.findLastTrackedCall()).toEqual(expectedCall);
  });

  test('returns null before the first call', async () => {
    const { repositories } = await createTestPhone();

    expect(await repositories.tracking.findLastTrackedCall()).toBeNull();
  });
});

test('saveTrackedCalls stores no call whose source key is already imported', async () => {
  const { phone, repositories } = await createTestPhone();
  const call = buildCall();
  const callImport = { sourceKey: 'entry:1', callId: null, entryWindow: null };
  await repositories.tracking.saveTrackedCalls([], [callImport]);

  const result = repositories.tracking.saveTrackedCalls(
    [call],
    [{ ...callImport, callId: call.id }],
  );

  await expect(result).rejects.toThrow('UNIQUE');
  expect(await listStoredCalls(phone)).toEqual([]);
});

test.each<[string, (tracking: TrackingRepository) => Promise<unknown>]>([
  ['findLastTrackedCall', (tracking) => tracking.findLastTrackedCall()],
  ['findImportedKeys', (tracking) => tracking.findImportedKeys(['entry:1'])],
  ['listImportedWindows', (tracking) => tracking.listImportedWindows(0)],
  ['listManualCalls', (tracking) => tracking.listManualCalls(0)],
])('%s neither scans nor sorts a table', async (_methodName, runQuery) => {
  const { connection, repositories } = await createTestPhone();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await runQuery(repositories.tracking);
  const [sql, params] = executeStatement.mock.calls[0];

  const queryPlan = await connection.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, params);

  expect(queryPlan.join('\n')).not.toMatch(/SCAN call|TEMP B-TREE/);
});
