-- A reason is either a code that apps translate or typed text. Only typed text can name a person,
-- so it gets columns of its own, which erasure empties.
ALTER TABLE rides RENAME cancel_reason TO cancel_note;
ALTER TABLE rides ADD cancel_code text;
ALTER TABLE ride_events ADD reason_code text;

UPDATE rides SET cancel_code = cancel_note, cancel_note = NULL
WHERE cancel_note IN (
  'rider_no_show', 'rider_asked', 'cannot_reach_pickup', 'too_many_passengers', 'car_problem',
  'felt_unsafe', 'driver_unavailable'
);

UPDATE ride_events e SET reason_code = e.note, note = NULL
FROM rides r
WHERE r.id = e.ride_id AND e.note IS NOT NULL AND (e.step <> 'cancel' OR r.cancel_code IS NOT NULL);
