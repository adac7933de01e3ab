import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '@/lib/services';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` is false on a phone with a PIN and no biometrics.
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    return result.success;
  },
};
