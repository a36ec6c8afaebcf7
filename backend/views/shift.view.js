import { obstacleOf } from '../services/dispatch/eligibility.js';

export const vehicleView = ({ model, plate, colour }) => ({ model, plate, colour });

/** A row with a car's condition, whose causes are summed up as its `obstacle`. */
export function conditionView(car, now) {
  const { outOfService, offRoad, doubtedSince, ...shown } = car;
  return { ...shown, obstacle: obstacleOf(car, now) };
}

/** `shift` is the driver's running or last one, or null before their first. */
export const shiftView = (driver, shift, summary) => ({
  fullName: driver.fullName,
  photoUrl: driver.photoUrl,
  vehicle: driver.vehicle && vehicleView(driver.vehicle),
  hours: driver.hours,
  onShift: driver.onShift,
  startedAt: shift && shift.startedAt,
  endedAt: shift && shift.endedAt,
  endedBy: shift && shift.endedBy,
  pause: driver.pause,
  waitAt: driver.waitAt,
  lostRide: driver.lostRide,
  summary,
});

// Inside JSON, PostgreSQL spells a time in its own way.
const momentOf = (text) => text && new Date(text);

/** A shift as the timesheet lists it. */
export const timesheetRowView = (shift) => ({
  ...shift,
  pauses: shift.pauses.map(({ kind, startedAt, endedAt }) => ({
    kind,
    startedAt: momentOf(startedAt),
    endedAt: momentOf(endedAt),
  })),
  lostRides: shift.lostRides.map(({ at, reason }) => ({ at: momentOf(at), reason })),
});

/** The shift as one of the driver's own phones sees it. */
export const shiftOnPhoneView = (shift, session) => ({
  ...shift,
  onOtherPhone: shift.onShift && session?.hasShift === false,
});
