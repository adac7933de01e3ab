// Import this file before the adapter under test.
import * as ExpoNotifications from 'expo-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

export const mockExpoNotifications = jest.mocked(ExpoNotifications);

export function buildExpoNotification(identifier: string) {
  return { request: { identifier } } as ExpoNotifications.Notification;
}

/** Without `actionIdentifier`, the response is a tap on the notification's body. */
export function buildExpoResponse(
  identifier: string,
  actionIdentifier: string = ExpoNotifications.DEFAULT_ACTION_IDENTIFIER,
): ExpoNotifications.NotificationResponse {
  return { actionIdentifier, notification: buildExpoNotification(identifier) };
}
