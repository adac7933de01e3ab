import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { countCallsToBackfill, updateTag } from '@/lib/tags/update-tag';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const acme = buildTag({ id: 'acme' });

describe('renaming', () => {
  test('accepts the tag’s own name in another case', async () => {
    const { runtime, repositories } = await createTestPhone({ tags: [acme] });

    await updateTag(runtime, { tagId: 'acme', changes: { name: 'ACME' } });

    expect(await repositories.tags.listTagsById(['acme'])).toMatchObject([{ name: 'ACME' }]);
  });

  test('rejects another tag’s name', async () => {
    const { runtime } = await createTestPhone({ tags: [acme, buildTag({ name: 'Northwind' })] });

    const result = updateTag(runtime, { tagId: 'acme', changes: { name: 'northwind' } });

    await expect(result).rejects.toMatchObject({
      userMessage: 'You already have a client named “Northwind”',
    });
  });

  test('does not recreate a deleted tag', async () => {
    const { runtime } = await createTestPhone();

    const result = updateTag(runtime, { tagId: 'acme', changes: { name: 'Acme' } });

    await expect(result).rejects.toMatchObject({ userMessage: 'This tag has been deleted' });
  });
});

describe('changing a client to a project', () => {
  const update = { tagId: 'acme', changes: { kind: 'project' } } as const;

  test('is rejected once a call uses the tag', async () => {
    const { runtime } = await createTestPhone({ calls: [buildCall({ tags: [acme] })] });

    await expect(updateTag(runtime, update)).rejects.toMatchObject({
      userMessage: 'Calls use this tag, so it stays a client',
    });
  });

  test('removes its terms and numbers', async () => {
    const { runtime, repositories } = await createTestPhone({
      tags: [buildTag({ id: 'acme', hourlyRateMinor: 30_000, roundingMinutes: 6 })],
      clientNumbers: [{ tagId: 'acme', phoneNumberE164: '+12025550143' }],
    });

    await updateTag(runtime, update);

    expect(await repositories.tags.findTagUsage('acme')).toMatchObject({
      tag: { kind: 'project', hourlyRateMinor: null, currency: null, roundingMinutes: null },
      numberCount: 0,
    });
  });
});

describe('a first rate', () => {
  const changes = { hourlyRateMinor: 20_000, currency: 'EUR', roundingMinutes: 15 } as const;
  const backfill = { tagId: 'acme', changes, shouldBackfillRate: true };
  const unaffectedCalls: [string, CallOverrides][] = [
    ['has a stored rate', { completedRateMinor: 8000, completedCurrency: 'USD' }],
    ['has a stored rate of 0', { completedRateMinor: 0, completedCurrency: 'USD' }],
    ['is not completed', { completed: false }],
    ['has another client', { tags: [buildTag({ name: 'Northwind' })] }],
  ];

  function buildCompletedCall(overrides: CallOverrides = {}) {
    return buildCall({ status: 'billable', completed: true, tags: [acme], ...overrides });
  }

  test('is offered for only the client’s completed calls without a rate', async () => {
    const otherCalls = unaffectedCalls.map(([, overrides]) => buildCompletedCall(overrides));
    const { runtime } = await createTestPhone({ calls: [buildCompletedCall(), ...otherCalls] });

    expect(await countCallsToBackfill(runtime, 'acme')).toBe(1);
  });

  test('is not offered again once the client has a rate', async () => {
    const { runtime } = await createTestPhone({ calls: [buildCompletedCall()] });

    await updateTag(runtime, { tagId: 'acme', changes });

    expect(await countCallsToBackfill(runtime, 'acme')).toBe(0);
  });

  test('is stored on a completed call, which keeps its increment', async () => {
    const { phone, runtime } = await createTestPhone({
      calls: [buildCompletedCall({ completedRoundingMinutes: 6 })],
    });

    await updateTag(runtime, backfill);

    expect(await listStoredCalls(phone)).toMatchObject([
      { completedRateMinor: 20_000, completedCurrency: 'EUR', completedRoundingMinutes: 6 },
    ]);
  });

  test.each(unaffectedCalls)('does not change a call that %s', async (_, overrides) => {
    const call = buildCompletedCall(overrides);
    const { phone, runtime } = await createTestPhone({ tags: [acme], calls: [call] });

    await updateTag(runtime, backfill);

    expect(await listStoredCalls(phone)).toEqual([{ ...call, tags: expect.any(Array) }]);
  });

  test('is not stored on the client when updating its calls fails', async () => {
    const { connection, runtime, repositories } = await createTestPhone({
      calls: [buildCompletedCall()],
    });
    await connection.executeStatement(
      "CREATE TRIGGER fail_update BEFORE UPDATE ON calls BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      [],
    );

    await expect(updateTag(runtime, backfill)).rejects.toThrow('disk full');

    expect(await repositories.tags.listTagsById(['acme'])).toEqual([acme]);
  });
});
