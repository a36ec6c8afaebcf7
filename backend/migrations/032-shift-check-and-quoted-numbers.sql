-- When the running shifts were last found not to have been left on.
ALTER TABLE heartbeat ADD COLUMN shifts_checked_at timestamptz NOT NULL DEFAULT 'epoch';
UPDATE heartbeat SET shifts_checked_at = beat_at WHERE beat_at IS NOT NULL;

-- The number that phoned. Its holder may move to another before the quote is booked.
ALTER TABLE quoted_callers ADD COLUMN phone text;
UPDATE quoted_callers SET phone = u.phone
FROM quotes q JOIN users u ON u.id = q.rider_id WHERE q.id = quote_id;
