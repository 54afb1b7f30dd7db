/** Returns a function that starts each task once the previous one has settled. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previous.then(task);
    previous = Promise.allSettled([result]);
    return result;
  };
}
