import { MINUTE, SECOND } from '@tyari/common/limits.js';
import cron from 'node-cron';
import { CHECK_SHIFTS_EVERY_MS } from '../services/fleet/shift.service.js';
import { WATCH_EVERY_MS } from '../services/reservations/reservationWatch.service.js';
import { REVIEW_EVERY_MS } from '../services/tracks/trackAlert.service.js';
import { ADVISE_EVERY_MS } from '../services/waiting/moves.js';

// A schedule starts a job, and gives a function that stops it.

/** Timers are monotonic, so a step of the machine's clock neither pauses nor floods these jobs. */
const every = (ms) => (run) => {
  const timer = setInterval(run, ms);
  return () => clearInterval(timer);
};

/** By the time of day, so that restarts cannot keep putting a rare job off. */
const at = (pattern) => (run, logger) => {
  const task = cron.schedule(pattern, run, { timezone: 'UTC', logger });
  // After a step of the machine's clock, or a stall. Runs coalesce, so many misses make one.
  task.on('execution:missed', run);
  return () => task.destroy();
};

const EVERY_SECOND = every(SECOND);
const EVERY_MINUTE = every(MINUTE);
const EVERY_HOUR = at('17 * * * *');
const EVERY_NIGHT = at('47 6 * * *');

/** Sweeps over what the database says is due. Any number of servers may run them side by side. */
export function createJobs({ services, background, logger }) {
  const jobs = [
    [EVERY_SECOND, 'escalating alarms', services.alarmResponses.escalateUntaken],
    [EVERY_SECOND, 'releasing abandoned rides', services.assignments.releaseAbandoned],
    [every(WATCH_EVERY_MS), 'watching reservations', services.reservationWatch.review],
    // These three also run on every relevant event; the schedule catches what a crash dropped.
    [EVERY_SECOND, 'serving waiting rides', services.dispatch.serveWaitingRides],
    [EVERY_SECOND, 'sending pushes and texts', services.notifier.sendDue],
    [EVERY_SECOND, 'loading place edits', services.placeEdits.keepLoaded],
    [EVERY_MINUTE, 'counting bookings', services.demand.countNewBookings],
    [every(ADVISE_EVERY_MS), 'advising free drivers', services.waitingPlaces.adviseFreeDrivers],
    [every(REVIEW_EVERY_MS), 'reviewing tracks', services.trackAlerts.reviewTripsUnderWay],
    [every(CHECK_SHIFTS_EVERY_MS), 'ending forgotten shifts', services.shifts.endForgotten],
    [EVERY_MINUTE, 'signing deactivated drivers out', services.deactivations.finishDue],
    [EVERY_MINUTE, 'following shifts', services.timeClock.followAll],
    [EVERY_MINUTE, 'finding stray cars', services.roads.findStrayCars],
    [EVERY_MINUTE, 'warning drivers about their cars', services.carWarnings.sendDue],
    [EVERY_MINUTE, 'checking push receipts', services.pushes.checkReceipts],
    [EVERY_HOUR, 'erasing accounts', services.erasureSweeps.eraseDueAccounts],
    [EVERY_HOUR, 'erasing old tracks', services.tracks.sweep],
    [EVERY_NIGHT, 'sweeping leftovers', services.erasureSweeps.sweepLeftovers],
  ].map(([schedule, name, task]) => ({ schedule, run: background.coalesced(name, task) }));
  // No part of `runOnce`: a clock that is moved by hand would look like an outage.
  const heartbeat = {
    schedule: EVERY_SECOND,
    run: background.coalesced('heartbeat', services.outages.beat),
  };
  let stops = [];

  return {
    start() {
      heartbeat.run();
      stops = [heartbeat, ...jobs].map(({ schedule, run }) => schedule(run, logger));
    },
    stop: () => Promise.all(stops.map((stop) => stop())),
    async runOnce() {
      for (const { run } of jobs) await run();
    },
  };
}
