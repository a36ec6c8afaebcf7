/** A clock that stands still until a test moves it. */
export function createTestClock(start) {
  let ms = new Date(start).getTime();
  return {
    now: () => new Date(ms),
    advance(byMs) {
      ms += byMs;
    },
  };
}
