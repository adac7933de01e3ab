import type { SqlConnection } from '@/lib/db/sql-connection';

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/** Wraps `connection` and service methods, so that a task can fail or stop at any operation. */
export function createFaultInjector(connection: SqlConnection) {
  let writesUntilFailure = Infinity;
  let operationsUntilStop = Infinity;
  let reportStop = () => {};
  let isInTransaction = false;

  /** A stopped process runs no error handler, so the operation never settles. */
  async function startOperation() {
    operationsUntilStop -= 1;
    if (operationsUntilStop >= 0) return;
    reportStop();
    await new Promise(() => {});
  }

  const faultyConnection: SqlConnection = {
    async executeStatement(sql, params) {
      await startOperation();
      if (/^\s*(insert|update|delete|commit)/i.test(sql)) {
        writesUntilFailure -= 1;
        if (writesUntilFailure < 0) throw new Error('database or disk is full');
      }
      if (/^begin/i.test(sql)) isInTransaction = true;
      if (/^(commit|rollback)/i.test(sql)) isInTransaction = false;
      return connection.executeStatement(sql, params);
    },
  };

  return {
    connection: faultyConnection,

    addStopPoint<Name extends string>(service: Record<Name, unknown>, methodName: Name) {
      const method = service[methodName] as AsyncMethod;
      service[methodName] = async (...args: unknown[]) => {
        await startOperation();
        return method(...args);
      };
    },

    /** Fails the write at `writeIndex`. Returns true if `task` finished with fewer writes. */
    async runWithFailedWrite(writeIndex: number, task: () => Promise<void>) {
      writesUntilFailure = writeIndex;
      await task().catch((error) => {
        if (writesUntilFailure >= 0) throw error;
      });
      const hasFinished = writesUntilFailure >= 0;
      writesUntilFailure = Infinity;
      return hasFinished;
    },

    /** Stops before the operation at `operationIndex`. Returns true if `task` finished first. */
    async runWithProcessStop(operationIndex: number, task: () => Promise<void>) {
      operationsUntilStop = operationIndex;
      const stopPromise = new Promise<void>((resolve) => (reportStop = resolve));
      await Promise.race([task(), stopPromise]);
      const hasFinished = operationsUntilStop >= 0;
      operationsUntilStop = Infinity;
      // SQLite rolls back an unfinished transaction when the next process opens the database.
      if (isInTransaction) await faultyConnection.executeStatement('ROLLBACK', []);
      return hasFinished;
    },
  };
}
