import { createListenerList } from '@/dev/fakes/listener-list';
import { isGranted } from '@/dev/fakes/phone-state';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { CallLog, PhoneEvent, PhoneEvents } from '@/lib/services';

/** By default a broadcast happens now, and the uptime follows the wall clock. */
export type Broadcast = Pick<PhoneEvent, 'state'> & Partial<Omit<PhoneEvent, 'sequenceNumber'>>;

export interface FakePhoneEvents extends PhoneEvents {
  /** Does what the Kotlin receiver does. Android delivers nothing without the permission. */
  receiveBroadcast(broadcast: Broadcast): void;
}

export function createFakePhoneEvents(store: PhoneStore): FakePhoneEvents {
  const listeners = createListenerList<() => void>();

  return {
    listEvents: async () => store.getState().journal,
    async acknowledgeEvents(sequenceNumber) {
      store.setState(({ journal }) => ({
        journal: journal.filter((event) => event.sequenceNumber > sequenceNumber),
      }));
    },
    isCallActive: async () => store.getState().isCallActive,
    registerSyncTask: async () => store.setState({ isSyncTaskRegistered: true }),
    subscribeToEvents: listeners.addListener,

    receiveBroadcast(broadcast) {
      store.setState({ isCallActive: broadcast.state !== 'idle' });
      if (!isGranted(store, 'phoneState')) return;

      const { journal, lastSequenceNumber, timeMs, bootCount } = store.getState();
      const at = broadcast.at ?? timeMs;
      const event: PhoneEvent = {
        ...broadcast,
        sequenceNumber: lastSequenceNumber + 1,
        at,
        elapsedRealtimeMs: broadcast.elapsedRealtimeMs ?? at,
        bootCount: broadcast.bootCount ?? bootCount,
      };
      store.setState({ journal: [...journal, event], lastSequenceNumber: event.sequenceNumber });
      for (const listener of listeners.getListeners()) listener();
    },
  };
}

export function createFakeCallLog(store: PhoneStore): CallLog {
  return {
    async listEntries(sinceMs) {
      if (!isGranted(store, 'callLog')) return [];
      const { callLogEntries, timeMs } = store.getState();
      return callLogEntries
        .filter((entry) => entry.at >= sinceMs && entry.visibleAt <= timeMs)
        .map(({ visibleAt, ...entry }) => entry)
        .sort((first, second) => first.at - second.at);
    },
  };
}
