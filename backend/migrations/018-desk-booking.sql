-- A guest is a rider who is reached on a landline, which other guests may share. A desk-only rider
-- was added by the desk and has never signed in.
ALTER TABLE users
  ADD is_guest boolean NOT NULL DEFAULT false,
  ADD is_desk_only boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT users_guests_never_sign_in CHECK (is_desk_only OR NOT is_guest);

DROP INDEX users_one_per_phone;
CREATE UNIQUE INDEX users_one_per_phone_or_guest
  ON users (phone, (CASE WHEN is_guest THEN search_key(first_name) END)) NULLS NOT DISTINCT
  WHERE deletion_requested_at IS NULL;

-- Set on rides that the desk booked: the address that the links in their texts start with.
ALTER TABLE rides ADD link_origin text;

ALTER TABLE notifications ADD link text CHECK (link IN ('tracking', 'receipt'));

CREATE TABLE receipt_links (
  token_hash text PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides,
  expires_at timestamptz NOT NULL
);
