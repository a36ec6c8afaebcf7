CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  model text NOT NULL,
  plate text NOT NULL,
  -- "pa 12-34" and "PA1234" are one plate.
  plate_key text GENERATED ALWAYS AS (regexp_replace(upper(plate), '[^A-Z0-9]', '', 'g')) STORED,
  colour text NOT NULL,
  seats integer NOT NULL DEFAULT 4 CHECK (seats = 4),
  electric boolean NOT NULL DEFAULT true CHECK (electric),
  retired_at timestamptz
);
CREATE UNIQUE INDEX vehicles_one_per_plate ON vehicles (plate_key) WHERE retired_at IS NULL;

CREATE TABLE drivers (
  user_id uuid PRIMARY KEY REFERENCES users,
  full_name text,
  photo_url text,
  work_phone text,
  vehicle_id uuid REFERENCES vehicles,
  vetted_on date,
  trained_on date,
  hours jsonb,

  on_shift boolean NOT NULL DEFAULT false,
  shift_started_at timestamptz,
  shift_ended_at timestamptz,
  shift_ended_by text CHECK (shift_ended_by IN ('driver', 'ops', 'system')),
  pause text CHECK (pause IN ('break', 'charging', 'unanswered')),
  lost_ride jsonb,
  battery_percent integer CHECK (battery_percent BETWEEN 0 AND 100),
  battery_at timestamptz,

  last_lat double precision CHECK (last_lat BETWEEN -90 AND 90),
  last_lng double precision CHECK (last_lng BETWEEN -180 AND 180),
  last_heading integer,
  last_seen_at timestamptz,
  off_road boolean NOT NULL DEFAULT false,

  CONSTRAINT drivers_on_shift_have_a_car CHECK (NOT on_shift OR vehicle_id IS NOT NULL),
  CONSTRAINT drivers_pause_only_on_shift CHECK (on_shift OR pause IS NULL)
-- Every fix rewrites a row; spare room in each page keeps that from touching the indexes.
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX drivers_one_per_car ON drivers (vehicle_id) WHERE on_shift;

CREATE TABLE driver_photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id uuid NOT NULL UNIQUE REFERENCES drivers,
  jpeg bytea NOT NULL
);
