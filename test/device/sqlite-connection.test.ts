import { mockFinalizeStatement, setSqliteBackend } from '@/test/device/mocks/expo-sqlite';
import { openSqliteConnection } from '@/device/sqlite-connection';
import { createTestConnection } from '@/test/support/create-test-phone';

beforeEach(async () => {
  jest.resetAllMocks();
  setSqliteBackend(await createTestConnection());
});

test('binds the parameters and returns each row as an array', async () => {
  const connection = await openSqliteConnection();

  const rows = await connection.executeStatement(
    'select value ->> 0, value ->> 1 from json_each(?) limit ?',
    ['[["a", 1804000000000], ["b", null], ["c", 3]]', 2],
  );

  expect(rows).toEqual([
    ['a', 1804000000000],
    ['b', null],
  ]);
});

test.each(['select 1', 'select json(1, 2)'])('finalizes the statement of "%s"', async (sql) => {
  const connection = await openSqliteConnection();

  await Promise.allSettled([connection.executeStatement(sql, [])]);

  expect(mockFinalizeStatement).toHaveBeenCalledTimes(1);
});

test('reports the constraint error when finalizing fails too', async () => {
  const connection = await openSqliteConnection();
  await connection.executeStatement('create table tags (name text not null)', []);
  mockFinalizeStatement.mockRejectedValue(new Error('finalize failed'));

  const result = connection.executeStatement('insert into tags values (?)', [null]);

  await expect(result).rejects.toThrow('NOT NULL constraint failed: tags.name');
});
