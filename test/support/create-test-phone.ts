import initSqlJs from 'sql.js';
import { applyScenario } from '@/dev/data/scenario';
import type { Scenario } from '@/dev/data/scenario';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createSqlJsConnection } from '@/dev/fakes/sql-js-connection';
import { createScriptedDialogs } from '@/dev/fakes/system-dialogs';

/** Opens an in-memory database: empty, or a copy of the SQLite file in `bytes`. */
export async function createTestConnection(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database(bytes));
}

/** Creates a phone with the real logic and SQL, and no screens. `stopApp` outdates `runtime`. */
export async function createTestPhone(scenario: Scenario = {}) {
  const connection = await createTestConnection();
  const dialogs = createScriptedDialogs();
  const phone = createFakePhone(connection, dialogs);
  await applyScenario(phone, scenario);
  const runtime = await phone.getRuntime();
  return { phone, connection, dialogs, runtime, repositories: runtime.repositories };
}

/** Returns every stored call, oldest first. */
export async function listStoredCalls(phone: FakePhone) {
  const { repositories } = await phone.getRuntime();
  const calls = await repositories.callLists.listCalls({}, { limit: 1_000_000 });
  return calls.reverse();
}
