import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { Authenticator } from '@/lib/services';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` is false on a phone with a PIN and no biometrics.
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticateUser(promptMessage) {
    const options = { promptMessage, disableDeviceFallback: false, requireConfirmation: false };
    const result = await authenticateAsync(options);
    if (result.success || result.error !== 'app_cancel') return result.success;

    // Expo refuses every request after a prompt that Android closed without a result.
    await cancelAuthenticate();
    return (await authenticateAsync(options)).success;
  },
};
