import { formatPhone } from '@tyari/common/phone.js';
import { formatWeekdays } from '../../utils/format.js';

export const ACTIONS = {
  'ride.cancel': 'Cancelled a ride',
  'ride.pay': 'Recorded a payment',
  'ride.charge_after_cancel': 'Recorded a charge on a cancelled ride',
  'ride.settle': 'Settled a charge',
  'ride.refund': 'Marked a charge refunded',
  'feedback.handled': 'Marked feedback handled',
  'feedback.reopened': 'Reopened feedback',
  'driver.created': 'Added a driver',
  'driver.updated': 'Edited a driver',
  'driver.photo_changed': "Changed a driver's photo",
  'driver.photo_removed': "Removed a driver's photo",
  'driver.shift_ended': 'Ended a shift',
  'driver.deactivated': 'Deactivated a driver',
  'driver.reactivated': 'Reactivated a driver',
  'driver.released': "Released a driver's record",
  'vehicle.created': 'Added a vehicle',
  'vehicle.updated': 'Edited a vehicle',
  'vehicle.retired': 'Retired a vehicle',
  'vehicle.restored': 'Put a vehicle back in service',
  'area.created': 'Added a service area',
  'area.updated': 'Changed a service area',
  'area.deleted': 'Deleted a service area',
  'settings.updated': 'Changed the settings',
  'account.created': 'Added an ops account',
  'account.deactivated': 'Deactivated an ops account',
  'account.reactivated': 'Reactivated an ops account',
};

const FIELD_NAMES = {
  phone: 'Mobile number',
  workPhone: 'Work number',
  etaScale: 'ETA scale',
  active: 'Switched',
};

/** A field as its form labels it. Most are their own words: `vettedOn` is "Vetted on". */
export const fieldName = (field) =>
  FIELD_NAMES[field] ??
  field
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/^./, (first) => first.toUpperCase());

export function valueText(value) {
  if (value === null) return 'none';
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  if (value.days) return `${value.start}–${value.end}, ${formatWeekdays(value.days)}`;
  return formatPhone(String(value));
}
