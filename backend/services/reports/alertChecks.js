import { isBatteryLow } from '@tyari/common/battery.js';
import { DRIVER_ANSWER_MS, DRIVER_SILENT_AFTER_MS, MINUTE, SECOND } from '@tyari/common/limits.js';
import { waitStartOf } from '@tyari/common/reservations.js';
import { isAbsentFor, latestWorkPeriod } from '@tyari/common/shiftHours.js';
import { isLongDoubted } from '../fleet/fixQuality.js';

const SHIFT_GRACE_MS = 10 * MINUTE;
const LONG_BREAK_MS = 60 * MINUTE;
const SLOW_DRIVE_FACTOR = 1.5;
/** How long a state may last, on top of a slow run of any drive in it. */
const PATIENCE_MS = {
  assigned: 2 * DRIVER_ANSWER_MS,
  en_route: 5 * MINUTE,
  arrived: 10 * MINUTE,
  in_progress: 10 * MINUTE,
  awaiting_payment: 5 * MINUTE,
};

const isSilent = ({ lastSeenAt }, now) => lastSeenAt && now - lastSeenAt > DRIVER_SILENT_AFTER_MS;

// Each check gives the facts of its alert, or nothing if all is well.
const RIDE_CHECKS = {
  silent_on_ride: (ride, now) => isSilent(ride, now) && { since: ride.lastSeenAt },

  card_declined: ({ cardDeclinedAt, fare }) =>
    cardDeclinedAt && { since: cardDeclinedAt, amount: fare },

  stuck_ride({ status, statusAt, pickupAt, driveSeconds, cardDeclinedAt }, now) {
    const allowedMs = PATIENCE_MS[status] + (driveSeconds ?? 0) * SECOND * SLOW_DRIVE_FACTOR;
    const since = waitStartOf({ status, statusAt, pickupAt });
    return !cardDeclinedAt && now - since > allowedMs && { since, status };
  },
};

const DRIVER_CHECKS = {
  silent_car: (driver, now) =>
    !driver.hasRide && isSilent(driver, now) && { since: driver.lastSeenAt },

  off_road: ({ offRoad, lastSeenAt }) => offRoad && { since: lastSeenAt },

  unsure_position: (driver, now) =>
    isLongDoubted(driver, now) &&
    !driver.offRoad &&
    !isSilent(driver, now) && { since: driver.doubtedSince },

  low_battery: ({ onShift, pause, ...car }) =>
    onShift &&
    pause !== 'charging' &&
    isBatteryLow(car) && { since: car.batteryAt, batteryPercent: car.batteryPercent },

  long_break: ({ onBreakSince: since }, now) => since && now - since > LONG_BREAK_MS && { since },

  driver_missing({ onShift, period, absences, shiftEndedAt, shiftEndedBy }, now) {
    if (onShift || !period || isAbsentFor(period, absences)) return null;
    const isDue = now - period.startsAt >= SHIFT_GRACE_MS && period.endsAt - now > SHIFT_GRACE_MS;
    const wasSentHome = shiftEndedBy === 'ops' && shiftEndedAt >= period.startsAt;
    return isDue && !wasSentHome && { since: period.startsAt };
  },
};

const runChecks = (checks, rows, now) =>
  Object.entries(checks).flatMap(([kind, check]) =>
    rows
      .flatMap((row) => {
        const { rideId = null, driverId, driverName, driverPhone } = row;
        const facts = check(row, now);
        return facts ? { kind, rideId, driverId, driverName, driverPhone, ...facts } : [];
      })
      .sort((one, other) => one.since - other.since || one.driverId.localeCompare(other.driverId)),
  );

export const checkRides = (rides, now) => runChecks(RIDE_CHECKS, rides, now);

export function checkDrivers(drivers, rides, now) {
  const busy = new Set(rides.map((ride) => ride.driverId));
  const rows = drivers.map((driver) => ({
    hasRide: busy.has(driver.driverId),
    period: driver.hours && latestWorkPeriod(driver.hours, now),
    ...driver,
  }));
  return runChecks(DRIVER_CHECKS, rows, now);
}
