/** What a line of Day close can be. docs/books.md says what each one does to the totals. */
export const ENTRY_KINDS = [
  'charge',
  'overcharge',
  'undercharge',
  'refund',
  'reversal',
  'unpaid',
  'waived',
];

/** `12.06`, `12,06` or `US$ 12` with two decimals. Null unless it is whole cents above zero. */
export function parseAmount(typed) {
  if (typeof typed === 'object') return null;
  const bare = String(typed)
    .replace(/^\s*(US)?\$|USD/i, '')
    .trim();
  const [, whole, cents = ''] = bare.match(/^(\d{1,5})(?:[.,](\d{1,2}))?$/) ?? [];
  return whole && /[1-9]/.test(bare) ? `${Number(whole)}.${cents.padEnd(2, '0')}` : null;
}

/** Whether the card was really charged. A reversed payment was only recorded by mistake. */
export const paymentStands = (payment) => Boolean(payment) && payment.state !== 'reversed';

/** What became of a ride's charge: its state or `partlyRefunded`. Null if it was simply paid. */
export function outcomeOfCharge({ status, charge }) {
  if (!charge) return null;
  const isKept = ['taken', 'settled'].includes(charge.state);
  if (isKept && Number(charge.refunded) > 0) return 'partlyRefunded';
  return status === 'completed' && charge.state === 'taken' ? null : charge.state;
}
