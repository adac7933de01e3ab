import { createFakeActivity } from '@/dev/fakes/fake-activity';
import type { FakeActivity } from '@/dev/fakes/fake-activity';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createFakeContacts } from '@/dev/fakes/fake-contacts';
import { createFakeFiles } from '@/dev/fakes/fake-files';
import type { FakeFiles } from '@/dev/fakes/fake-files';
import { createFakeNotifications } from '@/dev/fakes/fake-notifications';
import type { FakeNotifications } from '@/dev/fakes/fake-notifications';
import { createFakePermissions } from '@/dev/fakes/fake-permissions';
import type { FakePermissions } from '@/dev/fakes/fake-permissions';
import { createFakeCallLog, createFakePhoneEvents } from '@/dev/fakes/fake-telephony';
import type { FakePhoneEvents } from '@/dev/fakes/fake-telephony';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import { addFailureSwitches } from '@/dev/fakes/sql-js-connection';
import type { SystemDialogs } from '@/dev/fakes/system-dialogs';
import { openRepositories } from '@/lib/db/repositories';
import type { SqlConnection } from '@/lib/db/sql-connection';
import type { Services } from '@/lib/services';
import packageManifest from '@/package.json';

export interface FakeServices extends Services {
  activity: FakeActivity;
  files: FakeFiles;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  phoneEvents: FakePhoneEvents;
}

export function createFakeServices(
  store: PhoneStore,
  connection: SqlConnection,
  dialogs: SystemDialogs,
): FakeServices {
  const clock = createFakeClock(store);

  return {
    appVersion: packageManifest.version,
    createId: () => crypto.randomUUID(),
    async openRepositories() {
      if (store.getState().shouldFailDatabaseOpen) throw new Error('unable to open database file');
      return openRepositories(addFailureSwitches(connection, store));
    },
    activity: createFakeActivity(store),
    authenticator: {
      hasScreenLock: async () => store.getState().hasScreenLock,
      async authenticateUser() {
        const { authenticationCount, hasScreenLock, shouldAuthenticationSucceed } =
          store.getState();
        store.setState({ authenticationCount: authenticationCount + 1 });
        return hasScreenLock && shouldAuthenticationSucceed;
      },
    },
    callLog: createFakeCallLog(store),
    clock,
    contacts: createFakeContacts(store, dialogs),
    dateTimePicker: dialogs,
    files: createFakeFiles(store, dialogs),
    haptics: {
      playLightImpact: async () =>
        store.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    },
    locale: {
      getSettings: () => store.getState().localeSettings,
      getPhoneRegion: () => store.getState().simRegion,
    },
    logger: {
      logError: (operationName, error) =>
        store.setState(({ loggedErrors }) => ({
          loggedErrors: [...loggedErrors, `${operationName}: ${String(error)}`],
        })),
    },
    notifications: createFakeNotifications(store, clock),
    permissions: createFakePermissions(store),
    phoneEvents: createFakePhoneEvents(store),
  };
}
