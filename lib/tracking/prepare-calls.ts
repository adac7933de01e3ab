import { createCall, createCallTimes } from '@/lib/calls/call';
import type { Call } from '@/lib/calls/call';
import { findContactName } from '@/lib/calls/contact-name';
import type { CallNumber } from '@/lib/calls/phone-number';
import { getNumberKey } from '@/lib/calls/phone-number';
import type { Runtime } from '@/lib/runtime';
import { createEntryKey, createIntervalKey } from '@/lib/tracking/call-import';
import type { CallImport } from '@/lib/tracking/call-import';
import { classifyCall } from '@/lib/tracking/classify-call';
import type { ClassificationRules } from '@/lib/tracking/classify-call';
import { MAX_ENTRY_LAG_MS } from '@/lib/tracking/entry-window';
import { reconcileCalls } from '@/lib/tracking/reconcile-calls';
import type { CallSources, ImportHistory } from '@/lib/tracking/reconcile-calls';

export interface PreparedCalls {
  calls: Call[];
  callImports: CallImport[];
}

async function loadImportHistory(
  { repositories: { tracking } }: Runtime,
  { entries, intervals }: CallSources,
): Promise<ImportHistory> {
  const importedKeys = await tracking.findImportedKeys([
    ...entries.map(createEntryKey),
    ...intervals.map((interval) => createIntervalKey(interval.entryWindow)),
  ]);
  const [oldestEntry] = entries;
  if (!oldestEntry) return { importedKeys, importedWindows: [], manualCalls: [] };
  return {
    importedKeys,
    importedWindows: await tracking.listImportedWindows(oldestEntry.at - MAX_ENTRY_LAG_MS),
    manualCalls: await tracking.listManualCalls(oldestEntry.at),
  };
}

async function loadClassificationRules({ repositories }: Runtime): Promise<ClassificationRules> {
  const excludedContacts = await repositories.settings.listExcludedContacts();
  return {
    excludedNumbers: new Set(excludedContacts.map((contact) => contact.phoneNumberE164)),
    workHours: await repositories.settings.listWorkHours(),
  };
}

/** Maps number keys to names. */
async function findContactNames(
  runtime: Runtime,
  callNumbers: CallNumber[],
): Promise<Map<string, string | null>> {
  const contactNames = new Map<string, string | null>();
  for (const numberKey of new Set(callNumbers.map(getNumberKey))) {
    if (numberKey !== '') contactNames.set(numberKey, await findContactName(runtime, numberKey));
  }
  return contactNames;
}

/**
 * Returns the rows to store for the calls in `sources` that are not imported yet. Run it and the
 * write in one `writeQueue` task, or a restore could add the same calls in between.
 */
export async function prepareCalls(runtime: Runtime, sources: CallSources): Promise<PreparedCalls> {
  const { clock, locale, repositories } = runtime;
  const history = await loadImportHistory(runtime, sources);
  const region = locale.getPhoneRegion();
  const { detectedCalls, manualCallKeys } = reconcileCalls(sources, history, region);

  const calls: Call[] = [];
  const callImports = manualCallKeys.map((sourceKey): CallImport => ({
    sourceKey,
    callId: null,
    entryWindow: null,
  }));
  if (detectedCalls.length === 0) return { calls, callImports };

  const contactNames = await findContactNames(runtime, detectedCalls);
  const rules = await loadClassificationRules(runtime);
  const clients = await repositories.tags.findClientsByNumber(
    detectedCalls.flatMap((call) => call.phoneNumberE164 ?? []),
  );

  for (const { sourceKey, entryWindow, startedAt, durationSec, ...fields } of detectedCalls) {
    const client = clients.get(getNumberKey(fields));
    const call = createCall({
      ...fields,
      ...createCallTimes(startedAt, durationSec, clock.getUtcOffsetMinutes(startedAt)),
      id: runtime.createId(),
      contactName: contactNames.get(getNumberKey(fields)) ?? null,
      tags: client ? [client] : [],
      source: 'auto',
      createdAt: clock.getTimeMs(),
    });
    calls.push({ ...call, ...classifyCall(call, rules) });
    callImports.push({ sourceKey, callId: call.id, entryWindow });
  }
  return { calls, callImports };
}
