-- Who the desk says that a quote is for. The rider's account follows only once the quote is booked.
CREATE TABLE quoted_callers (
  quote_id uuid PRIMARY KEY REFERENCES quotes ON DELETE CASCADE,
  -- Its holder may move to another number before the quote is booked.
  phone text NOT NULL,
  first_name text NOT NULL,
  language text
);

-- A rating's own text and one later text, each of 500 characters, with a line break between them.
ALTER TABLE ratings
  DROP CONSTRAINT ratings_feedback_check,
  ADD CONSTRAINT ratings_feedback_check CHECK (char_length(feedback) <= 1001);

-- A trip is not uncollected while anything is left of what a replaced car charged for it.
CREATE OR REPLACE VIEW uncollected_fares AS
SELECT r.id AS ride_id, r.rider_id, r.fare AS amount, r.status_at AS at, r.driver_id, r.vehicle_id,
       r.vehicle ->> 'plate' AS plate, w.reason,
       CASE WHEN w.id IS NOT NULL OR r.cancel_code IN ('car_problem', 'driver_unavailable')
            THEN 'waived' ELSE 'unpaid' END AS kind
FROM (
  SELECT id, rider_id, fare, status_at, driver_id, vehicle_id, vehicle, cancel_code FROM rides
  WHERE status = 'cancelled' AND started_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM payments WHERE ride_id = rides.id)
  UNION ALL
  SELECT id, rider_id, fare, status_at, driver_id, vehicle_id, vehicle, cancel_code
  FROM rides JOIN payments ON ride_id = id
  WHERE state = 'reversed' AND (status = 'completed' OR started_at IS NOT NULL)
) r
LEFT JOIN LATERAL (
  SELECT id, reason FROM ledger_entries WHERE ride_id = r.id AND kind = 'waived' LIMIT 1
) w ON true
WHERE r.driver_id IS NOT NULL AND NOT EXISTS (
  SELECT FROM card_entries WHERE ride_id = r.id AND attempt = 0 HAVING sum(charged - refunded) > 0
);
