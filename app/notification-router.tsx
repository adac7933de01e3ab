import { useEffect } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { openConfirmSheet, resetConfirmSheet } from '@/hooks/use-confirm-sheet';
import { useRuntime } from '@/hooks/use-runtime';
import type { NotificationResponse } from '@/lib/services';

/** Opens what a tapped notification leads to. Mount it once navigation is ready. */
export function NotificationRouter(): null {
  const { notifications } = useRuntime();
  const navigation = useAppNavigation();

  useEffect(() => resetConfirmSheet, []);
  useEffect(() => {
    function routeResponse(response: NotificationResponse | null): void {
      if (response?.type === 'prompt_tap') openConfirmSheet(response.callId);
      if (response?.type === 'reminder_tap') navigation.navigate('Review');
    }

    routeResponse(notifications.takeLastTap());
    return notifications.subscribeToResponses(() => routeResponse(notifications.takeLastTap()));
  }, [navigation, notifications]);

  return null;
}
