import { buildCall, buildTag } from '@/dev/data/builders';
import { splitCall } from '@/lib/call-editing/split-call';
import { decideCall } from '@/lib/calls/decide-call';
import { createTestPhone, listStoredCalls } from '@/test/support/create-test-phone';

const CLIENT = buildTag({ name: 'Acme', hourlyRateMinor: 30_000 });

/** Returns a phone that shows the prompt of call "1". */
function createPromptedPhone(callOverrides = {}, settings = {}) {
  const call = buildCall({
    id: '1',
    contactName: 'Dana Whitlock',
    isPromptPending: true,
    ...callOverrides,
  });
  return createTestPhone({ calls: [call], settings: { roundingMinutes: 6, ...settings } });
}

describe('prompt text', () => {
  test.each([
    ['a contact', {}, { title: 'Billable? Dana Whitlock', body: '02:00', hasActions: true }],
    ['a number without a name', { contactName: null }, { title: 'Billable? (202) 555-0143' }],
    [
      'a withheld number',
      { contactName: null, phoneNumberE164: null },
      { title: 'Billable? Unknown number' },
    ],
    ['a client with a rate', { tags: [CLIENT] }, { body: '02:00 · Acme · $30.00' }],
    [
      'a call that includes ringing',
      { durationAccuracy: 'includes_ringing' },
      { body: '02:00 · Includes ringing' },
    ],
    [
      'an uncertain call',
      { durationAccuracy: 'uncertain' },
      { body: 'Duration uncertain · Tap to check it', hasActions: false },
    ],
  ])('describes %s', async (_, callOverrides, expectedPrompt) => {
    const { phone } = await createPromptedPhone(callOverrides);

    expect(phone.store.getState().visiblePrompts).toMatchObject([expectedPrompt]);
  });

  test('leaves out caller, client and amount while the app lock is on', async () => {
    const { phone } = await createPromptedPhone({ tags: [CLIENT] }, { lockEnabled: true });

    expect(phone.store.getState().visiblePrompts).toEqual([
      { callId: '1', title: 'Billable? Call at 9:00 AM', body: '02:00', hasActions: true },
    ]);
  });
});

describe('prompt actions with the app closed', () => {
  test.each([
    ['billable', 'billable'],
    ['not_billable', 'not_billable'],
    ['later', 'pending'],
  ])('%s leaves the call %s', async (action, status) => {
    const { phone } = await createPromptedPhone();

    await phone.pressPromptAction('1', action);

    expect(await listStoredCalls(phone)).toMatchObject([{ status }]);
  });

  test.each(['billable', 'not_billable', 'later'])(
    '%s removes the prompt for good',
    async (action) => {
      const { phone } = await createPromptedPhone();

      await phone.pressPromptAction('1', action);
      await phone.runSyncTask();

      expect(phone.store.getState().visiblePrompts).toEqual([]);
    },
  );

  test('an action that is delivered twice writes once', async () => {
    const { phone, repositories } = await createPromptedPhone();
    const writeListener = jest.fn();
    repositories.subscribeToWrites(writeListener);

    await Promise.all([
      phone.pressPromptAction('1', 'billable'),
      phone.pressPromptAction('1', 'billable'),
    ]);

    expect(writeListener).toHaveBeenCalledTimes(1);
  });

  test('an action does not change a call that is already decided', async () => {
    const { phone, runtime } = await createPromptedPhone();
    await decideCall(runtime, { id: '1', status: 'pending' }, 'not_billable');

    await phone.pressPromptAction('1', 'billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'not_billable' }]);
  });

  test('an action does not restore a deleted call', async () => {
    const { phone, repositories } = await createPromptedPhone();
    await repositories.calls.deleteCalls(['1']);

    await phone.pressPromptAction('1', 'billable');

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('an action does not bill an uncertain call', async () => {
    const { phone } = await createPromptedPhone({ durationAccuracy: 'uncertain' });

    await phone.pressPromptAction('1', 'billable');

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'pending' }]);
  });

  test('the prompt stays when the decision cannot be saved', async () => {
    const { phone } = await createPromptedPhone();
    phone.store.setState({ shouldFailDatabaseWrites: true });

    await expect(phone.pressPromptAction('1', 'billable')).rejects.toThrow('disk is full');

    expect(phone.store.getState().visiblePrompts).toHaveLength(1);
  });
});

describe('a prompt is dismissed', () => {
  test('when its call is decided in the app', async () => {
    const { phone, runtime } = await createPromptedPhone();

    await decideCall(runtime, { id: '1', status: 'pending' }, 'billable');

    expect(phone.store.getState().visiblePrompts).toEqual([]);
  });

  test('when its call is edited and stays pending', async () => {
    const { phone, runtime } = await createPromptedPhone();

    await splitCall(runtime, '1', { firstPartDuration: '1', secondPartTagIds: [] });

    expect(phone.store.getState().visiblePrompts).toEqual([]);
  });

  test('when its call is deleted', async () => {
    const { phone, repositories } = await createPromptedPhone();

    await repositories.calls.deleteCalls(['1']);

    expect(phone.store.getState().visiblePrompts).toEqual([]);
  });
});
