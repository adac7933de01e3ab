/** Runs tasks one at a time. A task must not wait for another task of the same queue. */
export interface TaskQueue {
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return {
    runTask(task) {
      const result = previousTask.then(task);
      previousTask = Promise.allSettled([result]);
      return result;
    },
  };
}

/** Lets the screen update during long work. React Native's `setImmediate` is only a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
