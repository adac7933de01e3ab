import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

export const PROMPT_CHANNEL_ID = 'prompts';
export const REMINDER_CHANNEL_ID = 'reminders';

/**
 * Safe to repeat: Android keeps the user's changes to a channel. It ignores an app's
 * `lockscreenVisibility`, so the user's setting for sensitive content applies to the prompts.
 */
export async function createChannels(): Promise<void> {
  await setNotificationChannelAsync(PROMPT_CHANNEL_ID, {
    name: 'Call prompts',
    description: 'Asks whether a call was billable, right after you hang up.',
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Daily reminder',
    description: 'Tells you how many calls are left to review.',
    importance: AndroidImportance.DEFAULT,
  });
}

/** False before the channel is created, and on Android 7, which has no channels. */
export async function isPromptChannelDisabled(): Promise<boolean> {
  const channel = await getNotificationChannelAsync(PROMPT_CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}
