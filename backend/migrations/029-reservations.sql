-- A quote with a time can only be reserved, and one without can only be booked for now.
ALTER TABLE quotes ADD pickup_at timestamptz;

-- The agreed time of a ride that was reserved.
ALTER TABLE rides ADD pickup_at timestamptz;

-- The places and the frozen fare are the quote's. So is the ride, and a quote has one at most.
CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  quote_id uuid NOT NULL UNIQUE REFERENCES quotes ON DELETE CASCADE,
  rider_id uuid NOT NULL REFERENCES users,
  pickup_at timestamptz NOT NULL,
  pickup_note text,
  -- Set if the desk booked it, and handed on to the ride.
  link_origin text,
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'dispatched', 'cancelled')),
  ride_id uuid REFERENCES rides CHECK ((ride_id IS NOT NULL) = (status = 'dispatched')),
  cancel_reason text CHECK ((cancel_reason IS NOT NULL) = (status = 'cancelled')),
  created_at timestamptz NOT NULL,
  reminded_at timestamptz,
  -- Since when it has looked impossible, and when the rider was told so.
  doubted_since timestamptz,
  warned_at timestamptz
);
CREATE INDEX reservations_by_time ON reservations (status, pickup_at);
CREATE INDEX reservations_by_rider ON reservations (rider_id);
