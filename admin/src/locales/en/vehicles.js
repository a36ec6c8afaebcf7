export default {
  title: 'Vehicles',
  subtitle: 'Drivers can share a car, one shift at a time.',
  searchHint: 'Plate, model or colour',
  batteryGiven: 'Last reading',
  filter: {
    inFleet: 'In the fleet',
    retired: 'Retired',
  },
  sort: {
    label: 'Sort by',
    battery: 'Lowest battery',
  },
  status: {
    problem: 'Problem reported',
    retired: 'Retired {{date}}',
    parked: 'Parked',
    onTheRoad: 'On the road',
  },
  empty: {
    title: 'No vehicles yet',
    hint: 'Add a car here, then give it to a driver.',
  },
  field: {
    model: 'Make and model',
    modelMissing: 'Enter the make and model.',
    plate: 'Plate',
    plateMissing: 'Enter the plate.',
    colour: 'Colour',
    colourMissing: 'Enter the colour.',
    range: 'Range (km)',
    rangeHint: 'On a full battery, in town. Left empty, it counts as {{assumed}} km.',
    rangeInvalid: 'Enter whole kilometres, from {{least}} to {{most}}.',
  },
  add: {
    action: 'Add vehicle',
    title: 'Add a vehicle',
    description:
      'Riders look for the car by these. Every car is electric and seats {{seats}} passengers.',
    done: 'Vehicle added.',
  },
  edit: {
    done: 'Vehicle saved.',
  },
  takeOut: {
    action: 'Take out of service',
    keep: 'Keep out of service',
    title: 'Take {{plate}} out of service?',
    description:
      'It gets no rides until you put it back. A ride that its driver has accepted goes on.',
    done: 'Vehicle out of service.',
  },
  putBack: {
    action: 'Put back in service',
    done: 'Vehicle back in service.',
  },
  retire: {
    action: 'Retire',
    title: 'Retire {{plate}}?',
    description: 'It can no longer be given to a driver. Past rides keep it.',
    hasDrivers: '{{names, list}} will need another car to start a shift. Past rides keep this one.',
    confirm: 'Retire vehicle',
    done: 'Vehicle retired.',
  },
  restore: {
    action: 'Return to the fleet',
    done: 'Vehicle back in the fleet.',
  },
};
