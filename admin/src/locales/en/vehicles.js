export default {
  title: 'Vehicles',
  subtitle: 'Drivers can share a car, one shift at a time.',
  searchHint: 'Plate, model or colour',
  filter: {
    inService: 'In service',
    retired: 'Retired',
  },
  status: {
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
  retire: {
    action: 'Retire',
    title: 'Retire {{plate}}?',
    description: 'It can no longer be given to a driver. Past rides keep it.',
    hasDrivers: '{{names, list}} will need another car to start a shift. Past rides keep this one.',
    confirm: 'Retire vehicle',
    done: 'Vehicle retired.',
  },
  restore: {
    action: 'Put back in service',
    done: 'Vehicle back in service.',
  },
};
