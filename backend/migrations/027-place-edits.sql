-- Places that ops added to the map, or that stand in for one of the map's own.
CREATE TABLE place_edits (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  other_names text[] NOT NULL DEFAULT '{}',
  category text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  -- { label, lat, lng }, since the map's places have no id that would outlive an import.
  replaces jsonb UNIQUE
);
