-- When any server last found the service working. A gap in `beat_at` is an outage.
CREATE TABLE heartbeat (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  beat_at timestamptz,
  outage_ended_at timestamptz NOT NULL DEFAULT '-infinity'
);
INSERT INTO heartbeat DEFAULT VALUES;
