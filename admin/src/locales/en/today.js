export default {
  title: 'Today',
  subtitle: '{{day}} in figures, by Paramaribo time.',
  day: 'Day',
  backToToday: 'Back to today',
  byHour: '{{title}} by hour',
  rides: {
    figure: 'Rides completed',
    note: 'of {{booked, number}} booked, {{cancelled, number}} cancelled',
    subtitle: 'By the hour of booking',
    empty: 'No rides on this day.',
  },
  takings: {
    title: 'Card takings',
    note_one: '{{count, number}} payment',
    note_other: '{{count, number}} payments',
    subtitle: 'By the hour of payment, less refunds',
    series: 'Takings',
    empty: 'No card was charged on this day.',
  },
  wait: {
    title: 'Pickup wait',
    figure: 'Median pickup wait',
    note: 'from booking to arrival',
    notePromised: '{{wait}} promised',
    subtitle: 'The median, from booking until the car arrived',
    promised: 'Promised',
    actual: 'Actual',
    empty: 'No pickups on this day.',
  },
  lost: {
    title: 'Demand lost',
    figure: 'Lost to no driver',
    note: '{{amount}} in fares',
    subtitle:
      'Trips that found no driver, however often the rider tried. Put more cars on in these hours.',
    empty: 'No trip went without a driver.',
  },
};
