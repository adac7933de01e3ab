import { createFakeServices } from '@/dev/fakes/fake-services';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { createPhoneStore } from '@/dev/fakes/phone-state';
import type { PhoneState, PhoneStore } from '@/dev/fakes/phone-state';
import type { SystemDialogs } from '@/dev/fakes/system-dialogs';
import { createApplication } from '@/lib/application';
import type { Application } from '@/lib/application';
import type { SqlConnection } from '@/lib/db/sql-connection';
import type { Runtime } from '@/lib/runtime';
import type { PromptAction } from '@/lib/services';

/** Plays Android's part: it starts and stops the app's process and delivers events to it. */
export interface FakePhone {
  store: PhoneStore;
  services: FakeServices;
  /** Returns the running process, and starts one if there is none. */
  getApplication(): Application;
  getRuntime(): Promise<Runtime>;
  openApp(): void;
  moveAppToBackground(): void;
  /** Ends the process. The database, journal and notifications stay. */
  stopApp(): void;
  /** Runs the background sync, if the app has registered it. */
  runSyncTask(): Promise<void>;
  pressPromptAction(callId: string, action: PromptAction): Promise<void>;
  tapPrompt(callId: string): Promise<void>;
  tapReminder(): void;
  changeTimeZone(timeZone: string): Promise<void>;
  rebootPhone(): Promise<void>;
}

export function createFakePhone(
  connection: SqlConnection,
  dialogs: SystemDialogs,
  initialState: Partial<PhoneState> = {},
): FakePhone {
  const store = createPhoneStore(initialState);
  const services = createFakeServices(store, connection, dialogs);
  let application: Application | null = null;

  function getApplication(): Application {
    application ??= createApplication(services);
    return application;
  }

  function openApp(): void {
    store.setState({ appState: 'foreground' });
  }

  function stopApp(): void {
    application = null;
    store.setState({ appState: 'stopped', isScreenCaptureBlocked: false });
  }

  async function runSyncTask(): Promise<void> {
    if (store.getState().isSyncTaskRegistered) await getApplication().runSyncTask();
  }

  return {
    store,
    services,
    getApplication,
    getRuntime: () => getApplication().getRuntime(),
    openApp,
    moveAppToBackground: () => store.setState({ appState: 'background' }),
    stopApp,
    runSyncTask,

    // In the background, Android delivers an action to both the listener and the task.
    async pressPromptAction(callId, action) {
      const response = { type: 'prompt_action', callId, action } as const;
      const { appState } = store.getState();
      if (appState !== 'stopped') services.notifications.emitResponse(response);
      if (appState !== 'foreground') await getApplication().runPromptActionTask(response);
    },

    async tapPrompt(callId) {
      await services.notifications.dismissPrompt(callId);
      services.notifications.emitResponse({ type: 'prompt_tap', callId });
      openApp();
    },

    tapReminder() {
      store.setState({ visibleReminder: null });
      services.notifications.emitResponse({ type: 'reminder_tap' });
      openApp();
    },

    async changeTimeZone(timeZone) {
      store.setState({ timeZone });
      await runSyncTask();
    },

    async rebootPhone() {
      stopApp();
      store.setState(({ bootCount }) => ({
        bootCount: bootCount + 1,
        isCallActive: false,
        visiblePrompts: [],
        visibleReminder: null,
      }));
      await runSyncTask();
    },
  };
}
