/**
 * Returns a function that runs `task`, never twice at once. Calls during a run share one further
 * run, so each call resolves after a run that started later than the call.
 */
export function createSerialTask(
  task: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isQueued = false;
  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun
        .then(() => {
          isQueued = false;
          return task();
        })
        .catch(onError);
    }
    return lastRun;
  };
}
