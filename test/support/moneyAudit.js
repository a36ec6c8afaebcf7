const gapsIn = (numbers, counter) => `
  SELECT number FROM (SELECT number, row_number() OVER (ORDER BY number) AS place FROM ${numbers}) c
  WHERE substring(number FROM '[0-9]+')::int <> place
  UNION ALL
  SELECT ${counter}::text FROM receipt_counter WHERE ${counter} <> (SELECT count(*) FROM ${numbers})`;

const sumOf = (...kinds) =>
  `coalesce(sum(e.amount) FILTER (WHERE e.kind IN (${kinds.map((kind) => `'${kind}'`)})), 0)`;

// Summed from the stored rows, and not through the views that the server reads.
const LEFT = `${sumOf('charge', 'overcharge')} - ${sumOf('undercharge', 'refund', 'reversal')}`;

/** What must hold for the books, each as a query for the rows that break it. */
export const MONEY_BREACHES = {
  'a completed ride lacks one payment and one receipt equal to its quote': `
    SELECT r.id FROM rides r JOIN quotes q ON q.id = r.quote_id
    WHERE r.status = 'completed' AND (
      SELECT count(*) FROM payments p JOIN receipts c USING (ride_id, attempt)
      WHERE p.ride_id = r.id AND p.amount = q.total AND c.total = q.total
        AND q.total = (SELECT sum((line ->> 'amount')::numeric) FROM jsonb_array_elements(c.lines) line)
    ) <> 1`,
  "a payment does not fit its ride's state": `
    SELECT r.id FROM payments p JOIN rides r ON r.id = p.ride_id
    WHERE r.is_open OR (p.state NOT IN ('refunded', 'reversed')
      AND r.status <> CASE p.state WHEN 'taken' THEN 'completed' ELSE 'cancelled' END)`,
  'a payment lacks exactly one charge of its fare': `
    SELECT p.ride_id FROM payments p, generate_series(1, p.attempt) each_attempt
    WHERE ARRAY(SELECT amount FROM ledger_entries
                WHERE ride_id = p.ride_id AND attempt = each_attempt AND kind = 'charge') <> ARRAY[p.amount]`,
  'more was given back than was paid, or a state hides what is left': `
    SELECT e.ride_id, ${LEFT} AS left FROM ledger_entries e JOIN payments p USING (ride_id)
    WHERE e.attempt > 0 GROUP BY e.ride_id, e.attempt, p.attempt, p.state
    HAVING ${LEFT} < 0 OR (${LEFT} = 0) <> (e.attempt < p.attempt OR p.state IN ('refunded', 'reversed'))`,
  "a replaced car's charge is not in the books once, or more was given back": `
    SELECT c.ride_id FROM replaced_cars c LEFT JOIN ledger_entries e USING (ride_id, driver_id)
    GROUP BY c.ride_id, c.driver_id
    HAVING ${LEFT} < 0
      OR count(*) FILTER (WHERE e.kind = 'charge') <> num_nonnulls(c.charge_reported_at)`,
  'the entries do not sum to the takings': `
    SELECT ${LEFT} FROM ledger_entries e
    HAVING ${LEFT} <> (SELECT coalesce(sum(charged - refunded), 0) FROM ledger)`,
  'a ride hides its corrections': `
    SELECT ride_id FROM payments JOIN ledger_entries USING (ride_id)
    WHERE kind <> 'charge' AND ledger_entries.attempt > 0 AND NOT is_corrected`,
  'a reversed receipt has no credit note': `
    SELECT c.number FROM receipts c JOIN ledger_entries e USING (ride_id, attempt)
    WHERE e.kind = 'reversal' AND e.credit_note IS NULL`,
  'the receipt numbers have a gap or a repeat': gapsIn('receipts', 'last_number'),
  'the credit note numbers have a gap or a repeat': gapsIn(
    '(SELECT credit_note AS number FROM ledger_entries WHERE credit_note IS NOT NULL) notes',
    'last_credit_note',
  ),
};
