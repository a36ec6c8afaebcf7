-- A record and its log entry are written together, so this index also stops a second record.
ALTER TABLE ops_log ADD COLUMN idempotency_key uuid;
CREATE UNIQUE INDEX ops_log_by_key ON ops_log (idempotency_key, actor_id)
  WHERE idempotency_key IS NOT NULL;
