-- A trusted extension, so the database's owner may add it.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Equal for texts that differ only in case, accents, spacing or punctuation. It lists what to drop,
-- since what counts as a letter depends on the database's locale.
CREATE FUNCTION search_key(typed text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
  translate(lower(normalize(typed, NFKD)), 'Ħħ', 'hh'),
  '[\u0001-/:-@\[-`{-\u00bf\u02b0-\u036f\u2000-\u206f]+', '', 'g'
);

-- What a ride is found by. Drivers and cars stand here by id, so editing one rewrites no rides.
CREATE VIEW ride_search_source AS
SELECT r.id, r.created_at, r.serial, r.status, r.is_open, r.rider_id, r.driver_id, r.vehicle_id,
       search_key(u.phone) AS rider_phone,
       concat_ws(' ', search_key(u.first_name), search_key(q.pickup ->> 'label'),
                 search_key(q.dropoff ->> 'label'), search_key(r.vehicle ->> 'plate'),
                 search_key(q.pickup ->> 'detail'), search_key(q.dropoff ->> 'detail'),
                 p.approval_ref) AS words
FROM rides r
JOIN users u ON u.id = r.rider_id
JOIN quotes q ON q.id = r.quote_id
LEFT JOIN payments p ON p.ride_id = r.id;

-- An indexed copy for closed rides. The few open ones are searched in the view, so booking and
-- driving write nothing here.
CREATE TABLE ride_search AS SELECT * FROM ride_search_source WHERE NOT is_open ORDER BY serial;
ALTER TABLE ride_search ADD PRIMARY KEY (id), ADD FOREIGN KEY (id) REFERENCES rides;
CREATE INDEX ride_search_by_time ON ride_search (created_at, serial);
CREATE INDEX ride_search_by_rider ON ride_search (rider_id);
CREATE INDEX ride_search_by_driver ON ride_search (driver_id);
CREATE INDEX ride_search_by_vehicle ON ride_search (vehicle_id);
-- With fastupdate, one payment in some thousands would wait while all the others were indexed.
CREATE INDEX ride_search_by_text ON ride_search
  USING gin (words gin_trgm_ops, rider_phone gin_trgm_ops) WITH (fastupdate = off);
ANALYZE ride_search;
DROP INDEX rides_by_vehicle_and_time;

CREATE FUNCTION refresh_ride_search() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  ride_ids uuid[] := ARRAY[NEW.id];
  ride uuid;
BEGIN
  IF TG_TABLE_NAME = 'users' THEN
    ride_ids := ARRAY(SELECT id FROM rides WHERE rider_id = NEW.id AND NOT is_open);
  END IF;
  FOREACH ride IN ARRAY ride_ids LOOP
    -- Locked before reading, or a refresh that raced an erasure could write the old words back.
    PERFORM FROM ride_search WHERE id = ride FOR UPDATE;
    INSERT INTO ride_search SELECT * FROM ride_search_source WHERE id = ride
    ON CONFLICT (id) DO UPDATE
    SET (created_at, status, driver_id, vehicle_id, rider_phone, words) =
        (excluded.created_at, excluded.status, excluded.driver_id, excluded.vehicle_id,
         excluded.rider_phone, excluded.words)
    WHERE ride_search IS DISTINCT FROM excluded;
  END LOOP;
  RETURN NULL;
END $$;

-- Both wait for the commit, and so see the payment that closes a ride and all that erasure removes.
CREATE CONSTRAINT TRIGGER ride_search_follows_rides AFTER INSERT OR UPDATE ON rides
  INITIALLY DEFERRED FOR EACH ROW WHEN (NOT NEW.is_open) EXECUTE FUNCTION refresh_ride_search();
CREATE CONSTRAINT TRIGGER ride_search_follows_riders AFTER UPDATE OF first_name, phone ON users
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION refresh_ride_search();
