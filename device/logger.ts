import type { Logger } from '@/lib/services';

/** SQLite's own messages name tables and columns, and never a bound value. */
const SQLITE_ERROR_CODE = 'ERR_INTERNAL_SQLITE_ERROR';

function listStackFrames({ message, stack = '' }: Error): string[] {
  // The stack starts with the message, and a line of that could look like a frame.
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => /^\s+at /.test(line));
}

/** Omits other messages: drizzle's list the bound parameters, and a parser's quote its input. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `value of type ${typeof error}`;

  const code = 'code' in error ? String(error.code) : null;
  const lines = [code ? `${error.name} (${code})` : error.name];
  if (code === SQLITE_ERROR_CODE) lines.push(error.message);
  lines.push(...listStackFrames(error));
  if (error.cause) lines.push(`Caused by: ${describeError(error.cause)}`);
  return lines.join('\n');
}

/** Writes to logcat, which bug reports include, so it prints no number, name or note. */
export const logger: Logger = {
  logError(operationName, error) {
    // eslint-disable-next-line no-console -- The only module that may write to the console.
    console.error(`${operationName} failed: ${describeError(error)}`);
  },
};
