import { buildCall } from '@/dev/data/builders';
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
