ALTER TABLE vehicles
  ADD range_km integer CHECK (range_km > 0),
  ADD odometer_metres double precision NOT NULL DEFAULT 0,

  -- The last level that a driver gave, and the odometer at that moment.
  ADD battery_reading integer CHECK (battery_reading BETWEEN 0 AND 100),
  ADD battery_at timestamptz,
  ADD battery_odometer_metres double precision NOT NULL DEFAULT 0,
  -- Put off for as long as the car works. One that stood still may have been charged.
  ADD battery_stale_at timestamptz,

  ADD out_of_service boolean NOT NULL DEFAULT false,
  -- A driver's report that ops have not answered yet: { rideId, driverId, at }.
  ADD problem jsonb,
  ADD CONSTRAINT vehicles_with_a_problem_are_out_of_service CHECK (problem IS NULL OR out_of_service);

-- A car takes its drivers' newest reading. Only one from the running shift still counts.
UPDATE vehicles v
SET battery_reading = d.battery_percent, battery_at = d.battery_at,
    battery_stale_at = CASE WHEN d.counts THEN d.last_seen_at + interval '2 hours' ELSE d.battery_at END
FROM (
  SELECT DISTINCT ON (vehicle_id) *, on_shift AND battery_at >= shift_started_at AS counts
  FROM drivers WHERE battery_at IS NOT NULL
  ORDER BY vehicle_id, counts DESC, battery_at DESC
) d
WHERE d.vehicle_id = v.id;

ALTER TABLE drivers
  DROP battery_percent,
  DROP battery_at,
  -- The last position that was believed, up to which the odometer has counted.
  ADD trusted_lat double precision,
  ADD trusted_lng double precision,
  ADD doubted_since timestamptz,
  ADD last_warning text;
CREATE INDEX drivers_by_car ON drivers (vehicle_id);

ALTER TABLE rides ADD accepted_odometer_metres double precision;
