import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { activity } from '@/device/activity';
import { authenticator } from '@/device/authenticator';
import { clock } from '@/device/clock';
import { contacts } from '@/device/contacts';
import { dateTimePicker } from '@/device/date-time-picker';
import { files } from '@/device/files';
import { haptics } from '@/device/haptics';
import { locale } from '@/device/locale';
import { logger } from '@/device/logger';
import { createNotifications } from '@/device/notifications';
import { permissions } from '@/device/permissions';
import { openSqliteConnection } from '@/device/sqlite-connection';
import { callLog, phoneEvents } from '@/device/telephony';
import { openRepositories } from '@/lib/db/repositories';
import type { SqlConnection } from '@/lib/db/sql-connection';
import type { Services } from '@/lib/services';

export function createDeviceServices(): Services {
  let connection: SqlConnection | null = null;

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createId: () => randomUUID(),
    async openRepositories() {
      // A retry reuses the handle: collecting a second one would close both (expo/expo#48999).
      connection ??= await openSqliteConnection();
      return openRepositories(connection);
    },
    activity,
    authenticator,
    callLog,
    clock,
    contacts,
    dateTimePicker,
    files,
    haptics,
    locale,
    logger,
    notifications: createNotifications(),
    permissions,
    phoneEvents,
  };
}
