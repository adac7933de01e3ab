import { createNotificationSync } from '@/lib/notifications/notification-sync';
import { applyPromptAction } from '@/lib/notifications/apply-prompt-action';
import type { Runtime } from '@/lib/runtime';
import type { PromptActionResponse, Services } from '@/lib/services';
import { createTaskQueue } from '@/lib/task-queue';
import { syncCalls } from '@/lib/tracking/sync-calls';

/** One per process. An entry point passes it to the background tasks and the root component. */
export interface Application {
  services: Services;
  /** Opens the database on first use. After a failure, the next call tries again. */
  getRuntime(): Promise<Runtime>;
  runSyncTask(): Promise<void>;
  runPromptActionTask(response: PromptActionResponse): Promise<void>;
}

async function openRuntime({ openRepositories, ...services }: Services): Promise<Runtime> {
  const repositories = await openRepositories();
  const syncNotifications = createNotificationSync({ ...services, repositories });

  // The write is committed by now, so a notification failure must not report it as failed.
  repositories.subscribeToWrites(() =>
    syncNotifications().catch((error) => services.logger.logError('syncNotifications', error)),
  );

  return {
    ...services,
    repositories,
    writeQueue: createTaskQueue(),
    syncQueue: createTaskQueue(),
    syncNotifications,
  };
}

export function createApplication(services: Services): Application {
  let runtimePromise: Promise<Runtime> | null = null;

  function getRuntime(): Promise<Runtime> {
    runtimePromise ??= openRuntime(services).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  return {
    services,
    getRuntime,
    async runSyncTask() {
      const runtime = await getRuntime();
      await syncCalls(runtime);
      // A reboot or a time zone change affects the reminder without writing anything.
      await runtime.syncNotifications();
    },
    async runPromptActionTask(response) {
      await applyPromptAction(await getRuntime(), response);
    },
  };
}
