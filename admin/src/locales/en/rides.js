export default {
  title: 'Rides',
  subtitle: 'Newest first. Open a ride for its route, timeline and payment.',
  searchHint: 'Phone, receipt, plate, name or place',
  searchedDays:
    'Searched from {{from}} to {{to}}. Choose dates to look elsewhere. A whole phone number, receipt number or plate is found on any date.',
  anyStatus: 'Any status',
  open: 'Under way',
  booked: 'Booked',
  trip: 'Trip',
  from: 'from {{place}}',
  empty: {
    title: 'No rides yet',
    hint: 'A ride shows here the moment that a rider confirms it.',
  },
  status: {
    requested: 'Searching',
    assigned: 'Assigned',
    en_route: 'On the way',
    arrived: 'At pickup',
    in_progress: 'On the trip',
    awaiting_payment: 'Awaiting payment',
    completed: 'Completed',
    cancelled: 'Cancelled',
    no_driver: 'No driver',
  },
};
