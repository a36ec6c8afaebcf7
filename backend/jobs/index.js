import cron from 'node-cron';

const EVERY_SECOND = '* * * * * *';
const EVERY_MINUTE = '* * * * *';
const EVERY_HOUR = '17 * * * *';
const EVERY_NIGHT = '47 6 * * *';

/** Sweeps over what the database says is due. Any number of servers may run them side by side. */
export function createJobs({
  background,
  logger,
  assignments,
  dispatch,
  erasure,
  pushes,
  roads,
  shifts,
}) {
  const jobs = [
    [EVERY_SECOND, 'releasing abandoned rides', assignments.releaseAbandoned],
    [EVERY_SECOND, 'giving up on unserved rides', assignments.giveUpOnUnserved],
    // These two also run on every relevant event; the schedule catches what a crash dropped.
    [EVERY_SECOND, 'serving waiting rides', dispatch.serveWaitingRides],
    [EVERY_SECOND, 'sending pushes', pushes.sendDue],
    [EVERY_MINUTE, 'ending forgotten shifts', shifts.endForgotten],
    [EVERY_MINUTE, 'finding stray cars', roads.findStrayCars],
    [EVERY_MINUTE, 'checking push receipts', pushes.checkReceipts],
    [EVERY_HOUR, 'erasing accounts', erasure.eraseDueAccounts],
    [EVERY_NIGHT, 'sweeping leftovers', erasure.sweepLeftovers],
  ].map(([schedule, name, task]) => ({ schedule, run: background.coalesced(name, task) }));
  let scheduled = [];

  return {
    start() {
      scheduled = jobs.map(({ schedule, run }) =>
        cron.schedule(schedule, run, { timezone: 'UTC', logger }),
      );
    },
    stop: () => Promise.all(scheduled.map((task) => task.destroy())),
    async runOnce() {
      for (const { run } of jobs) await run();
    },
  };
}
