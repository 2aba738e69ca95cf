/** Returns a function that runs tasks one at a time, in call order, also after one rejects. */
export function createTaskQueue(): (
  task: () => Promise<void>,
) => Promise<void> {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
