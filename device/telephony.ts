import { SYNC_TASK_NAME } from '@/device/task-names';
import type { CallLog, PhoneEvents } from '@/lib/services';
import { phoneEventsModule } from '@/modules/phone-events';

export const phoneEvents: PhoneEvents = {
  listEvents: () => phoneEventsModule.listEvents(),
  acknowledgeEvents: (sequenceNumber) => phoneEventsModule.acknowledgeEvents(sequenceNumber),
  isCallActive: () => phoneEventsModule.isCallActive(),
  registerSyncTask: () => phoneEventsModule.registerSyncTask(SYNC_TASK_NAME),
  subscribeToEvents(listener) {
    const subscription = phoneEventsModule.addListener('onPhoneEvent', listener);
    return () => subscription.remove();
  },
};

export const callLog: CallLog = {
  listEntries: (sinceMs) => phoneEventsModule.listCallLogEntries(sinceMs),
};
