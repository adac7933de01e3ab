import { setLocalization } from '@/test/device/mocks/expo-localization';
import { buildExpoResponse, mockExpoNotifications } from '@/test/device/mocks/expo-notifications';
import { mockOpenDatabase, setSqliteBackend } from '@/test/device/mocks/expo-sqlite';
import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import path from 'node:path';
import type { NotificationPermissionsStatus } from 'expo-notifications';
import { defineBackgroundTasks } from '@/device/background-tasks';
import { createDeviceServices } from '@/device/device-services';
import { createApplication } from '@/lib/application';
import { openRepositories } from '@/lib/db/repositories';
import { createTestConnection } from '@/test/support/create-test-phone';

/** Tuesday at 10:00 in New York. */
const CALL_START_MS = Date.parse('2027-03-02T15:00:00Z');
const CALL_END_MS = CALL_START_MS + 120_000;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const mockTasks = new Map<string, (body: { data: object }) => Promise<void>>();

jest.mock('expo-task-manager', () => ({
  defineTask: (taskName: string, task: () => Promise<void>) => mockTasks.set(taskName, task),
}));
// Only Metro can compile the stylesheet.
jest.mock('@/global.css', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'call-1' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
// The background tasks call none of these.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-contacts/legacy', () => ({}));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-haptics', () => ({}));
jest.mock('expo-local-authentication', () => ({}));
jest.mock('expo-print', () => ({}));
jest.mock('expo-screen-capture', () => ({}));
jest.mock('expo-sharing', () => ({}));

async function runTask(taskName: string | undefined, data: object = {}) {
  const task = mockTasks.get(taskName ?? '');
  if (!task) throw new Error(`taskName must name a defined task, received ${taskName}`);
  await task({ data });
}

/** Sets the mocks to an idle phone with setup done and every permission granted. */
async function setUpPhone() {
  const connection = await createTestConnection();
  const repositories = await openRepositories(connection);
  await repositories.settings.updateSettings({ setupDone: true });
  setSqliteBackend(connection);
  setLocalization();
  jest.spyOn(Date, 'now').mockReturnValue(CALL_START_MS - 60_000);
  mockPhoneEventsModule.getPermission.mockResolvedValue(GRANTED);
  mockPhoneEventsModule.getUtcOffsetMs.mockReturnValue(-18_000_000);
  mockPhoneEventsModule.findContactName.mockResolvedValue('Dana Whitfield');
  mockPhoneEventsModule.isCallActive.mockResolvedValue(false);
  mockPhoneEventsModule.listEvents.mockResolvedValue([]);
  mockPhoneEventsModule.listCallLogEntries.mockResolvedValue([]);
  mockExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  mockExpoNotifications.getPermissionsAsync.mockResolvedValue(
    GRANTED as NotificationPermissionsStatus,
  );
  return { connection, repositories };
}

/** Runs the sync task once to start tracking, and again after a 2-minute outgoing call. */
async function trackCall() {
  await runTask('sync-calls');
  mockPhoneEventsModule.listEvents.mockResolvedValue([
    { sequenceNumber: 1, state: 'offhook', at: CALL_START_MS, elapsedRealtimeMs: 0, bootCount: 1 },
    { sequenceNumber: 2, state: 'idle', at: CALL_END_MS, elapsedRealtimeMs: 120_000, bootCount: 1 },
  ]);
  mockPhoneEventsModule.listCallLogEntries.mockResolvedValue([
    { type: 2, at: CALL_START_MS, durationSec: 120, number: '2025550143' },
  ]);
  jest.spyOn(Date, 'now').mockReturnValue(CALL_END_MS + 10_000);
  await runTask('sync-calls');
}

function pressBillable() {
  const registeredTaskName = mockExpoNotifications.registerTaskAsync.mock.lastCall?.[0];
  return runTask(registeredTaskName, buildExpoResponse('prompt-call-1', 'billable'));
}

function startProcess() {
  const application = createApplication(createDeviceServices());
  defineBackgroundTasks(application);
  return application;
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test('index.ts runs both tasks without evaluating a screen, exceljs, zod or date-fns format', async () => {
  const { repositories } = await setUpPhone();

  await import('@/index');
  await trackCall();
  await pressBillable();

  const uiModulePaths = Object.keys(require.cache)
    .map((modulePath) => path.relative(process.cwd(), modulePath))
    .filter((modulePath) =>
      /^(app|components|hooks)\/|exceljs|@react-navigation|\/zod\/|date-fns\/format\./.test(
        modulePath,
      ),
    );
  expect(uiModulePaths).toEqual(['app/register-app.tsx']);
  expect(await repositories.calls.listCallsById(['call-1'])).toMatchObject([
    { status: 'billable', phoneNumberE164: '+12025550143', durationSec: 120 },
  ]);
});

test('registers the sync task under the name that is defined', async () => {
  await startProcess().services.phoneEvents.registerSyncTask();

  expect(mockPhoneEventsModule.registerSyncTask).toHaveBeenCalledWith('sync-calls');
  expect(mockTasks.has('sync-calls')).toBe(true);
});

test('the sync task posts the prompt and schedules the reminder before it ends', async () => {
  await setUpPhone();
  startProcess();

  await trackCall();

  const requests = mockExpoNotifications.scheduleNotificationAsync.mock.calls.flat();
  expect(requests.map(({ content }) => content.title).sort()).toEqual([
    'Billable? Dana Whitfield',
    'Close off your day',
  ]);
});

test('the sync task acknowledges the events that it stored', async () => {
  await setUpPhone();
  startProcess();

  await trackCall();

  expect(mockPhoneEventsModule.acknowledgeEvents).toHaveBeenLastCalledWith(2);
});

test.each([
  ['a tap on the body', buildExpoResponse('prompt-call-1')],
  ['a payload that is not a response', { notification: null, data: {} }],
])('the prompt action task ignores %s', async (_title, payload) => {
  startProcess();

  await runTask('apply-prompt-action', payload);

  expect(mockOpenDatabase).not.toHaveBeenCalled();
});

test.each(['sync-calls', 'apply-prompt-action'])(
  'the task %s logs a failure instead of rejecting',
  async (taskName) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    mockOpenDatabase.mockRejectedValue(new Error('unable to open database file'));
    startProcess();

    await runTask(taskName, buildExpoResponse('prompt-call-1', 'billable'));

    expect(consoleError).toHaveBeenCalledTimes(1);
  },
);

test('a retry after a failed migration reuses the database handle', async () => {
  const { connection } = await setUpPhone();
  await connection.executeStatement('PRAGMA user_version = 999', []);
  const application = startProcess();

  await expect(application.getRuntime()).rejects.toThrow('user_version');
  await expect(application.getRuntime()).rejects.toThrow('user_version');

  expect(mockOpenDatabase).toHaveBeenCalledTimes(1);
});
