import { del, get, set } from 'idb-keyval';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { SAMPLE_CONTACTS } from '@/dev/data/sample-data';
import { applyScenario } from '@/dev/data/scenario';
import type { Scenario } from '@/dev/data/scenario';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import type { PhoneState } from '@/dev/fakes/phone-state';
import { createSqlJsConnection } from '@/dev/fakes/sql-js-connection';
import { browserDialogs } from '@/dev/simulator/browser-dialogs';
import type { SqlConnection } from '@/lib/db/sql-connection';

declare global {
  interface Window {
    /** Set by Playwright before the page loads. The page then has no panel and stores nothing. */
    initialScenario?: Scenario;
    /** Set by the screen benchmark: the database that `initialScenario` is applied to. */
    initialDatabaseBytes?: Promise<Uint8Array>;
    /** For Playwright and the browser's console. */
    phone: FakePhone;
  }
}

export interface Simulator {
  phone: FakePhone;
  /** Discards this phone, and returns a new one that starts from `scenario`. */
  resetPhone(scenario: Scenario): Promise<Simulator>;
}

interface Snapshot {
  databaseBytes: Uint8Array;
  phoneState: PhoneState;
}

const STORAGE_KEY = 'callworth-simulator';

function exportDatabase(database: Database): Uint8Array {
  const databaseBytes = database.export();
  // export() reopens the database, which resets its pragmas.
  database.run('PRAGMA foreign_keys = ON');
  return databaseBytes;
}

/** Starts from `scenario`, or else from the snapshot that the last page load stored. */
export async function startSimulator(scenario?: Scenario): Promise<Simulator> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const snapshot = scenario ? undefined : await get<Snapshot>(STORAGE_KEY);
  const database = new Database(snapshot?.databaseBytes ?? (await window.initialDatabaseBytes));
  const sqlJsConnection = createSqlJsConnection(database);
  let shouldSave = window.initialScenario === undefined;
  let saveTimeout: number | undefined;

  // A transaction runs in microtasks, so a timer never fires in the middle of one.
  function scheduleSave(): void {
    clearTimeout(saveTimeout);
    if (!shouldSave) return;
    saveTimeout = window.setTimeout(() => {
      void set(STORAGE_KEY, {
        databaseBytes: exportDatabase(database),
        phoneState: phone.store.getState(),
      } satisfies Snapshot);
    });
  }

  const connection: SqlConnection = {
    executeStatement(sql, params) {
      if (!sql.startsWith('select')) scheduleSave();
      return sqlJsConnection.executeStatement(sql, params);
    },
  };
  const phone = createFakePhone(connection, browserDialogs, {
    timeMs: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    contacts: SAMPLE_CONTACTS,
    ...snapshot?.phoneState,
  });
  phone.store.subscribe(scheduleSave);

  if (scenario) await applyScenario(phone, scenario);
  phone.stopApp();
  phone.openApp();
  window.phone = phone;

  return {
    phone,
    async resetPhone(nextScenario) {
      shouldSave = false;
      phone.stopApp();
      await del(STORAGE_KEY);
      return startSimulator(nextScenario);
    },
  };
}
