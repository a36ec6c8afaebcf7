export default {
  title: 'Payment',
  chargedAt: 'Card charged',
  reference: 'Approval reference',
  download: 'Download receipt',
  downloadNumber: 'Download {{number}}',
  thisPayment: 'this payment',
  net: 'Paid in all',
  owed: 'The rider owes {{amount}} for this trip. If the fault was ours, waive the fare.',
  notCharged: 'Not charged',
  declined:
    'The card was declined at {{time}}. If the rider has no other card, cancel the ride, which marks it unpaid.',
  chargedAfterCancel: 'This ride was cancelled, but the card was charged {{amount}}.',
  state: {
    taken: 'Paid',
    unresolved: 'To settle or refund',
    settled: 'Settled',
    refunded: 'Refunded',
    reversed: 'Reversed',
  },
  later: { refunded: 'Paid, later refunded', reversed: 'Recorded, later reversed' },
  kind: {
    charge: 'Card payment',
    overcharge: 'Terminal charged more',
    undercharge: 'Terminal charged less',
    refund: 'Refund',
    reversal: 'Reversal',
    unpaid: 'Unpaid',
    waived: 'Waived',
  },
  reason: {
    missing: 'Give a reason.',
    onCreditNote: 'The rider and the bookkeeper read this on the credit note.',
    inBooks: 'The bookkeeper reads this. The rider does not.',
  },
  record: {
    action: 'Record payment',
    title: 'Record a payment of {{amount}}',
    onlyWithSlip: "Do this only with the terminal's slip for that amount in hand.",
    effect: 'It completes the ride and gives the rider a receipt.',
    effect_completed: 'The rider gets a new receipt.',
    effect_cancelled: 'The ride stays cancelled, and you then settle or refund the charge.',
    referenceHint: 'Optional. Its last {{digits}} digits, not those of the card number.',
    referenceInvalid: 'Enter {{digits}} digits, or nothing.',
    date: 'Date on the slip',
    dateHint: 'The takings count for this day.',
    time: 'Time on the slip',
    beforeBooking: 'The ride was only booked on {{moment}}.',
    done: 'The payment is recorded, dated {{moment}}.',
    otherTime:
      'This payment was already recorded, dated {{moment}}. To change that, a manager reverses it and records it again.',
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
    action: 'Record refund',
    title: 'Record a refund',
    description:
      'Tyari moves no money, so first make the refund on the terminal of {{plate}}. The rider gets a credit note.',
    amount: 'Amount refunded (USD)',
    most: 'At most {{amount}}.',
    beforeCharge: 'The card was only charged on {{moment}}.',
    done: 'Refund of {{amount}} recorded, with credit note {{number}}.',
  },
  slipAmount: {
    action: 'Note a wrong amount',
    title: 'The terminal charged another amount',
    description:
      'The day then matches the terminal. The fare and the receipt stay as they are. If the rider paid too much, refund that next.',
    amount: 'Amount on the slip (USD)',
    now: 'The charge counts as {{amount}} now.',
    submit: 'Note amount',
  },
  reverse: {
    action: 'Reverse payment',
    title: 'Reverse the payment of {{amount}}?',
    description:
      'Only for a payment that the terminal never took. It comes off its own day, a credit note cancels its receipt, and the trip counts as unpaid.',
    description_replacedCar:
      'Only for a payment that the terminal never took. It comes off its own day.',
    done: 'Payment reversed.',
  },
  waive: {
    action: 'Waive fare',
    title: 'Waive the fare of {{amount}}?',
    description:
      'The rider then owes nothing, and Day close lists it apart from unpaid fares. This cannot be undone.',
    done: 'Fare waived.',
  },
};
