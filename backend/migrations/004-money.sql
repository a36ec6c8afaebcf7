CREATE TABLE payments (
  ride_id uuid PRIMARY KEY,
  amount numeric(8, 2) NOT NULL,
  method text NOT NULL DEFAULT 'card_in_car' CHECK (method = 'card_in_car'),
  -- The driver whose terminal took the card, also when ops typed the slip in.
  confirmed_by_driver_id uuid NOT NULL REFERENCES drivers,
  recorded_by_ops_id uuid REFERENCES users,
  approval_ref text CHECK (approval_ref ~ '^[0-9]{4}$'),
  confirmed_at timestamptz NOT NULL,
  state text NOT NULL CHECK (state IN ('taken', 'unresolved', 'settled', 'refunded')),
  resolved_at timestamptz CHECK ((resolved_at IS NOT NULL) = (state IN ('settled', 'refunded'))),
  CONSTRAINT payments_equal_the_fare FOREIGN KEY (ride_id, amount) REFERENCES rides (id, fare),
  UNIQUE (ride_id, amount)
);
CREATE INDEX payments_by_driver ON payments (confirmed_by_driver_id, confirmed_at);

CREATE TABLE receipts (
  ride_id uuid PRIMARY KEY,
  number text NOT NULL UNIQUE,
  lines jsonb NOT NULL,
  total numeric(8, 2) NOT NULL,
  issued_at timestamptz NOT NULL,
  CONSTRAINT receipts_equal_the_payment
    FOREIGN KEY (ride_id, total) REFERENCES payments (ride_id, amount)
);

-- A row, since a sequence would leave a gap whenever a payment rolled back.
CREATE TABLE receipt_counter (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  last_number integer NOT NULL
);
INSERT INTO receipt_counter (last_number) VALUES (0);
