import { COLOUR_NAMES } from '@tyari/common/i18n.js';
import { DataTypes } from 'sequelize';
import { uuidKey } from './columns.js';
import { BATTERY_COLUMNS, BATTERY_PERCENT } from './queries/carCondition.queries.js';
import { isActive } from './queries/fragments.js';
import { selectPage } from './queries/selectPage.js';
import { matchesSearch } from './queries/wordSearch.js';

// The admin shows a colour in the reader's language, so it is found in either.
const COLOUR_TRANSLATIONS = `
  (SELECT value FROM jsonb_each($colourNames::jsonb) WHERE value ? lower(v.colour))`;

const VEHICLES = {
  columns: `
    v.id, v.model, v.plate, v.colour, v.seats, v.electric, v.retired_at AS "retiredAt",
    v.range_km AS "rangeKm", v.out_of_service AS "outOfService", v.problem, ${BATTERY_COLUMNS},
    (SELECT full_name FROM drivers WHERE vehicle_id = v.id AND on_shift) AS "onShiftWith",
    ARRAY(
      SELECT d.full_name FROM drivers d JOIN users u ON u.id = d.user_id
      WHERE d.vehicle_id = v.id AND ${isActive('u')}
      ORDER BY 1
    ) AS "driverNames"`,
  from: 'vehicles v',
};

const BY_PLATE = { 'v.plate_key': 'text', 'v.id': 'uuid' };
const VEHICLE_ORDERS = {
  plate: BY_PLATE,
  // Cars with no level come after the full ones.
  battery: { [`coalesce(${BATTERY_PERCENT}, 101)`]: 'int', ...BY_PLATE },
};

const VEHICLE_STATUSES = {
  in_service: 'v.retired_at IS NULL',
  out_of_service: 'v.retired_at IS NULL AND v.out_of_service',
  retired: 'v.retired_at IS NOT NULL',
};

const ONE_VEHICLE = `SELECT ${VEHICLES.columns} FROM ${VEHICLES.from} WHERE v.id = $id`;

const CHOICES = `
  SELECT id AS value, plate || ' · ' || model AS label FROM vehicles
  WHERE retired_at IS NULL ORDER BY label`;

export function defineVehicle({ sequelize, sql }) {
  const Vehicle = sequelize.define('Vehicle', {
    id: uuidKey(),
    model: DataTypes.TEXT,
    plate: DataTypes.TEXT,
    colour: DataTypes.TEXT,
    seats: DataTypes.INTEGER,
    electric: DataTypes.BOOLEAN,
    retiredAt: DataTypes.DATE,
    rangeKm: DataTypes.INTEGER,
    odometerMetres: DataTypes.DOUBLE,
    batteryReading: DataTypes.INTEGER,
    batteryAt: DataTypes.DATE,
    batteryOdometerMetres: DataTypes.DOUBLE,
    batteryStaleAt: DataTypes.DATE,
    outOfService: DataTypes.BOOLEAN,
    problem: DataTypes.JSONB,
  });

  return Object.assign(Vehicle, {
    read: async (id, now) => (await sql(ONE_VEHICLE, { id, now }))[0],
    readChoices: () => sql(CHOICES),

    readPage({ sort, ...filters }, now) {
      const search =
        filters.q && matchesSearch('v.plate', 'v.model', 'v.colour', COLOUR_TRANSLATIONS);
      const where = [VEHICLE_STATUSES[filters.status], search];
      return selectPage(
        sql,
        { ...VEHICLES, where, order: VEHICLE_ORDERS[sort] },
        { ...filters, now, colourNames: JSON.stringify(COLOUR_NAMES) },
      );
    },
  });
}
