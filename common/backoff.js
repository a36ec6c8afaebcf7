import { SECOND } from './limits.js';

const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 20 * SECOND;

/** The wait before another try. Jitter keeps a whole fleet from returning in the same instant. */
export function backoffMs(failures) {
  const ceiling = Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS);
  return (ceiling * (1 + Math.random())) / 2;
}
