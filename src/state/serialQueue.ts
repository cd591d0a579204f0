export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // A task runs after a rejected one too. That rejection goes to the caller that enqueued it.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
