import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import type { NotificationResponse as ExpoResponse } from 'expo-notifications';
import { PROMPT_ACTIONS } from '@/lib/notifications/prompt-actions';
import type { NotificationResponse } from '@/lib/services';

export const REMINDER_IDENTIFIER = 'reminder';

// The identifier carries the call id, because a task's payload has no `content.data`.
const PROMPT_IDENTIFIER_PREFIX = 'prompt-';

export function getPromptIdentifier(callId: string): string {
  return PROMPT_IDENTIFIER_PREFIX + callId;
}

/** Returns null unless `identifier` is a prompt's. */
export function parseCallId(identifier: string): string | null {
  if (!identifier.startsWith(PROMPT_IDENTIFIER_PREFIX)) return null;
  return identifier.slice(PROMPT_IDENTIFIER_PREFIX.length);
}

/** Returns null for a notification or an action that the app does not define. */
export function parseResponse(expoResponse: ExpoResponse): NotificationResponse | null {
  const { actionIdentifier, notification } = expoResponse;
  if (notification.request.identifier === REMINDER_IDENTIFIER) return { type: 'reminder_tap' };

  const callId = parseCallId(notification.request.identifier);
  if (callId === null) return null;
  if (actionIdentifier === DEFAULT_ACTION_IDENTIFIER) return { type: 'prompt_tap', callId };

  const button = PROMPT_ACTIONS.find(({ action }) => action === actionIdentifier);
  return button ? { type: 'prompt_action', callId, action: button.action } : null;
}
