import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, BackHandler } from 'react-native';
import type { Activity } from '@/lib/services';

export const activity: Activity = {
  hideSplashScreen: () => SplashScreen.hide(),
  exitApp: () => BackHandler.exitApp(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  async setScreenCaptureBlocked(isBlocked) {
    // Expo skips a repeated request, although a recreated activity has a new, unprotected window.
    await allowScreenCaptureAsync();
    if (isBlocked) await preventScreenCaptureAsync();
  },
  subscribeToForegroundChanges(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  subscribeToBackPresses(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
