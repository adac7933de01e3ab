import { mockExpoNotifications as expo } from '@/test/device/mocks/expo-notifications';
import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import type { NotificationChannel, NotificationPermissionsStatus } from 'expo-notifications';
import { Linking } from 'react-native';
import { permissions } from '@/device/permissions';

function setNotificationPermission(status: string, granted: boolean, canAskAgain: boolean) {
  const response = { status, granted, canAskAgain } as NotificationPermissionsStatus;
  expo.getPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockPhoneEventsModule.getPermission.mockResolvedValue({ granted: true, canAskAgain: true });
  setNotificationPermission('granted', true, true);
});

test('distinguishes granted, denied and blocked permissions', async () => {
  const responses: Record<string, object> = {
    'android.permission.READ_PHONE_STATE': { granted: true, canAskAgain: true },
    'android.permission.READ_CALL_LOG': { granted: false, canAskAgain: true },
    'android.permission.READ_CONTACTS': { granted: false, canAskAgain: false },
  };
  mockPhoneEventsModule.getPermission.mockImplementation(async (name: string) => responses[name]);

  expect(await permissions.getStatuses()).toEqual({
    phoneState: 'granted',
    callLog: 'denied',
    contacts: 'blocked',
    notifications: 'granted',
  });
});

test.each([
  ['not yet requested on Android 13', 'denied', 'denied', false, true],
  ['denied twice, or switched off before Android 13', 'blocked', 'denied', false, false],
  ['permitted but switched off', 'blocked', 'denied', true, true],
])(
  'reports notifications %s as %s',
  async (_title, expectedStatus, status, granted, canAskAgain) => {
    setNotificationPermission(status, granted, canAskAgain);

    expect((await permissions.getStatuses()).notifications).toBe(expectedStatus);
  },
);

test.each([
  ['NONE', 'blocked'],
  ['DEFAULT', 'granted'],
] as const)('reports a prompt channel of importance %s as %s', async (level, expectedStatus) => {
  const channel = { importance: expo.AndroidImportance[level] } as NotificationChannel;
  expo.getNotificationChannelAsync.mockResolvedValue(channel);

  expect((await permissions.getStatuses()).notifications).toBe(expectedStatus);
});

test.each([
  ['phoneState', 'android.permission.READ_PHONE_STATE'],
  ['callLog', 'android.permission.READ_CALL_LOG'],
  ['contacts', 'android.permission.READ_CONTACTS'],
] as const)('requests %s as %s', async (name, expectedManifestName) => {
  const status = await permissions.requestPermission(name);

  expect(mockPhoneEventsModule.requestPermission).toHaveBeenCalledWith(expectedManifestName);
  expect(status).toBe('granted');
});

test('creates the channels before it requests the notification permission', async () => {
  const callOrder: string[] = [];
  expo.setNotificationChannelAsync.mockImplementation(async (channelId) => {
    callOrder.push(channelId);
    return null;
  });
  expo.requestPermissionsAsync.mockImplementation(() => {
    callOrder.push('request');
    return expo.getPermissionsAsync();
  });

  await permissions.requestPermission('notifications');

  expect(callOrder).toEqual(['prompts', 'reminders', 'request']);
});

test('opens the battery optimization settings', async () => {
  jest.mocked(Linking.sendIntent).mockResolvedValue();

  await permissions.openBatterySettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  );
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test('opens the app settings on a phone with no battery optimization screen', async () => {
  jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

  await permissions.openBatterySettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
