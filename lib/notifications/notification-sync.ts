import { createReminder } from '@/lib/notifications/reminder';
import type { Runtime } from '@/lib/runtime';
import { createTaskQueue } from '@/lib/task-queue';

type Dependencies = Pick<Runtime, 'clock' | 'notifications' | 'repositories'>;

/** Returns a function that makes the prompts and the reminder match the database. */
export function createNotificationSync({
  clock,
  notifications,
  repositories,
}: Dependencies): () => Promise<void> {
  const queue = createTaskQueue();
  let scheduledReminderKey: string | null = null;

  async function dismissObsoletePrompts(): Promise<void> {
    const callIds = await notifications.listPromptCallIds();
    const calls = await repositories.calls.listCallsById(callIds);
    for (const callId of callIds) {
      const call = calls.find(({ id }) => id === callId);
      // After an edit, the prompt's duration and amount are no longer what Billable would bill.
      const isCurrent = call?.status === 'pending' && !call.isUserModified;
      if (!isCurrent) await notifications.dismissPrompt(callId);
    }
  }

  // Android fixes a daily trigger's text and next instant when it is scheduled.
  async function rescheduleReminder(): Promise<void> {
    const settings = await repositories.settings.getSettings();
    const reminder = createReminder(settings, await repositories.callLists.getCallCounts());
    const reminderKey = JSON.stringify([reminder, clock.getTimeZone()]);
    if (reminderKey === scheduledReminderKey) return;

    scheduledReminderKey = null;
    await (reminder ? notifications.scheduleReminder(reminder) : notifications.cancelReminder());
    scheduledReminderKey = reminderKey;
  }

  return () =>
    queue.runTask(async () => {
      await rescheduleReminder();
      await dismissObsoletePrompts();
    });
}
