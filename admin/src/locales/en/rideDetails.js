export default {
  title: 'Ride to {{place}}',
  untitled: 'Ride',
  subtitle: 'Booked {{moment}} · {{distance}}',
  driverUntil: 'Driver until {{time}}',
  map: 'Map of the route',
  pickupNote: 'Note for the driver:',
  erased: {
    title: 'The route is erased',
    hint: 'The rider asked for their data to be deleted. The fare and the receipt remain.',
  },
  cancel: {
    action: 'Cancel ride',
    title: 'Cancel this ride?',
    description: 'The rider and the driver see it at once.',
    unpaid:
      'If you cancel, it will show as unpaid in the day close. If the card was charged, record the payment instead.',
    asUnpaid: 'Cancel as unpaid',
    reason: 'Reason',
    reasonHint: 'The rider reads this.',
    keep: 'Keep ride',
    done: 'Ride cancelled.',
    already:
      'The ride was already cancelled. Your reason is in the timeline, but the rider does not see it.',
  },
};
