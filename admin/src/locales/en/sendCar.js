export default {
  another: 'Send another car',
  choose: 'Choose a car',
  beforePickup: '{{name}} loses this ride and cannot get it back. The fare stays the same.',
  riderAboard:
    'The new car comes to where the rider is now, and the fare stays the same. {{name}} loses the ride, and gets no other until they report back.',
  positionOld:
    'The position is out of date, so ask the rider where they are and tell the new driver.',
  driveTo: 'Driving time to {{place}}',
  letDispatchChoose: 'Let dispatch choose',
  noneFree: 'No other car is free now. Dispatch will look for the first that comes free.',
  submit: 'Send car',
  offered: 'Offered to {{name}}.',
  searching: 'Dispatch is choosing a car.',
  brokenOff: 'The trip was broken off at {{place}}, to go on in another car.',
  charged:
    '{{name}} reported a card payment of {{amount}} at {{time}}, after losing this ride (reference: {{reference}}). It counts in the takings of that car. Once the ride has ended, a manager can refund it. If the rider paid only once, add a note to keep it. Any note on this ride ends the alert, and the charge then holds up no deletion.',
  bookAgain: { action: 'Book again', done: 'Booked again.', open: 'Open the new ride' },
  alert: {
    rider_stranded: 'Stranded rider is waiting for another car',
    rider_left_stranded: 'No car was found for a stranded rider',
    rider_waiting: 'Rider is waiting with no car',
    ride_declined: 'No driver took a ride, though a car is free',
    charged_after_replacement: '{{amount}} charged by a driver who was replaced',
  },
};
