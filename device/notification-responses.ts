import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import type { NotificationResponse as ExpoResponse } from 'expo-notifications';
import { parseResponse } from '@/device/notification-identifiers';
import type { NotificationResponse, Notifications } from '@/lib/services';

/**
 * Listens for the lifetime of the JavaScript runtime, which can span several activities. It keeps
 * the last tap itself, because a later press on any action overwrites Expo's last response.
 */
export function observeResponses(): Pick<Notifications, 'takeLastTap' | 'subscribeToResponses'> {
  const listeners = new Set<(response: NotificationResponse) => void>();
  let lastTap: NotificationResponse | null = null;

  function handleResponse(expoResponse: ExpoResponse): void {
    clearLastNotificationResponse();
    const response = parseResponse(expoResponse);
    if (!response) return;
    if (response.type !== 'prompt_action') lastTap = response;
    for (const listener of [...listeners]) listener(response);
  }

  addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return {
    takeLastTap() {
      const tap = lastTap;
      lastTap = null;
      return tap;
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
