export default {
  title: 'Live',
  subtitle: 'Every car on shift and every waiting rider, as they move.',
  map: 'Map of the fleet',
  counts: 'Cars by state',
  waiting: 'Riders waiting',
  carState: {
    free: 'Free',
    fetching: 'To pickup',
    carrying: 'With rider',
    paused: 'Paused',
    silent: 'No signal',
  },
  pause: {
    break: 'On break',
    charging: 'Charging',
    unanswered: 'Not answering',
  },
  cars: {
    title: 'Cars',
    search: 'Find a car',
    searchHint: 'Driver or plate',
    empty: {
      title: 'No cars to show',
      hint: 'A car is listed while its driver is on shift.',
    },
    more: 'Search to find the other {{others}}.',
  },
  car: {
    phone: 'Phone',
    battery: 'Battery',
    lastPosition: 'Last position',
    onShiftSince: 'On shift since',
  },
  alerts: {
    title: 'Needs attention',
    empty: {
      title: 'All is well',
      hint: 'Cars with no signal, slow rides, card problems and low ratings show here as they happen.',
    },
  },
  alert: {
    silent_on_ride: 'No signal from a car on a ride',
    card_declined: 'Card declined for {{amount}}',
    stuck_ride: '{{status}} for too long',
    charged_after_cancel: '{{amount}} charged on a cancelled ride',
    silent_car: 'No signal from a car, so it gets no rides',
    off_road: 'Car reports a spot far from any road',
    low_battery: 'Battery at {{percent}}%',
    driver_missing: 'Due at {{time}}, not on shift',
    low_rating_one: 'Rated {{count}} star',
    low_rating_other: 'Rated {{count}} stars',
  },
};
