export default {
  title: "{{name}}'s trip",
  untitled: 'Shared trip',
  loading: 'Finding the trip…',
  map: 'Map of the trip',
  minutes: '{{minutes}} min',
  toPickup: 'to pickup',
  toDestination: 'to go',
  ended: 'This trip is no longer shared',
  endedHint:
    'The ride has ended, or the rider stopped sharing it. Ask them for a new link if you need one.',
  unreachable: 'No connection. We keep trying.',
};
