import type { Repositories } from '@/lib/db/repositories';
import type { Appearance } from '@/lib/settings/settings';
import type { LocalDate, LocalTime, Weekday } from '@/lib/time/local-time';

export type Unsubscribe = () => void;

/** One `PHONE_STATE` broadcast, as the journal stores it. */
export interface PhoneEvent {
  /** Starts at 1 and keeps increasing across acknowledgements and reboots. */
  sequenceNumber: number;
  state: 'ringing' | 'offhook' | 'idle';
  number?: string;
  /** Wall-clock time in epoch milliseconds. */
  at: number;
  elapsedRealtimeMs: number;
  bootCount: number;
}

export interface PhoneEvents {
  /** Returns the unacknowledged events, oldest first. */
  listEvents(): Promise<PhoneEvent[]>;
  /** Removes the events up to and including `sequenceNumber` from the journal. */
  acknowledgeEvents(sequenceNumber: number): Promise<void>;
  isCallActive(): Promise<boolean>;
  /** Asks Android to run the sync task after each call, reboot and time zone change. */
  registerSyncTask(): Promise<void>;
  subscribeToEvents(listener: () => void): Unsubscribe;
}

export interface CallLogEntry {
  /** A value of Android's `CallLog.Calls.TYPE`. */
  type: number;
  /** `CallLog.Calls.DATE` in epoch milliseconds; it precedes the ringing. */
  at: number;
  durationSec: number;
  /** Empty when the number is withheld. */
  number: string;
}

export interface CallLog {
  /** Returns the entries dated `sinceMs` or later, oldest first; none without the permission. */
  listEntries(sinceMs: number): Promise<CallLogEntry[]>;
}

export interface Prompt {
  callId: string;
  title: string;
  body: string;
  hasActions: boolean;
}

export interface Reminder {
  time: LocalTime;
  title: string;
  body: string;
}

export type PromptAction = 'billable' | 'not_billable' | 'later';

export interface PromptActionResponse {
  type: 'prompt_action';
  callId: string;
  action: PromptAction;
}

export type NotificationResponse =
  PromptActionResponse | { type: 'prompt_tap'; callId: string } | { type: 'reminder_tap' };

export interface Notifications {
  /** Replaces the prompt for the same `callId`, if one is showing. */
  showPrompt(prompt: Prompt): Promise<void>;
  /** Returns the call ids of the prompts that are showing. */
  listPromptCallIds(): Promise<string[]>;
  dismissPrompt(callId: string): Promise<void>;
  /** Replaces the daily reminder. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Cancels the daily reminder, and dismisses it if it is showing. */
  cancelReminder(): Promise<void>;
  /** Returns the last tap on a notification's body, such as one that launched the app, once. */
  takeLastTap(): NotificationResponse | null;
  /** By the time `listener` is called for a tap, `takeLastTap` returns it. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}

export interface Contact {
  name: string;
  /** As the address book stores them, not normalized. */
  numbers: string[];
}

export interface Contacts {
  /** Returns null for an unknown number and without the permission. */
  findContactName(number: string): Promise<string | null>;
  /** Needs the contacts permission. Returns null when the user cancels. */
  pickContact(): Promise<Contact | null>;
}

export type PermissionName = 'phoneState' | 'callLog' | 'notifications' | 'contacts';
/** `blocked` is a permanent denial, which only the system settings can undo. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface Permissions {
  getStatuses(): Promise<PermissionStatuses>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Writes to the cache directory, replacing a file named `fileName`. Returns the file's URI. */
  writeFile(fileName: string, content: Uint8Array | string): Promise<string>;
  /** Renders `html` to a PDF in the cache directory. Returns the file's URI. */
  writePdf(fileName: string, html: string): Promise<string>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the files that earlier exports, backups and restores left in the cache directory. */
  deleteOldFiles(): Promise<void>;
}

/** Each method returns null when the user cancels. */
export interface DateTimePicker {
  pickDate(initialDate: LocalDate): Promise<LocalDate | null>;
  pickTime(initialTime: LocalTime): Promise<LocalTime | null>;
}

export interface Clock {
  getTimeMs(): number;
  /** Returns an IANA name, such as `America/New_York`. */
  getTimeZone(): string;
  /** Returns the current time zone's offset at `timeMs`, positive east of Greenwich. */
  getUtcOffsetMinutes(timeMs: number): number;
  waitForDuration(durationMs: number): Promise<void>;
}

export interface LocaleSettings {
  languageTag: string;
  /** An ISO 4217 code. */
  currency: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface Locale {
  getSettings(): LocaleSettings;
  /** Returns the uppercase ISO 3166 region of the SIM, else the network, else the language. */
  getPhoneRegion(): string | null;
}

export interface Haptics {
  playLightImpact(): Promise<void>;
}

export interface Authenticator {
  /** Whether the phone has a PIN, pattern, password or biometrics. */
  hasScreenLock(): Promise<boolean>;
  /** Returns false when the user cancels or fails. */
  authenticateUser(promptMessage: string): Promise<boolean>;
}

/** The Android activity that hosts the screens. */
export interface Activity {
  hideSplashScreen(): void;
  /** Does what Back does on the app's first screen. */
  exitApp(): void;
  /** Sets the color scheme of native views, such as the date picker. */
  setAppearance(appearance: Appearance): void;
  /** Blocks screenshots and the recent-apps preview. */
  setScreenCaptureBlocked(isBlocked: boolean): Promise<void>;
  subscribeToForegroundChanges(listener: (isForeground: boolean) => void): Unsubscribe;
  /** The newest listener runs first, and returns true to consume the press. */
  subscribeToBackPresses(listener: () => boolean): Unsubscribe;
}

export interface Logger {
  /** Records a failure that has no screen or caller to receive it. */
  logError(operationName: string, error: unknown): void;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  appVersion: string;
  createId(): string;
  /** Opens and migrates the database. */
  openRepositories(): Promise<Repositories>;
  activity: Activity;
  authenticator: Authenticator;
  callLog: CallLog;
  clock: Clock;
  contacts: Contacts;
  dateTimePicker: DateTimePicker;
  files: Files;
  haptics: Haptics;
  locale: Locale;
  logger: Logger;
  notifications: Notifications;
  permissions: Permissions;
  phoneEvents: PhoneEvents;
}
