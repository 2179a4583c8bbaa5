export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task once the previous one has succeeded or failed. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
