import type { FakePhone } from '@/dev/fakes/fake-phone';

/** As on Android, the failure of a background task reaches only the log. */
export function startBackgroundTask(phone: FakePhone, task: Promise<void>): void {
  task.catch((error) => phone.services.logger.logError('backgroundTask', error));
}
