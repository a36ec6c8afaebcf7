export default {
  title: 'Change log',
  subtitle: 'Who in operations changed what, newest first.',
  when: 'When',
  who: 'Who',
  what: 'What',
  changes: 'Changes',
  anyone: 'Anyone',
  anything: 'Anything',
  commandLine: 'Command line',
  empty: {
    title: 'No changes yet',
    hint: 'Every change made in this admin is listed here.',
  },
  field: {
    active: 'Switched',
    outline: 'Outline',
  },
  value: {
    none: 'none',
    on: 'on',
    off: 'off',
    reshaped: 'reshaped',
  },
  action: {
    ride: {
      cancel: 'Cancelled a ride',
      pay: 'Recorded a payment',
      charge_after_cancel: 'Recorded a charge on a cancelled ride',
      settle: 'Settled a charge',
      refund: 'Marked a charge refunded',
    },
    feedback: {
      handled: 'Marked feedback handled',
      reopened: 'Reopened feedback',
    },
    driver: {
      created: 'Added a driver',
      updated: 'Edited a driver',
      photo_changed: "Changed a driver's photo",
      photo_removed: "Removed a driver's photo",
      shift_ended: 'Ended a shift',
      deactivated: 'Deactivated a driver',
      reactivated: 'Reactivated a driver',
      released: "Erased a driver's record",
    },
    vehicle: {
      created: 'Added a vehicle',
      updated: 'Edited a vehicle',
      retired: 'Retired a vehicle',
      restored: 'Put a vehicle back in service',
    },
    area: {
      created: 'Added a service area',
      updated: 'Changed a service area',
      deleted: 'Deleted a service area',
    },
    settings: {
      updated: 'Changed the settings',
    },
    account: {
      created: 'Added an ops account',
      deactivated: 'Deactivated an ops account',
      reactivated: 'Reactivated an ops account',
    },
  },
};
