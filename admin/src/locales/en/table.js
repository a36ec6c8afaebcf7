export default {
  actions: 'Actions',
  actionsFor: 'Actions for {{name}}',
  rideOf: 'Ride of',
  pagesOf: 'Pages of {{list}}',
  previous: 'Previous',
  next: 'Next',
  noMatch: {
    title: 'Nothing matches',
    hint: 'Change or clear the filters to see more.',
  },
  filter: {
    search: 'Search',
    clear: 'Clear',
    from: 'From',
    to: 'To',
    allDrivers: 'All drivers',
  },
};
