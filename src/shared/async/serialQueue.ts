type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Starts each task once the previous one has settled. A rejection reaches only its own caller. */
export function createSerialQueue(): SerialQueue {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
