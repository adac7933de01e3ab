import { createListenerList } from '@/dev/fakes/listener-list';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { Activity } from '@/lib/services';

export interface FakeActivity extends Activity {
  /** Returns whether a listener consumed the press. */
  pressBack(): boolean;
}

export function createFakeActivity(store: PhoneStore): FakeActivity {
  const backListeners = createListenerList<() => boolean>();

  return {
    hideSplashScreen: () => undefined,
    exitApp: () => store.setState({ appState: 'background' }),
    setAppearance: (appearance) => store.setState({ appearance }),
    setScreenCaptureBlocked: async (isBlocked) =>
      store.setState({ isScreenCaptureBlocked: isBlocked }),
    subscribeToForegroundChanges: (listener) =>
      store.subscribe(({ appState }, previousState) => {
        if (appState !== previousState.appState) listener(appState === 'foreground');
      }),
    subscribeToBackPresses: backListeners.addListener,
    pressBack: () =>
      backListeners
        .getListeners()
        .reverse()
        .some((listener) => listener()),
  };
}
