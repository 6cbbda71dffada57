/** Runs `task` after every task that was passed before it has settled. */
export type SerialQueue = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
