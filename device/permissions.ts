import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Linking } from 'react-native';
import { createChannels, isPromptChannelDisabled } from '@/device/notification-channels';
import type { PermissionName, Permissions, PermissionStatus } from '@/lib/services';
import { phoneEventsModule } from '@/modules/phone-events';

const MANIFEST_NAMES = {
  phoneState: 'android.permission.READ_PHONE_STATE',
  callLog: 'android.permission.READ_CALL_LOG',
  contacts: 'android.permission.READ_CONTACTS',
};

const BATTERY_SETTINGS_ACTION = 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS';

// `granted` is the runtime permission of Android 13, and `status` also covers the app's switch in
// the system settings. Earlier versions have only the switch, and report `canAskAgain: false`.
async function getNotificationStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) return 'denied';
  if (status !== 'granted' || (await isPromptChannelDisabled())) return 'blocked';
  return 'granted';
}

// Expo's permission service stores a permanent denial, which `PermissionsAndroid.check` cannot see.
async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'notifications') return getNotificationStatus();
  const { granted, canAskAgain } = await phoneEventsModule.getPermission(MANIFEST_NAMES[name]);
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export const permissions: Permissions = {
  async getStatuses() {
    const [phoneState, callLog, notifications, contacts] = await Promise.all([
      getStatus('phoneState'),
      getStatus('callLog'),
      getStatus('notifications'),
      getStatus('contacts'),
    ]);
    return { phoneState, callLog, notifications, contacts };
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      // Expo requires a channel before it can show Android 13's permission dialog.
      await createChannels();
      await requestPermissionsAsync();
    } else {
      await phoneEventsModule.requestPermission(MANIFEST_NAMES[name]);
    }
    return getStatus(name);
  },
  openAppSettings: () => Linking.openSettings(),
  // Some manufacturers remove this screen. The app's own settings have a Battery entry too.
  openBatterySettings: () =>
    Linking.sendIntent(BATTERY_SETTINGS_ACTION).catch(() => Linking.openSettings()),
};
