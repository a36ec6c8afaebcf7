/**
 * Wraps an async task so that its runs never overlap. All calls made during a run share the next
 * one, so each caller gets the promise of a run that starts after its call.
 */
export function coalesce(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function start() {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) lastRun = lastRun.then(start, start);
    isQueued = true;
    return lastRun;
  };
}
