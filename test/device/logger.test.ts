import { DrizzleQueryError } from 'drizzle-orm';
import { logger } from '@/device/logger';

function captureOutput(error: unknown): string {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  logger.logError('runSyncTask', error);
  return String(consoleError.mock.lastCall);
}

function buildSqliteError(message: string) {
  return Object.assign(new Error(message), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
}

afterEach(() => jest.restoreAllMocks());

test('prints the operation, the error’s name and its stack frames', () => {
  const output = captureOutput(new TypeError('failed'));

  expect(output).toMatch(/^runSyncTask failed: TypeError\n\s+at .*logger\.test\.ts/);
});

test('prints SQLite’s reason for a failed query', () => {
  const error = new DrizzleQueryError('insert', [], buildSqliteError('database or disk is full'));

  expect(captureOutput(error)).toContain(
    'Caused by: Error (ERR_INTERNAL_SQLITE_ERROR)\ndatabase or disk is full',
  );
});

test.each([
  ['a bound parameter', new DrizzleQueryError('insert', ['Dana'], buildSqliteError('disk full'))],
  ['a message line that looks like a stack frame', new Error('params: Meet\n    at Dana’s office')],
  ['the message of a cause', new Error('failed', { cause: new Error('phone_lookup/Dana') })],
  ['a thrown string', 'Dana'],
  ['a thrown object', { contactName: 'Dana' }],
])('omits a name in %s', (_title, error) => {
  expect(captureOutput(error)).not.toContain('Dana');
});
