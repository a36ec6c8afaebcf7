-- The car's way to the pickup, as an encoded polyline. It is empty while the first one is being
-- routed, and null whenever no car is coming.
ALTER TABLE rides ADD COLUMN approach_geometry text;
