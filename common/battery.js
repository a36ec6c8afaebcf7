import { LOW_BATTERY_PERCENT } from './limits.js';

/** A level from before a long stop says nothing, since the car may have been charged. */
export const isBatteryKnown = ({ batteryPercent, batteryStale }) =>
  batteryPercent !== null && !batteryStale;

export const isBatteryLow = (car) =>
  isBatteryKnown(car) && car.batteryPercent <= LOW_BATTERY_PERCENT;
