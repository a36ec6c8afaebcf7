-- Who the desk says that a quote is for. The rider's account follows only once the quote is booked.
CREATE TABLE quoted_callers (
  quote_id uuid PRIMARY KEY REFERENCES quotes ON DELETE CASCADE,
  first_name text NOT NULL,
  language text
);

-- A rating's own text and one later text, each of 500 characters, with a line break between them.
ALTER TABLE ratings
  DROP CONSTRAINT ratings_feedback_check,
  ADD CONSTRAINT ratings_feedback_check CHECK (char_length(feedback) <= 1001);

-- A replaced car's charge that is settled gets a receipt as attempt 0, though it is no payment.
ALTER TABLE receipts
  DROP CONSTRAINT receipts_equal_the_payment,
  ADD CONSTRAINT receipts_equal_the_fare FOREIGN KEY (ride_id, total) REFERENCES rides (id, fare);

CREATE OR REPLACE VIEW open_replaced_car_charges AS
SELECT c.ride_id, c.driver_id, c.charge_reported_at AS since, kept.amount
FROM replaced_cars c, LATERAL (
  SELECT sum(charged - refunded) AS amount FROM card_entries
  WHERE ride_id = c.ride_id AND driver_id = c.driver_id AND attempt = 0
) kept
WHERE c.charge_reported_at IS NOT NULL AND kept.amount > 0
  AND NOT EXISTS (
    SELECT FROM receipts WHERE ride_id = c.ride_id AND attempt = 0 AND issued_at >= c.charge_reported_at
  )
  AND NOT EXISTS (
    SELECT FROM ops_log
    WHERE subject_id = c.ride_id AND action = 'ride.noted' AND created_at >= c.charge_reported_at
  );
