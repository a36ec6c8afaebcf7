/** Settles as `promise` does, or after `ms` with whatever `onTimeout` returns or throws. */
export function withTimeout(promise, ms, onTimeout) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([promise, timeUp.then(onTimeout)]).finally(() => clearTimeout(timer));
}
