import { decideCall } from '@/lib/calls/decide-call';
import type { Runtime } from '@/lib/runtime';
import type { PromptActionResponse } from '@/lib/services';

/**
 * Safe to repeat: Android can deliver one press to both the task and the listener. If the write
 * fails, the prompt stays, so that the user can press it again.
 */
export async function applyPromptAction(
  runtime: Runtime,
  { callId, action }: PromptActionResponse,
): Promise<void> {
  if (action !== 'later') await decideCall(runtime, { id: callId, status: 'pending' }, action);
  await runtime.notifications.dismissPrompt(callId);
}
