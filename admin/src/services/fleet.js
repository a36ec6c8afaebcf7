import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';
import { isOpen, newerRide } from '@tyari/common/rideStates.js';
import { carStateOf } from '../utils/carStates.js';

// The fleet is a snapshot from /ops/live with the socket's messages played on top. Positions are
// held apart from shifts, because a car's first fix can arrive before its shift's event.

const byKey = (items, key) => new Map(items.map((item) => [item[key], item]));

export const fleetOf = ({ shifts, positions, rides }) => ({
  shifts: byKey(shifts, 'driverId'),
  positions: byKey(positions, 'driverId'),
  rides: byKey(rides, 'id'),
});

const PLAY = {
  'driver.location'({ positions }, fix) {
    const known = positions.get(fix.driverId);
    if (!known || known.recordedAt <= fix.recordedAt) positions.set(fix.driverId, fix);
  },
  'shift.state'({ shifts, positions }, { driverId, shift }) {
    if (shift.onShift) shifts.set(driverId, { driverId, ...shift });
    else [shifts, positions].forEach((known) => known.delete(driverId));
  },
  // A closed ride stays until the next snapshot, so that a late message cannot reopen it.
  'ride.state'({ rides }, { ride }) {
    rides.set(ride.id, newerRide(rides.get(ride.id), ride));
  },
};

export function withMessages({ shifts, positions, rides }, messages) {
  const fleet = { shifts: new Map(shifts), positions: new Map(positions), rides: new Map(rides) };
  messages.forEach((message) => PLAY[message.type]?.(fleet, message));
  return fleet;
}

/** A new shift's event does not say where its car is. */
export const lacksAPosition = ({ shifts, positions }) =>
  [...shifts.keys()].some((driverId) => !positions.has(driverId));

/** Each car on shift with its state at this moment, and the rides whose rider is still waiting. */
export function describeFleet({ shifts, positions, rides }, now) {
  const openRides = [...rides.values()].filter(({ status }) => isOpen(status));
  const rideOfDriver = byKey(openRides, 'driverId');

  const cars = [...shifts.values()].map((shift) => {
    const position = positions.get(shift.driverId);
    const ride = rideOfDriver.get(shift.driverId);
    const isSilent = now - Date.parse(position?.recordedAt) > DRIVER_SILENT_AFTER_MS;
    const car = { ...shift, position, isSilent, rideId: ride?.id, rideStatus: ride?.status };
    return Object.assign(car, { state: carStateOf(car) });
  });

  return { cars, waiting: openRides.filter(({ arrivedAt }) => !arrivedAt) };
}
