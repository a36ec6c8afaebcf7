import { obstacleOf } from '../services/dispatch/eligibility.js';

export const vehicleView = ({ model, plate, colour }) => ({ model, plate, colour });

/** A row with a car's condition, whose causes are summed up as its `obstacle`. */
export function conditionView(car, now) {
  const { outOfService, offRoad, doubtedSince, ...shown } = car;
  return { ...shown, obstacle: obstacleOf(car, now) };
}

export const shiftView = (driver, summary) => ({
  fullName: driver.fullName,
  photoUrl: driver.photoUrl,
  vehicle: driver.vehicle && vehicleView(driver.vehicle),
  hours: driver.hours,
  onShift: driver.onShift,
  startedAt: driver.shiftStartedAt,
  endedAt: driver.shiftEndedAt,
  endedBy: driver.shiftEndedBy,
  pause: driver.pause,
  waitAt: driver.waitAt,
  lostRide: driver.lostRide,
  summary,
});

/** The shift as one of the driver's own phones sees it. */
export const shiftOnPhoneView = (shift, session) => ({
  ...shift,
  onOtherPhone: shift.onShift && session?.hasShift === false,
});
