import { buildCall, buildTag } from '@/dev/data/builders';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

describe('saving calls', () => {
  test('reads back every field, with text that looks like SQL or JSON', async () => {
    const call = buildCall({
      contactName: "O'Brien'); DROP TABLE calls;--",
      rawNumber: '007',
      note: '{"a": [1]}\n😀 \\u0041 "quoted"',
      tags: [buildTag(), buildTag({ name: 'Advice', kind: 'service' })],
    });

    const { repositories } = await createTestPhone({ calls: [call] });

    expect(await repositories.calls.findCall(call.id)).toEqual(call);
  });

  test('rolls back the whole batch when one statement fails', async () => {
    const { phone, repositories } = await createTestPhone();
    const callWithUnknownTag = buildCall({ tags: [buildTag()] });

    const result = repositories.calls.saveCalls([buildCall(), callWithUnknownTag]);

    await expect(result).rejects.toThrow('FOREIGN KEY');
    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('keeps a concurrent write out of a batch that rolls back', async () => {
    const { repositories } = await createTestPhone();

    await Promise.allSettled([
      repositories.calls.saveCalls([buildCall({ tags: [buildTag()] })]),
      repositories.settings.updateSettings({ roundingMinutes: 6 }),
    ]);

    expect(await repositories.settings.getSettings()).toMatchObject({ roundingMinutes: 6 });
  });
});

describe('constraints', () => {
  test.each([
    ['completed_is_decided', { status: 'pending', completed: true }],
    ['suppressed_has_reason', { status: 'suppressed', suppressReason: null }],
    [
      'completed_has_terms',
      { status: 'billable', completed: true, completedRoundingMinutes: null },
    ],
    ['prompt_is_pending', { status: 'billable', isPromptPending: true }],
    ['note_length', { note: 'x'.repeat(501) }],
    ['time_order', { durationSec: -1 }],
    ['billed_duration_range', { billedDurationSec: -1 }],
    ['local_date_format', { localDate: '9 March' }],
  ])('rejects a call that violates %s', async (constraintName, overrides) => {
    const { repositories } = await createTestPhone();

    const result = repositories.calls.saveCalls([buildCall(overrides)]);

    await expect(result).rejects.toThrow(constraintName);
  });

  test('rejects a call with two clients', async () => {
    const tags = [buildTag(), buildTag({ name: 'Northwind' })];
    const { repositories } = await createTestPhone({ tags });

    const result = repositories.calls.saveCalls([buildCall({ tags })]);

    await expect(result).rejects.toThrow('UNIQUE constraint failed: call_tags.call_id');
  });

  test('rejects a change of kind for a tag that a call uses', async () => {
    const tag = buildTag();
    const { repositories } = await createTestPhone({ calls: [buildCall({ tags: [tag] })] });

    const result = repositories.tags.saveTags([{ ...tag, kind: 'project' }]);

    await expect(result).rejects.toThrow('FOREIGN KEY');
  });
});

describe('count triggers', () => {
  test('follow inserted, updated and deleted calls', async () => {
    const calls = [buildCall(), buildCall(), buildCall(), buildCall()];
    const { repositories } = await createTestPhone({ calls });

    await repositories.calls.saveCalls([
      buildCall({ id: calls[0].id, status: 'billable' }),
      buildCall({ id: calls[1].id, status: 'billable', completed: true }),
    ]);
    await repositories.calls.deleteCalls([calls[2].id]);

    expect(await repositories.callLists.getCallCounts()).toEqual({
      totalCount: 3,
      pendingCount: 1,
      reviewCount: 2,
    });
  });

  test('follow removed tag links and deleted calls', async () => {
    const tags = [buildTag()];
    const calls = [buildCall({ tags }), buildCall({ tags }), buildCall({ tags })];
    const { repositories } = await createTestPhone({ calls });

    await repositories.calls.saveCalls([{ ...calls[0], tags: [] }, calls[2]]);
    await repositories.calls.deleteCalls([calls[1].id]);

    expect(await repositories.tags.listTagUsages()).toMatchObject([{ callCount: 1 }]);
  });
});

describe('write listeners', () => {
  test('run once after a batch', async () => {
    const { repositories } = await createTestPhone();
    const listener = jest.fn();
    repositories.subscribeToWrites(listener);

    await repositories.calls.saveCalls([buildCall(), buildCall()]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('do not run after a read', async () => {
    const { repositories } = await createTestPhone();
    const listener = jest.fn();
    repositories.subscribeToWrites(listener);

    await repositories.tags.countTags();

    expect(listener).not.toHaveBeenCalled();
  });
});
