import { applyScenario } from '@/dev/data/scenario';
import { createFakePhone } from '@/dev/fakes/fake-phone';
import { isGranted } from '@/dev/fakes/phone-state';
import { createScriptedDialogs } from '@/dev/fakes/system-dialogs';
import { createCallTimes } from '@/lib/calls/call';
import type { Call } from '@/lib/calls/call';
import { markUserModified, setCallStatus } from '@/lib/calls/call-transitions';
import type { SqlConnection } from '@/lib/db/sql-connection';
import { HOUR_MS } from '@/lib/time/local-time';
import { importEarlierCalls } from '@/lib/tracking/import-earlier-calls';
import type { Action, UserAction } from '@/test/lib/tracking/exactly-once/arbitraries';
import { createCallModel } from '@/test/lib/tracking/exactly-once/call-model';
import { createFaultInjector } from '@/test/lib/tracking/exactly-once/fault-injector';
import { listStoredCalls } from '@/test/support/create-test-phone';

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Changes every field by which a sync could recognize the call. */
function editCall(call: Call): Call {
  const times = createCallTimes(call.startedAt - HOUR_MS, 77, call.utcOffsetMinutes);
  return {
    ...call,
    ...times,
    phoneNumberE164: null,
    rawNumber: '411',
    note: 'Edited',
    isPromptPending: false,
  };
}

function decideCall(call: Call): Call {
  return setCallStatus(call, 'not_billable');
}

/** Creates a phone that has finished setup. Each `runAction` ends by checking every invariant. */
export async function createSimulation(connection: SqlConnection) {
  const model = createCallModel();
  const faults = createFaultInjector(connection);
  const phone = createFakePhone(faults.connection, createScriptedDialogs());
  const { clock, contacts, notifications, permissions, phoneEvents } = phone.services;
  /** Whether both permissions are granted, and a complete sync has seen that. */
  let isFullyTracking = true;

  const { showPrompt } = notifications;
  notifications.showPrompt = (prompt) => {
    model.recordPrompt(prompt.callId);
    return showPrompt(prompt);
  };
  faults.addStopPoint(phoneEvents, 'listEvents');
  faults.addStopPoint(phoneEvents, 'acknowledgeEvents');
  faults.addStopPoint(contacts, 'findContactName');
  faults.addStopPoint(notifications, 'showPrompt');
  await applyScenario(phone, {});

  async function runUserAction({ type, callIndex }: UserAction) {
    const runtime = await phone.getRuntime();
    const storedCalls = await listStoredCalls(phone);
    model.assertNoCallStoredTwice(storedCalls);
    const call = storedCalls.at(-1 - callIndex);
    if (!call) return;

    if (type === 'delete') {
      await runtime.repositories.calls.deleteCalls([call.id]);
      model.recordDeletion(call.id);
    } else {
      const updateCall = type === 'edit' ? editCall : decideCall;
      const changedCall = markUserModified(updateCall(call), runtime.clock.getTimeMs());
      await runtime.writeQueue.runTask(() => runtime.repositories.calls.saveCalls([changedCall]));
      model.recordUserChange(changedCall);
    }
  }

  /** Returns true if `action` included a sync that ran to its end. */
  async function applyAction(action: Action): Promise<boolean> {
    switch (action.type) {
      case 'sync':
        await phone.runSyncTask();
        return true;
      case 'overlapping_syncs':
        await Promise.all([
          phone.runSyncTask(),
          runUserAction(action.userAction),
          phone.runSyncTask(),
        ]);
        return true;
      case 'failed_write':
        return faults.runWithFailedWrite(action.writeIndex, phone.runSyncTask);
      case 'process_stop':
        return faults
          .runWithProcessStop(action.operationIndex, phone.runSyncTask)
          .finally(phone.stopApp);
      case 'reboot':
        await phone.rebootPhone();
        return true;
      case 'import':
        if (isGranted(phone.store, 'callLog'))
          await importEarlierCalls(await phone.getRuntime(), 7);
        return false;
      case 'set_permission':
        permissions.setStatus(action.name, action.status);
        return false;
      default:
        await runUserAction(action);
        return false;
    }
  }

  async function runAction(action: Action) {
    const startedAt = clock.getTimeMs();
    const hasSynced = await applyAction(action);

    const storedCalls = await listStoredCalls(phone);
    model.assertNoCallStoredTwice(storedCalls);
    model.assertUserChangesKept(storedCalls);
    model.assertNoDecidedCallPrompted(await notifications.listPromptCallIds());

    if (!isGranted(phone.store, 'phoneState') || !isGranted(phone.store, 'callLog')) {
      isFullyTracking = false;
      model.clearExpectedCalls();
    } else if (hasSynced && !(await phoneEvents.isCallActive())) {
      isFullyTracking = true;
      model.assertExpectedCallsStored(startedAt);
    }
  }

  return { phone, model, runAction, isFullyTracking: () => isFullyTracking };
}
