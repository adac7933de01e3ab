import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries } from '@/hooks/query-client';
import { SAVE_FAILURE_MESSAGE } from '@/hooks/use-action';
import { useRuntime } from '@/hooks/use-runtime';
import { showErrorToast } from '@/hooks/use-toast';
import type { Application } from '@/lib/application';

function reportSyncFailure(error: unknown): void {
  showErrorToast(error, 'Couldn’t check for new calls — check storage');
}

/** Connects the open app to writes, phone events, prompt actions and returns to the foreground. */
export function useAppLifecycle(application: Application): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();

  useEffect(() => {
    const { activity, files, logger, notifications, phoneEvents, repositories } = runtime;

    function startRefresh(): void {
      void refreshQueries(queryClient);
    }

    function startSync(): void {
      application.runSyncTask().catch(reportSyncFailure);
    }

    const unsubscribeFunctions = [
      repositories.subscribeToWrites(startRefresh),
      phoneEvents.subscribeToEvents(startSync),
      activity.subscribeToForegroundChanges((isForeground) => {
        if (!isForeground) return;
        startRefresh();
        startSync();
      }),
      notifications.subscribeToResponses((response) => {
        if (response.type !== 'prompt_action') return;
        application
          .runPromptActionTask(response)
          .catch((error) => showErrorToast(error, SAVE_FAILURE_MESSAGE));
      }),
    ];

    phoneEvents.registerSyncTask().catch(reportSyncFailure);
    files.deleteOldFiles().catch((error) => logger.logError('deleteOldFiles', error));
    startSync();

    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [application, queryClient, runtime]);
}
