import { createListenerList } from '@/dev/fakes/listener-list';
import { isGranted } from '@/dev/fakes/phone-state';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { Clock, NotificationResponse, Notifications, Prompt, Reminder } from '@/lib/services';
import { addLocalDays, getTimeMsInZone, getToday } from '@/lib/time/local-time';

export interface FakeNotifications extends Notifications {
  emitResponse(response: NotificationResponse): void;
}

export function createFakeNotifications(store: PhoneStore, clock: Clock): FakeNotifications {
  const listeners = createListenerList<(response: NotificationResponse) => void>();

  function listOtherPrompts(callId: string): Prompt[] {
    return store.getState().visiblePrompts.filter((prompt) => prompt.callId !== callId);
  }

  // As on Android, the instant is fixed now and ignores a later time zone change.
  function scheduleNextOccurrence(reminder: Reminder): void {
    const today = getToday(clock);
    const isStillDueToday = getTimeMsInZone(today, reminder.time, clock) > clock.getTimeMs();
    const dueAt = getTimeMsInZone(
      addLocalDays(today, isStillDueToday ? 0 : 1),
      reminder.time,
      clock,
    );
    store.setState({ scheduledReminder: { reminder, dueAt } });
  }

  store.subscribe(function deliverDueReminder() {
    const { scheduledReminder, timeMs } = store.getState();
    if (!scheduledReminder || scheduledReminder.dueAt > timeMs) return;
    scheduleNextOccurrence(scheduledReminder.reminder);
    if (isGranted(store, 'notifications')) {
      store.setState({ visibleReminder: scheduledReminder.reminder });
    }
  });

  return {
    async showPrompt(prompt) {
      if (!isGranted(store, 'notifications')) return;
      store.setState({ visiblePrompts: [...listOtherPrompts(prompt.callId), prompt] });
    },
    listPromptCallIds: async () => store.getState().visiblePrompts.map((prompt) => prompt.callId),
    dismissPrompt: async (callId) => store.setState({ visiblePrompts: listOtherPrompts(callId) }),
    scheduleReminder: async (reminder) => scheduleNextOccurrence(reminder),
    cancelReminder: async () => store.setState({ scheduledReminder: null, visibleReminder: null }),
    takeLastTap() {
      const { lastTap } = store.getState();
      store.setState({ lastTap: null });
      return lastTap;
    },
    subscribeToResponses: listeners.addListener,

    emitResponse(response) {
      if (response.type !== 'prompt_action') {
        store.setState({ lastTap: response });
      }
      for (const listener of listeners.getListeners()) listener(response);
    },
  };
}
