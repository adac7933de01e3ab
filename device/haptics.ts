import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import type { Haptics } from '@/lib/services';

export const haptics: Haptics = {
  // Unlike `impactAsync`, this follows the touch feedback setting. `Confirm` throws before API 30.
  playLightImpact: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};
