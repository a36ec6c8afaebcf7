-- What the fleet's drives have shown about travel times. No row names a ride, a person or a car.
CREATE TABLE drive_time_model (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  drives integer NOT NULL DEFAULT 0,
  -- From 0 to 1: how far the effects count.
  trust double precision NOT NULL DEFAULT 0,
  -- The logarithm of the part of ops' scale that the effects have taken over.
  absorbed_scale double precision NOT NULL DEFAULT 0
);
INSERT INTO drive_time_model DEFAULT VALUES;

-- One running average for each hour, length or zone.
CREATE TABLE drive_time_effects (
  key bigint PRIMARY KEY,
  size double precision NOT NULL,
  doubt double precision NOT NULL,
  -- Only an effect that fades has a time.
  at_ms bigint,
  -- The count of drives at its last change, so that a server reads only what it lacks.
  changed_by_drive integer NOT NULL
);
CREATE INDEX drive_time_effects_by_change ON drive_time_effects (changed_by_drive);
