-- One index for each way in which the admin narrows a list, in that list's order, so that a page
-- costs the same however much history lies behind it. A booking writes only to the first.
CREATE INDEX rides_by_time ON rides (created_at, serial);
CREATE INDEX rides_by_driver_and_time ON rides (driver_id, created_at, serial)
  WHERE driver_id IS NOT NULL;
CREATE INDEX rides_by_vehicle_and_time ON rides (vehicle_id, created_at, serial)
  WHERE vehicle_id IS NOT NULL;
CREATE INDEX rides_failed_by_time ON rides (status, created_at, serial)
  WHERE status IN ('cancelled', 'no_driver');
CREATE INDEX rides_cancelled_on_the_trip ON rides (status_at)
  WHERE status = 'cancelled' AND started_at IS NOT NULL;

CREATE INDEX ratings_by_time ON ratings (created_at, ride_id);
CREATE INDEX ratings_by_stars ON ratings (stars, created_at, ride_id);
CREATE INDEX ratings_by_driver ON ratings (driver_id, created_at, ride_id);
CREATE INDEX ratings_by_driver_and_stars ON ratings (driver_id, stars, created_at, ride_id);
CREATE INDEX ratings_by_handled ON ratings (num_nonnulls(handled_at), created_at, ride_id);
CREATE INDEX ratings_by_handled_and_stars
  ON ratings (num_nonnulls(handled_at), stars, created_at, ride_id);
CREATE INDEX ratings_by_handled_and_driver
  ON ratings (num_nonnulls(handled_at), driver_id, created_at, ride_id);

CREATE INDEX payments_by_time ON payments (confirmed_at);
CREATE INDEX payments_to_resolve ON payments (confirmed_at) WHERE state = 'unresolved';
CREATE INDEX payments_refunded ON payments (resolved_at) WHERE state = 'refunded';

CREATE INDEX users_on_staff ON users (role) WHERE role <> 'rider';
CREATE INDEX drivers_by_vehicle ON drivers (vehicle_id);
CREATE INDEX ops_log_by_actor ON ops_log (actor_id, id);
CREATE INDEX ops_log_by_subject_type ON ops_log (subject_type, id);
