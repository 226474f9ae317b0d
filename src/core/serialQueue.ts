type Enqueue = <Result>(
  task: () => Promise<Result> | Result,
) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejection reaches only the caller of its task. */
export function createSerialQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
