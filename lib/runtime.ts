import type { Repositories } from '@/lib/db/repositories';
import type { Services } from '@/lib/services';
import type { TaskQueue } from '@/lib/task-queue';

/** The services with the database open. The screens and the background tasks share one. */
export interface Runtime extends Omit<Services, 'openRepositories'> {
  repositories: Repositories;
  /** Runs each read-modify-write of user data, so that none works from stale rows. */
  writeQueue: TaskQueue;
  /** Runs each sync and import of calls. Its tasks may wait for `writeQueue`, never the reverse. */
  syncQueue: TaskQueue;
  /** Updates the reminder and dismisses obsolete prompts. It already runs after every write. */
  syncNotifications(): Promise<void>;
}
