-- A car that was taken off a ride, so that another could finish it.
CREATE TABLE replaced_cars (
  ride_id uuid REFERENCES rides,
  driver_id uuid REFERENCES drivers,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  vehicle jsonb NOT NULL,
  plate_key text GENERATED ALWAYS AS (search_key(vehicle ->> 'plate')) STORED,
  replaced_at timestamptz NOT NULL,
  -- A payment that its driver sent afterwards. It is not the ride's, but a card was charged.
  charge_reported_at timestamptz,
  approval_ref text,
  PRIMARY KEY (ride_id, driver_id)
);
CREATE INDEX replaced_cars_by_driver ON replaced_cars (driver_id);
CREATE INDEX replaced_cars_that_charged ON replaced_cars (charge_reported_at)
  WHERE charge_reported_at IS NOT NULL;

ALTER TABLE rides
  -- What is left of a trip whose car was replaced with the rider aboard. Erasure empties the first two.
  ADD rescue_pickup jsonb,
  ADD rescue_geometry text,
  ADD rescue_metres integer,
  ADD rescue_seconds integer,
  -- The first pickup of such a ride. The ride's other times are those of its present car.
  ADD first_promised_at timestamptz,
  ADD first_arrived_at timestamptz,
  ADD first_started_at timestamptz,
  ADD rebooked_ride_id uuid REFERENCES rides;

ALTER TABLE drivers ADD paused_by_ops boolean NOT NULL DEFAULT false;

-- Erasing either of the two deletes the row.
CREATE TABLE separated_pairs (
  rider_id uuid REFERENCES users,
  driver_id uuid REFERENCES drivers,
  reason text NOT NULL CHECK (reason IN ('felt_unsafe', 'one_star', 'ops')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (rider_id, driver_id)
);

INSERT INTO separated_pairs
SELECT past.* FROM (
  SELECT rider_id, driver_id, 'felt_unsafe', status_at FROM rides
  WHERE status = 'cancelled' AND cancelled_by = 'driver' AND cancel_code = 'felt_unsafe'
  UNION ALL
  SELECT r.rider_id, g.driver_id, 'one_star', g.created_at
  FROM ratings g JOIN rides r ON r.id = g.ride_id WHERE g.stars = 1
) past
WHERE NOT EXISTS (SELECT FROM users WHERE id IN (rider_id, driver_id) AND erased_at IS NOT NULL)
ON CONFLICT DO NOTHING;
