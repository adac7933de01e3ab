import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getPresentedNotificationsAsync,
  registerTaskAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { logger } from '@/device/logger';
import {
  createChannels,
  PROMPT_CHANNEL_ID,
  REMINDER_CHANNEL_ID,
} from '@/device/notification-channels';
import {
  getPromptIdentifier,
  parseCallId,
  REMINDER_IDENTIFIER,
} from '@/device/notification-identifiers';
import { observeResponses } from '@/device/notification-responses';
import { PROMPT_ACTION_TASK_NAME } from '@/device/task-names';
import { PROMPT_ACTIONS } from '@/lib/notifications/prompt-actions';
import type { Notifications, Prompt, Reminder } from '@/lib/services';

const PROMPT_CATEGORY_ID = 'prompt';

// Without a handler, Expo drops a notification that is raised in the foreground.
function enableForegroundNotifications(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
    handleError: (_identifier, error) => logger.logError('handleNotification', error),
  });
}

async function registerPromptActions(): Promise<void> {
  await registerTaskAsync(PROMPT_ACTION_TASK_NAME);
  await setNotificationCategoryAsync(
    PROMPT_CATEGORY_ID,
    PROMPT_ACTIONS.map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      options: { opensAppToForeground: false },
    })),
  );
}

async function showPrompt({ callId, title, body, hasActions }: Prompt): Promise<void> {
  // Expo reports no error for a missing channel, category or task, so each prompt awaits all three.
  await Promise.all([createChannels(), registerPromptActions()]);
  await scheduleNotificationAsync({
    identifier: getPromptIdentifier(callId),
    content: hasActions ? { title, body, categoryIdentifier: PROMPT_CATEGORY_ID } : { title, body },
    trigger: { channelId: PROMPT_CHANNEL_ID },
  });
}

async function listPromptCallIds(): Promise<string[]> {
  const notifications = await getPresentedNotificationsAsync();
  return notifications
    .map(({ request }) => parseCallId(request.identifier))
    .filter((callId) => callId !== null);
}

async function scheduleReminder({ time, title, body }: Reminder): Promise<void> {
  await createChannels();
  await scheduleNotificationAsync({
    identifier: REMINDER_IDENTIFIER,
    content: { title, body },
    trigger: {
      type: SchedulableTriggerInputTypes.DAILY,
      channelId: REMINDER_CHANNEL_ID,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });
}

async function cancelReminder(): Promise<void> {
  await cancelScheduledNotificationAsync(REMINDER_IDENTIFIER);
  await dismissNotificationAsync(REMINDER_IDENTIFIER);
}

export function createNotifications(): Notifications {
  enableForegroundNotifications();
  return {
    showPrompt,
    listPromptCallIds,
    dismissPrompt: (callId) => dismissNotificationAsync(getPromptIdentifier(callId)),
    scheduleReminder,
    cancelReminder,
    ...observeResponses(),
  };
}
