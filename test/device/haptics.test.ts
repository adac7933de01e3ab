import { performAndroidHapticsAsync } from 'expo-haptics';
import { haptics } from '@/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(),
}));

test('plays an effect that exists from API 24', async () => {
  await haptics.playLightImpact();

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
});
