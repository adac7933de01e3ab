import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import type { Authenticator } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time/local-time';

const LOCK_TIMEOUT_MS = MINUTE_MS;

/** A clock that was set back also locks, since the time in the background is then unknown. */
export function hasLockTimeoutElapsed(backgroundedAt: number, timeMs: number): boolean {
  const elapsedMs = timeMs - backgroundedAt;
  return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
}

/** Succeeds without a screen lock, so that removing it never locks the user out. */
export async function authenticateOwner(
  authenticator: Authenticator,
  promptMessage: string,
): Promise<boolean> {
  if (!(await authenticator.hasScreenLock())) return true;
  return authenticator.authenticateUser(promptMessage);
}

/** Changes nothing if the user cancels or fails the authentication. */
export async function setLockEnabled(runtime: Runtime, lockEnabled: boolean): Promise<void> {
  const { authenticator, notifications, repositories } = runtime;
  if (lockEnabled && !(await authenticator.hasScreenLock())) {
    throw new UserFacingError(
      'lockEnabled requires a screen lock, but the phone has none',
      'Set a PIN, pattern or password in Android’s settings first',
    );
  }
  if (!(await authenticateOwner(authenticator, `Turn ${lockEnabled ? 'on' : 'off'} app lock`)))
    return;

  // Prompts are also posted inside the write queue, so none with a name can follow the dismissal.
  await runtime.writeQueue.runTask(async () => {
    await repositories.settings.updateSettings({ lockEnabled });
    if (!lockEnabled) return;
    for (const callId of await notifications.listPromptCallIds()) {
      await notifications.dismissPrompt(callId);
    }
  });
}
