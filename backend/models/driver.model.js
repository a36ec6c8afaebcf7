import { DataTypes } from 'sequelize';
import { primaryKey } from './columns.js';

// "Busy" is never stored: a driver is busy exactly when an open ride names them.
const FREE_CARS = `
  SELECT d.user_id AS "driverId", d.last_lat AS lat, d.last_lng AS lng, d.off_road AS "offRoad"
  FROM drivers d
  WHERE d.on_shift AND d.pause IS NULL AND d.last_seen_at >= $1
    AND NOT EXISTS (
      SELECT FROM rides r WHERE r.is_open AND r.driver_id IS NOT NULL AND r.driver_id = d.user_id
    )`;

const SAME_SPOT_DEGREES = 0.0005;

export function defineDriver({ sequelize, prepare }) {
  const Driver = sequelize.define('Driver', {
    userId: primaryKey(DataTypes.UUID),
    fullName: DataTypes.TEXT,
    photoUrl: DataTypes.TEXT,
    workPhone: DataTypes.TEXT,
    vehicleId: DataTypes.UUID,
    vettedOn: DataTypes.DATEONLY,
    trainedOn: DataTypes.DATEONLY,
    hours: DataTypes.JSONB,
    onShift: DataTypes.BOOLEAN,
    shiftStartedAt: DataTypes.DATE,
    shiftEndedAt: DataTypes.DATE,
    shiftEndedBy: DataTypes.TEXT,
    pause: DataTypes.TEXT,
    lostRide: DataTypes.JSONB,
    batteryPercent: DataTypes.INTEGER,
    batteryAt: DataTypes.DATE,
    lastLat: DataTypes.DOUBLE,
    lastLng: DataTypes.DOUBLE,
    lastHeading: DataTypes.INTEGER,
    lastSeenAt: DataTypes.DATE,
    offRoad: DataTypes.BOOLEAN,
  });

  const selectFree = prepare(FREE_CARS);
  const selectOneFree = prepare(`${FREE_CARS} AND d.user_id = $2`);
  const updatePosition = prepare(`
    WITH moved AS (
      UPDATE drivers
      SET last_lat = $2, last_lng = $3, last_heading = $4, last_seen_at = $5,
          off_road = $6 OR (off_road AND abs(last_lat - $2) + abs(last_lng - $3) < ${SAME_SPOT_DEGREES})
      WHERE user_id = $1 AND on_shift AND last_seen_at <= $5
      RETURNING off_road
    )
    SELECT d.on_shift AS "onShift", EXISTS (SELECT FROM moved) AS moved,
           (SELECT off_road FROM moved) AS "offRoad",
           r.id AS "rideId", r.rider_id AS "riderId",
           r.eta_seconds AS "etaSeconds", r.eta_routed_at AS "etaRoutedAt"
    FROM drivers d LEFT JOIN rides r ON r.driver_id = d.user_id AND r.is_open
    WHERE d.user_id = $1`);

  Driver.findFree = (heardSince) => selectFree([heardSince]);

  Driver.isFree = async (driverId, heardSince, transaction) =>
    (await selectOneFree([heardSince, driverId], transaction)).length > 0;

  /** Moves the car unless it is off shift or a newer fix is known, and tells of its ride. */
  Driver.recordFix = async (driverId, { lat, lng, heading, recordedAt, offRoad }) =>
    (await updatePosition([driverId, lat, lng, heading, recordedAt, offRoad]))[0];

  return Driver;
}
