import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { authenticator } from '@/device/authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('at security level %s, hasScreenLock is %s', async (level, expectedResult) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authenticator.hasScreenLock()).toBe(expectedResult);
});

test('accepts the phone’s PIN as well as biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await authenticator.authenticateUser('Unlock Callworth');

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock Callworth', disableDeviceFallback: false }),
  );
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
] as const)('maps the result %j to %s', async (result, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await authenticator.authenticateUser('Unlock Callworth')).toBe(expectedResult);
});

test('cancels a prompt that never ended, and asks again', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'app_cancel' });
  jest.mocked(cancelAuthenticate).mockImplementation(async () => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  });

  expect(await authenticator.authenticateUser('Unlock Callworth')).toBe(true);
});
