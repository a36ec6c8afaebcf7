export default {
  title: 'Payment',
  chargedAt: 'Card charged',
  reference: 'Approval reference',
  download: 'Download receipt',
  unpaid: 'Unpaid',
  notCharged: 'Not charged',
  declined:
    'The card was declined at {{time}}. If the rider has no other card, cancel the ride, which marks it unpaid.',
  chargedAfterCancel: 'This ride was cancelled, but the card was charged {{amount}}.',
  state: {
    taken: 'Paid',
    unresolved: 'To settle or refund',
    settled: 'Settled',
    refunded: 'Refunded',
  },
  record: {
    action: 'Record payment',
    title: 'Record a payment of {{amount}}',
    completes:
      "Do this only with the terminal's slip for that amount in hand. It completes the ride and gives the rider a receipt.",
    staysCancelled:
      "Do this only with the terminal's slip for that amount in hand. The ride stays cancelled, and you then settle or refund the charge.",
    referenceHint: 'Optional. Its last {{digits}} digits, not those of the card number.',
    referenceInvalid: 'Enter {{digits}} digits, or nothing.',
    date: 'Date on the slip',
    dateHint: 'The takings count for this day.',
    time: 'Time on the slip',
    inFuture: 'That time has not come yet.',
    beforeBooking: 'The ride was only booked on {{moment}}.',
    done: 'The payment is recorded, dated {{moment}}.',
    otherReference:
      'This payment was already recorded, with reference {{stored}}. Your {{typed}} is in the timeline. Check the terminal for a double charge.',
  },
  settle: {
    action: 'Settle',
    title: 'Keep the {{amount}}?',
    description: 'Settle the charge if the rider did get the trip. It stays in the takings.',
    done: 'Charge settled.',
  },
  refund: {
    action: 'Mark refunded',
    title: 'Mark {{amount}} as refunded?',
    description:
      "Tyari moves no money, so make the refund on the card terminal first. It then comes off today's takings.",
    done: 'Charge marked as refunded.',
  },
};
