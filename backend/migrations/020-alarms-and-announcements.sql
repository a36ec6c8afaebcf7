-- Erasing the rider or the driver empties `position` and `note`.
CREATE TABLE alarms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('alarm', 'safety_concern')),
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('rider', 'driver')),
  ride_id uuid REFERENCES rides,
  driver_id uuid REFERENCES drivers,
  position jsonb,
  idempotency_key uuid,
  raised_at timestamptz NOT NULL,
  escalate_at timestamptz,
  taken_at timestamptz,
  taken_by_id uuid REFERENCES users,
  closed_at timestamptz,
  closed_by_id uuid REFERENCES users,
  note text
);
CREATE UNIQUE INDEX alarms_one_open_per_user ON alarms (user_id)
  WHERE closed_at IS NULL AND kind = 'alarm';
CREATE INDEX alarms_open ON alarms (raised_at) WHERE closed_at IS NULL;
CREATE INDEX alarms_by_user ON alarms (user_id);
CREATE INDEX alarms_by_ride ON alarms (ride_id);

CREATE TABLE announcements (
  audience text PRIMARY KEY CHECK (audience IN ('drivers', 'riders')),
  id uuid NOT NULL,
  en text,
  nl text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CONSTRAINT announcements_say_something CHECK (num_nonnulls(en, nl) > 0)
);
