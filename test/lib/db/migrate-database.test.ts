import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '@/dev/fakes/sql-js-connection';
import { openDatabase } from '@/lib/db/database';
import { migrateDatabase, MIGRATION_SCRIPTS } from '@/lib/db/migrate-database';
import type { SqlConnection } from '@/lib/db/sql-connection';
import { createTestConnection } from '@/test/support/create-test-phone';

const V1_DATABASE_PATH = path.join(__dirname, '../../fixtures/formats/v1.sqlite');
const ADD_COLUMN = 'ALTER TABLE calls ADD COLUMN matter text';
const INVALID_STATEMENT = 'ALTER TABLE missing_table ADD COLUMN matter text';

async function openVersion1File() {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(V1_DATABASE_PATH));
  return {
    connection: createSqlJsConnection(database),
    readBytes: () => Buffer.from(database.export()),
  };
}

function joinStatements(statements: string[]) {
  return statements.join(';--> statement-breakpoint\n');
}

async function selectValue(connection: SqlConnection, sql: string) {
  const [[value]] = await connection.executeStatement(sql, []);
  return value;
}

function readSchema(connection: SqlConnection) {
  return connection.executeStatement('select name, sql from sqlite_schema order by name', []);
}

describe('migrating', () => {
  test('gives a version 1 database the schema of a new one', async () => {
    const { connection } = await openVersion1File();
    const newConnection = await createTestConnection();

    await openDatabase(connection);
    await openDatabase(newConnection);

    expect(await readSchema(connection)).toEqual(await readSchema(newConnection));
  });

  test('sets user_version to the number of scripts', async () => {
    const connection = await createTestConnection();

    await migrateDatabase(connection, ['CREATE TABLE calls (id text)', ADD_COLUMN]);

    expect(await selectValue(connection, 'PRAGMA user_version')).toBe(2);
  });

  test('runs each script once', async () => {
    const connection = await createTestConnection();
    const scripts = ['CREATE TABLE calls (id text)', "INSERT INTO calls VALUES ('call')"];
    await migrateDatabase(connection, scripts);

    await migrateDatabase(connection, [...scripts, ADD_COLUMN]);

    expect(await connection.executeStatement('select * from calls', [])).toEqual([['call', null]]);
  });

  test('keeps the rows that refer to a table that a script drops in order to rebuild it', async () => {
    const { connection } = await openVersion1File();

    await migrateDatabase(connection, [...MIGRATION_SCRIPTS, 'DROP TABLE calls']);

    expect(await selectValue(connection, 'select count(*) from call_tags')).toBe(5);
  });
});

describe('a failed migration', () => {
  test.each([
    ['its last statement', [joinStatements(['DELETE FROM calls', ADD_COLUMN, INVALID_STATEMENT])]],
    ['a later script', ['DELETE FROM calls', ADD_COLUMN, INVALID_STATEMENT]],
  ])('leaves every byte of the file as it was when %s fails', async (_description, scripts) => {
    const { connection, readBytes } = await openVersion1File();

    const result = migrateDatabase(connection, [...MIGRATION_SCRIPTS, ...scripts]);

    await expect(result).rejects.toThrow('no such table: missing_table');
    expect(await selectValue(connection, 'select count(*) from calls')).toBe(6);
    expect(readBytes().equals(readFileSync(V1_DATABASE_PATH))).toBe(true);
  });

  test('can be tried again on the same connection', async () => {
    const { connection } = await openVersion1File();
    const scripts = [...MIGRATION_SCRIPTS, ADD_COLUMN];
    await expect(migrateDatabase(connection, [...scripts, INVALID_STATEMENT])).rejects.toThrow();

    await migrateDatabase(connection, scripts);

    expect(await selectValue(connection, 'select count(*) from calls where matter is null')).toBe(
      6,
    );
  });
});

describe('a database from a newer version', () => {
  async function openNewerFile() {
    const file = await openVersion1File();
    await file.connection.executeStatement('PRAGMA user_version = 999', []);
    return file;
  }

  test('is refused with a request to update the app', async () => {
    const { connection } = await openNewerFile();

    await expect(openDatabase(connection)).rejects.toMatchObject({
      userMessage:
        'Your calls were saved by a newer version of Callworth. Update the app to open them.',
    });
  });

  test('is not altered', async () => {
    const { connection, readBytes } = await openNewerFile();
    const expectedBytes = readBytes();

    await expect(openDatabase(connection)).rejects.toThrow('user_version');

    expect(readBytes().equals(expectedBytes)).toBe(true);
  });
});
