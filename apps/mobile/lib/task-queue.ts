/** Returns a function that runs tasks one after another. A failed task does not stop the next. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Returns a function that queues `task`. Calls made before a run starts share that run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | undefined;
  return () =>
    (queuedRun ??= enqueueTask(() => {
      queuedRun = undefined;
      return task();
    }));
}
