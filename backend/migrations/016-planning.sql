-- The finishing car that a ride waits for. It is a plan, not a promise: the car is not held.
ALTER TABLE rides ADD awaited_driver_id uuid REFERENCES drivers;

ALTER TABLE rides ADD drop_off_due_at timestamptz;

ALTER TABLE drivers ADD wait_at jsonb, ADD wait_advised_at timestamptz;

-- Rewritten twice a second and worthless after a crash, so it is kept out of the write-ahead log.
CREATE UNLOGGED TABLE planning_lease (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  holder uuid NOT NULL,
  expires_at timestamptz NOT NULL
);

-- No rider, date or address is kept, so the counts outlive an erasure.
CREATE TABLE booking_counts (
  hour_of_week smallint CHECK (hour_of_week BETWEEN 0 AND 167),
  zone text,
  bookings integer NOT NULL,
  PRIMARY KEY (hour_of_week, zone)
);

CREATE TABLE last_counted_booking (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  created_at timestamptz NOT NULL DEFAULT '-infinity',
  serial bigint NOT NULL DEFAULT 0
);
INSERT INTO last_counted_booking DEFAULT VALUES;
