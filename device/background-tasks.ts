import type { NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { parseResponse } from '@/device/notification-identifiers';
import { PROMPT_ACTION_TASK_NAME, SYNC_TASK_NAME } from '@/device/task-names';
import type { Application } from '@/lib/application';

/**
 * Must run while the entry module is evaluated, because a background task mounts no component.
 * Neither task rejects: expo-task-manager would print the error, with any SQL parameters in it.
 */
export function defineBackgroundTasks(application: Application): void {
  const { logger } = application.services;

  defineTask(SYNC_TASK_NAME, () =>
    application.runSyncTask().catch((error) => logger.logError('runSyncTask', error)),
  );

  defineTask<NotificationTaskPayload>(PROMPT_ACTION_TASK_NAME, async ({ data }) => {
    const response = 'actionIdentifier' in data ? parseResponse(data) : null;
    if (response?.type !== 'prompt_action') return;
    await application
      .runPromptActionTask(response)
      .catch((error) => logger.logError('runPromptActionTask', error));
  });
}
