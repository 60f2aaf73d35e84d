export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch(() => undefined);
    return result;
  };
}
