export default {
  title: 'Settings',
  subtitle: 'Changes reach the app at once.',
  saved: 'Settings saved.',
  notSet: 'Not set',
  dispatch: {
    title: 'Dispatch phone',
    edit: 'Edit dispatch phone',
    subtitle: 'Drivers call it for help, and so do riders whose driver has no work number.',
    notSet: 'Not set, so no one can call you from the app.',
    number: 'Number',
    numberHint: 'A landline will do.',
  },
  company: {
    title: 'Company details',
    edit: 'Edit company details',
    subtitle: 'Printed on every receipt.',
    name: 'Company name',
    nameMissing: "Enter the company's name.",
    address: 'Address',
    taxNumber: 'Tax number',
  },
  pickups: {
    title: 'Arrival times',
    subtitle:
      'The median time that the app promised, against the time that it took, over the last week.',
    heading: 'Wait for the car',
    chart: 'Promised and actual pickup times by day',
    empty: 'No pickups in this week yet.',
    tooFew: 'There are too few pickups yet to learn from. Until then, this scale sets the times.',
    learned:
      'Times adjust by themselves, from {{drives, number}} drives so far. Change the scale only to get ahead of something, such as a flood.',
    onTime: 'In the last {{pickups, number}} pickups, cars came when promised.',
    later:
      'In the last {{pickups, number}} pickups, cars came later than promised. A scale of {{scale, number}} would fit best.',
    sooner:
      'In the last {{pickups, number}} pickups, cars came sooner than promised. A scale of {{scale, number}} would fit best.',
  },
  trips: {
    heading: 'Trip',
    chart: 'Promised and actual trip times by day',
    empty: 'No trips in this week yet.',
  },
  scale: {
    title: 'ETA scale',
    change: 'Change scale',
    description:
      'Going from 1 to 1.2 makes every driving time 20% longer at once. Over the next 50 drives or so, real times take over again, so you need not turn it back. Fares do not change.',
    label: 'Scale',
    suggested: 'Recent pickups fit {{scale, number}}.',
    range: 'Enter a number from {{least, number}} to {{most, number}}.',
  },
};
