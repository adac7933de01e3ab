import { showPendingPrompts } from '@/lib/notifications/prompt';
import type { Runtime } from '@/lib/runtime';

export function syncCalls(runtime: Runtime): Promise<void> {
  return runtime.syncQueue.runTask(() => showPendingPrompts(runtime));
}
