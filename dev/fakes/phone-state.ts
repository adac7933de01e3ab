import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type {
  CallLogEntry,
  Contact,
  LocaleSettings,
  NotificationResponse,
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
  PhoneEvent,
  Prompt,
  Reminder,
} from '@/lib/services';
import type { Appearance } from '@/lib/settings/settings';

export interface FakeCallLogEntry extends CallLogEntry {
  /** Android writes an entry some time after hang-up. */
  visibleAt: number;
}

/** What the simulated phone holds outside the app's process. It is serializable as JSON. */
export interface PhoneState {
  timeMs: number;
  timeZone: string;
  simRegion: string | null;
  localeSettings: LocaleSettings;
  contacts: Contact[];

  permissions: PermissionStatuses;
  /** What the user answers in each system permission dialog. */
  permissionAnswers: PermissionStatuses;
  openedSettingsScreens: ('app' | 'battery')[];

  journal: PhoneEvent[];
  lastSequenceNumber: number;
  bootCount: number;
  isCallActive: boolean;
  isSyncTaskRegistered: boolean;
  callLogEntries: FakeCallLogEntry[];

  visiblePrompts: Prompt[];
  visibleReminder: Reminder | null;
  scheduledReminder: { reminder: Reminder; dueAt: number } | null;
  lastTap: NotificationResponse | null;

  appState: 'foreground' | 'background' | 'stopped';
  appearance: Appearance;
  isScreenCaptureBlocked: boolean;
  hasScreenLock: boolean;
  shouldAuthenticationSucceed: boolean;
  authenticationCount: number;
  hapticCount: number;
  loggedErrors: string[];

  shouldFailDatabaseOpen: boolean;
  shouldFailDatabaseReads: boolean;
  shouldFailDatabaseWrites: boolean;
  shouldFailFileWrites: boolean;
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return { phoneState: status, callLog: status, notifications: status, contacts: status };
}

/** The default is a US phone on Tuesday 9 March 2027 at 10:00, with the app newly installed. */
export function createPhoneStore(overrides: Partial<PhoneState> = {}): PhoneStore {
  return createStore<PhoneState>(() => ({
    timeMs: Date.parse('2027-03-09T10:00:00-05:00'),
    timeZone: 'America/New_York',
    simRegion: 'US',
    localeSettings: {
      languageTag: 'en-US',
      currency: 'USD',
      decimalSeparator: '.',
      uses24HourClock: false,
      firstWeekday: 0,
    },
    contacts: [],
    permissions: createPermissionStatuses('denied'),
    permissionAnswers: createPermissionStatuses('granted'),
    openedSettingsScreens: [],
    journal: [],
    lastSequenceNumber: 0,
    bootCount: 1,
    isCallActive: false,
    isSyncTaskRegistered: false,
    callLogEntries: [],
    visiblePrompts: [],
    visibleReminder: null,
    scheduledReminder: null,
    lastTap: null,
    appState: 'stopped',
    appearance: 'system',
    isScreenCaptureBlocked: false,
    hasScreenLock: true,
    shouldAuthenticationSucceed: true,
    authenticationCount: 0,
    hapticCount: 0,
    loggedErrors: [],
    shouldFailDatabaseOpen: false,
    shouldFailDatabaseReads: false,
    shouldFailDatabaseWrites: false,
    shouldFailFileWrites: false,
    ...overrides,
  }));
}

export function isGranted(store: PhoneStore, name: PermissionName): boolean {
  return store.getState().permissions[name] === 'granted';
}
