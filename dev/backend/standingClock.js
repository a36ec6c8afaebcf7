/** A clock that stands still until it is moved. */
export function createStandingClock(start) {
  let ms = new Date(start).getTime();
  return {
    now: () => new Date(ms),
    advance(byMs) {
      ms += byMs;
    },
  };
}
