import initSqlJs from 'sql.js';
import { applyScenario } from '@/dev/data/scenario';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import type { FakePhone } from '@/dev/fakes/fake-phone';
import { createSqlJsConnection } from '@/dev/fakes/sql-js-connection';
import { createScriptedDialogs } from '@/dev/fakes/system-dialogs';
import type { CallScript } from '@/dev/replay/call-script';
import type { Call } from '@/lib/calls/call';
import type { Runtime } from '@/lib/runtime';
import { createTag } from '@/lib/tags/create-tag';
import { MINUTE_MS } from '@/lib/time/local-time';
import { getEntryEndMs } from '@/lib/tracking/call-log-entry';

export interface ReplayResult {
  /** Oldest first. */
  calls: Call[];
  runtime: Runtime;
}

/** Returns the times of the events, and when each entry starts, ends and appears, in order. */
function listItemTimes({ events, callLog = [] }: CallScript): number[] {
  return [
    ...events.map((event) => event.at),
    ...callLog.flatMap((entry) => [entry.at, getEntryEndMs(entry), entry.visibleAt ?? entry.at]),
  ].sort((first, second) => first - second);
}

async function createClients(runtime: Runtime, clients: CallScript['clients']): Promise<void> {
  for (const { numbers, currency = runtime.locale.getSettings().currency, ...fields } of clients) {
    const client = await createTag(runtime, {
      ...fields,
      kind: 'client',
      currency: fields.hourlyRateMinor === undefined ? null : currency,
    });
    await runtime.repositories.tags.saveClientNumbers(
      numbers.map((phoneNumberE164) => ({ phoneNumberE164, tagId: client.id })),
    );
  }
}

async function setUpPhone(phone: FakePhone, script: CallScript, timeMs: number): Promise<void> {
  const { timeZone, simRegion, callLog, roundingMinutes } = script;
  const callLogEntries = (callLog ?? []).map((entry) => ({
    ...entry,
    visibleAt: entry.visibleAt ?? getEntryEndMs(entry),
  }));
  await applyScenario(phone, {
    phoneState: { timeMs, timeZone, simRegion, callLogEntries },
    permissions: { callLog: callLog ? 'granted' : 'denied' },
    settings: { roundingMinutes },
    excludedContacts: script.excludedNumbers.map((phoneNumberE164) => ({
      id: phone.services.createId(),
      phoneNumberE164,
      label: '',
    })),
  });
  await createClients(await phone.getRuntime(), script.clients);
}

async function syncAndAnswerPrompts(phone: FakePhone, script: CallScript): Promise<void> {
  await phone.runSyncTask();
  for (const { callId, hasActions } of phone.store.getState().visiblePrompts) {
    if (hasActions) await phone.pressPromptAction(callId, script.promptAction);
  }
}

/** An event without an uptime or a boot count continues from the event before it. */
async function playEvents(phone: FakePhone, script: CallScript): Promise<void> {
  const bootTimes = script.events.map(({ at, elapsedRealtimeMs }) =>
    elapsedRealtimeMs === undefined ? null : at - elapsedRealtimeMs,
  );
  let bootedAt = bootTimes.find((bootTime) => bootTime !== null) ?? 0;

  for (const [index, { state, number, at, bootCount }] of script.events.entries()) {
    bootedAt = bootTimes[index] ?? bootedAt;
    phone.store.setState({ timeMs: at, bootCount: bootCount ?? phone.store.getState().bootCount });
    phone.services.phoneEvents.receiveBroadcast({
      state,
      number,
      elapsedRealtimeMs: at - bootedAt,
    });
    if (state === 'idle') await syncAndAnswerPrompts(phone, script);
  }
}

/** Plays `script` on a fake phone, with the real sync and an in-memory database. */
export async function runCallScript(script: CallScript): Promise<ReplayResult> {
  const { Database } = await initSqlJs();
  const phone = createFakePhone(createSqlJsConnection(new Database()), createScriptedDialogs());
  const itemTimes = listItemTimes(script);
  const firstItemAt = itemTimes[0] ?? phone.services.clock.getTimeMs();
  const lastItemAt = itemTimes.at(-1) ?? firstItemAt;

  await setUpPhone(phone, script, firstItemAt - MINUTE_MS);
  await playEvents(phone, script);
  phone.store.setState({ timeMs: lastItemAt + MINUTE_MS, isCallActive: false });
  await syncAndAnswerPrompts(phone, script);

  const runtime = await phone.getRuntime();
  const { totalCount } = await runtime.repositories.callLists.getCallCounts();
  const calls = await runtime.repositories.callLists.listCalls({}, { limit: totalCount });
  return { calls: calls.reverse(), runtime };
}
