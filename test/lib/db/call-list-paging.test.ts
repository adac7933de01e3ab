import { buildCall } from '@/dev/data/builders';
import { createTestPhone } from '@/test/support/create-test-phone';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const FEBRUARY_CALL = buildCall({ id: 'february', start: '2027-02-28T10:00:00-05:00' });
const MORNING_CALL = buildCall({ id: 'morning', start: '2027-03-09T10:00:00-05:00' });
const NOON_CALL = buildCall({ id: 'noon', start: '2027-03-09T12:00:00-05:00' });
const APRIL_CALL = buildCall({ id: 'april', start: '2027-04-02T10:00:00-04:00' });
const MAY_CALL = buildCall({ id: 'may', start: '2027-05-03T10:00:00-04:00' });
const CALLS = [FEBRUARY_CALL, MORNING_CALL, NOON_CALL, APRIL_CALL, MAY_CALL];

test.each([
  ['in', NOON_CALL, ['morning']],
  ['after', MAY_CALL, ['noon', 'morning']],
  ['before', FEBRUARY_CALL, []],
])(
  'a page keeps to its date range when the cursor is %s it',
  async (_position, after, expectedIds) => {
    const { repositories } = await createTestPhone({ calls: CALLS });

    const calls = await repositories.callLists.listCalls({ dateRange: MARCH }, { limit: 9, after });

    expect(calls.map((call) => call.id)).toEqual(expectedIds);
  },
);

// The query plan is the same with either end, so only the parameters show this.
test('a later page of a date range searches the index from the date of its cursor', async () => {
  const { connection, repositories } = await createTestPhone();
  const executeStatement = jest.spyOn(connection, 'executeStatement');

  await repositories.callLists.listCalls({ dateRange: MARCH }, { limit: 9, after: NOON_CALL });

  const [, params] = executeStatement.mock.calls[0];
  expect(params).not.toContain('2027-03-31');
});
