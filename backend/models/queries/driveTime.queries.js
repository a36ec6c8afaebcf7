const LOCK = 'SELECT FROM drive_time_model FOR UPDATE';

// In one statement, so that the totals and the effects are of the same moment.
const UPDATE_SINCE = `
  SELECT drives, trust, absorbed_scale AS "absorbedScale", (
    SELECT coalesce(json_agg(e), '[]') FROM (
      SELECT key, size, doubt, at_ms AS at FROM drive_time_effects WHERE changed_by_drive > $drives
    ) e
  ) AS effects FROM drive_time_model`;

const SAVE = `
  WITH totals AS (
    UPDATE drive_time_model SET drives = $drives, trust = $trust, absorbed_scale = $absorbedScale
  )
  INSERT INTO drive_time_effects (key, size, doubt, at_ms, changed_by_drive)
  SELECT *, $drives FROM json_to_recordset($effects) e (key bigint, size float8, doubt float8, at bigint)
  ON CONFLICT (key) DO UPDATE
  SET size = excluded.size, doubt = excluded.doubt, at_ms = excluded.at_ms,
      changed_by_drive = excluded.changed_by_drive`;

export const driveTimeQueries = (sql) => ({
  lock: (transaction) => sql(LOCK, {}, transaction),
  readUpdateSince: async (drives, transaction) =>
    (await sql(UPDATE_SINCE, { drives }, transaction))[0],
  save: ({ effects, ...totals }, transaction) =>
    sql(SAVE, { ...totals, effects: JSON.stringify(effects) }, transaction),
});
