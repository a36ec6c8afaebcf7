export const vehicleView = ({ model, plate, colour }) => ({ model, plate, colour });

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
  batteryPercent: driver.batteryPercent,
  batteryAt: driver.batteryAt,
  lostRide: driver.lostRide,
  summary,
});
