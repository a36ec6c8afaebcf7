// These pieces read `drivers` under the alias that they are given.

/** A column of the driver's running shift, or else of their last. */
export const ofLatestShift = (driver, column) =>
  `(SELECT ${column} FROM shifts WHERE driver_id = ${driver}.user_id ORDER BY serial DESC LIMIT 1)`;

/** Each run of days on which the driver is absent, as `{ from, to }`, oldest first. */
export const absencesOf = (driver) => `(
  SELECT coalesce(json_agg(json_build_object('from', lower(days), 'to', upper(days) - 1)), '[]')
  FROM unnest(${driver}.absent_days) days
)`;
