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
    title: 'Pickup times',
    subtitle:
      'The median wait that the app promised, against the wait that riders had, over the last week.',
    chart: 'Promised and actual pickup times by day',
    empty: 'No pickups in this week yet.',
    tooFew: 'There are too few pickups yet to suggest a scale.',
    onTime: 'In the last {{pickups, number}} pickups, cars came when promised.',
    later:
      'In the last {{pickups, number}} pickups, cars came later than promised. A scale of {{scale, number}} would fit best.',
    sooner:
      'In the last {{pickups, number}} pickups, cars came sooner than promised. A scale of {{scale, number}} would fit best.',
  },
  scale: {
    title: 'ETA scale',
    change: 'Change scale',
    description:
      'Every driving time that riders see is multiplied by this. At 1.2, a drive of 5 minutes shows as 6. Fares do not change.',
    label: 'Scale',
    suggested: 'Recent pickups fit {{scale, number}}.',
    range: 'Enter a number from {{least, number}} to {{most, number}}.',
  },
};
