import type { PhoneState, PhoneStore } from '@/dev/fakes/phone-state';
import type { PermissionName, Permissions, PermissionStatus } from '@/lib/services';

export interface FakePermissions extends Permissions {
  /** Does what the user does in the system settings. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
}

export function createFakePermissions(store: PhoneStore): FakePermissions {
  function setStatus(name: PermissionName, status: PermissionStatus): void {
    store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
  }

  async function openSettings(screen: PhoneState['openedSettingsScreens'][number]): Promise<void> {
    store.setState((state) => ({
      openedSettingsScreens: [...state.openedSettingsScreens, screen],
    }));
  }

  return {
    getStatuses: async () => store.getState().permissions,
    async requestPermission(name) {
      const { permissions, permissionAnswers } = store.getState();
      // Android shows no dialog for a granted or permanently denied permission.
      if (permissions[name] === 'denied') setStatus(name, permissionAnswers[name]);
      return store.getState().permissions[name];
    },
    openAppSettings: () => openSettings('app'),
    openBatterySettings: () => openSettings('battery'),
    setStatus,
  };
}
