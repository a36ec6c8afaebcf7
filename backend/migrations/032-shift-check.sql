-- When the running shifts were last found not to have been left on.
ALTER TABLE heartbeat ADD COLUMN shifts_checked_at timestamptz NOT NULL DEFAULT 'epoch';
UPDATE heartbeat SET shifts_checked_at = beat_at WHERE beat_at IS NOT NULL;
