import { MINUTE, MOST_STARS_OF_A_LOW_RATING, SECOND } from '@tyari/common/limits.js';
import pLimit from 'p-limit';
import { earlier } from '../../utils/clock.js';
import { canDoRide, NO_DRIVE } from '../dispatch/eligibility.js';
import { checkDrivers, checkRides } from './alertChecks.js';

// Dispatch needs a moment for any booking, which is no cause for an alert.
const WAITING_AFTER_MS = 10 * SECOND;
// By then the rider has found another way.
const DROPPED_FOR_MS = 15 * MINUTE;
// A retry fixes a single failure, but a capped text is lost.
const FAILURES_BEFORE_ALERT = { push_failing: 3, sms_failing: 3, sms_capped: 1 };
// Leaves most of the database's connections free for other calls.
const SOURCES_READ_AT_ONCE = 6;

/** Every alert has these fields, even one that is about no ride or driver. */
const NO_RIDE_OR_DRIVER = { rideId: null, driverId: null, driverName: null };

const ofKind = (kind) => (rows) => rows.map((row) => ({ kind, ...row }));

const strandedOr = (kind) => (rides) =>
  rides.map(({ isStranded, rideId, status, since, riderName, riderPhone }) => ({
    kind: isStranded ? 'rider_stranded' : kind,
    ...{ rideId, status, since, riderName, riderPhone },
  }));

const isLasting = ({ kind, count }) => count >= FAILURES_BEFORE_ALERT[kind];

/** Most alerts are worked out from the present state, and go away when their cause does. */
export function createAlertService({ db, clock, codeLimits, reservationWatch }) {
  async function readDroppedNeedlessly(now) {
    const dropped = await db.alerts.readDroppedRides(earlier(now, DROPPED_FOR_MS));
    const cars = dropped.length > 0 ? await db.Driver.readFree(now) : [];
    return dropped.filter(
      (ride) =>
        ride.isStranded || cars.some((car) => canDoRide({ car, ride, drive: NO_DRIVE, now })),
    );
  }

  /** Each gives its alerts. The most urgent comes first. */
  const sourcesOf = (rides, now) => [
    () => db.Alarm.readOpen(),
    () => db.TrackAlert.readUnchecked(),
    () => checkRides(rides, now),
    () =>
      db.alerts.readWaitingRides(earlier(now, WAITING_AFTER_MS)).then(strandedOr('rider_waiting')),
    () => readDroppedNeedlessly(now).then(strandedOr('ride_declined')),
    () => db.alerts.readReplacedCarCharges().then(ofKind('charged_after_replacement')),
    () => reservationWatch.listAlerts(),
    () => db.deliveryFaults.readRecent(now).then((faults) => faults.filter(isLasting)),
    () => db.alerts.readCarProblems().then(ofKind('car_problem')),
    () => db.alerts.readUnresolvedCharges().then(ofKind('charged_after_cancel')),
    () => db.alerts.readActiveDrivers(now).then((drivers) => checkDrivers(drivers, rides, now)),
    () => codeLimits.listSpent().then(ofKind('codes_capped')),
    () => db.riders.readMadeToWait(now).then(ofKind('many_cancellations')),
    () => db.alerts.readUnhandledRatings(MOST_STARS_OF_A_LOW_RATING).then(ofKind('low_rating')),
  ];

  async function list() {
    const sources = sourcesOf(await db.alerts.readDrivenRides(), clock.now());
    const limit = pLimit(SOURCES_READ_AT_ONCE);
    const found = await Promise.all(sources.map((source) => limit(source)));
    return found.flat().map((alert) => ({ ...NO_RIDE_OR_DRIVER, ...alert }));
  }

  return { list };
}
