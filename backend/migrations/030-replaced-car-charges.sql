-- What a replaced car's terminal charged is in the ledger as attempt 0, since it is no payment of
-- the ride.
INSERT INTO ledger_entries (ride_id, kind, attempt, amount, at, recorded_at, driver_id, vehicle_id,
                            plate, approval_ref)
SELECT r.id, 'charge', 0, r.fare, c.charge_reported_at, c.charge_reported_at, c.driver_id,
       c.vehicle_id, c.vehicle ->> 'plate', c.approval_ref
FROM replaced_cars c JOIN rides r ON r.id = c.ride_id WHERE c.charge_reported_at IS NOT NULL;

-- Such a charge is open until it is given back, or someone writes a note on the ride. The log is
-- asked, since erasure deletes notes.
CREATE VIEW open_replaced_car_charges AS
SELECT c.ride_id, c.driver_id, c.charge_reported_at AS since, kept.amount
FROM replaced_cars c, LATERAL (
  SELECT sum(charged - refunded) AS amount FROM card_entries
  WHERE ride_id = c.ride_id AND driver_id = c.driver_id
) kept
WHERE c.charge_reported_at IS NOT NULL AND kept.amount > 0 AND NOT EXISTS (
  SELECT FROM ops_log
  WHERE subject_id = c.ride_id AND action = 'ride.noted' AND created_at >= c.charge_reported_at
);

-- The sums are those of the ride's own payment or, if it has none, of its replaced cars.
CREATE OR REPLACE FUNCTION money_of_ride(ride uuid) RETURNS jsonb STABLE
RETURN (
  SELECT jsonb_build_object(
    'at', min(at),
    'charged', sum(charged)::text,
    'refunded', sum(refunded)::text,
    'net', sum(charged - refunded)::text,
    'creditNotes', (
      SELECT jsonb_agg(jsonb_build_object(
        'number', credit_note, 'kind', kind, 'amount', amount::text, 'reason', reason,
        'issuedAt', recorded_at
      ) ORDER BY id)
      FROM ledger_entries WHERE ride_id = ride AND credit_note IS NOT NULL
    )
  )
  FROM card_entries
  WHERE ride_id = ride AND (attempt > 0 OR NOT EXISTS (SELECT FROM payments WHERE ride_id = ride))
);
