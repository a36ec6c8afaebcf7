import { backoffMs } from '@tyari/common/backoff.js';
import { coalesce } from '@tyari/common/coalesce.js';
import { ApiError } from './api.js';

/**
 * Gives a function that runs `attempt` now, and again after every failure, with backoff. Attempts
 * never overlap: a call during one leads to one more.
 */
export function keepTrying(attempt, crashReporter) {
  let failures = 0;
  let timer;

  const run = coalesce(async () => {
    clearTimeout(timer);
    try {
      await attempt();
      failures = 0;
    } catch (error) {
      if (failures === 0 && !(error instanceof ApiError)) crashReporter.report(error);
      timer = setTimeout(run, backoffMs(failures++));
    }
  });

  return run;
}
