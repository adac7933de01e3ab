import { Appearance, AppState, BackHandler } from 'react-native';
import { activity } from '@/device/activity';

const mockScreenCapture = { isRequested: false, isWindowSecure: false };

// Like the real package, the mock ignores a request while an earlier one is active.
jest.mock('expo-screen-capture', () => ({
  async preventScreenCaptureAsync() {
    if (mockScreenCapture.isRequested) return;
    Object.assign(mockScreenCapture, { isRequested: true, isWindowSecure: true });
  },
  async allowScreenCaptureAsync() {
    Object.assign(mockScreenCapture, { isRequested: false, isWindowSecure: false });
  },
}));

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  activity.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('blocks screen capture again in a recreated activity', async () => {
  await activity.setScreenCaptureBlocked(true);
  mockScreenCapture.isWindowSecure = false;

  await activity.setScreenCaptureBlocked(true);

  expect(mockScreenCapture.isWindowSecure).toBe(true);
});

test('unblocks screen capture', async () => {
  await activity.setScreenCaptureBlocked(true);

  await activity.setScreenCaptureBlocked(false);

  expect(mockScreenCapture.isWindowSecure).toBe(false);
});

test.each([
  ['active', true],
  ['background', false],
] as const)('reports the app state %s as isForeground %s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  activity.subscribeToForegroundChanges(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test('removes a Back listener when unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  const unsubscribe = activity.subscribeToBackPresses(() => true);

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
