import { matchesSearch } from './wordSearch.js';

const DRIVERS = {
  columns: `
    d.user_id AS "userId", d.full_name AS "fullName", u.phone, d.work_phone AS "workPhone",
    d.photo_url AS "photoUrl", d.vetted_on AS "vettedOn", d.trained_on AS "trainedOn", d.hours,
    d.on_shift AS "onShift", d.pause, (d.last_seen_at < $heardSince) IS TRUE AS "isSilent",
    u.deactivated_at AS "deactivatedAt", d.vehicle_id AS "vehicleId",
    CASE WHEN v.id IS NOT NULL THEN
      json_build_object('id', v.id, 'model', v.model, 'plate', v.plate, 'colour', v.colour)
    END AS vehicle,
    (SELECT status FROM rides WHERE is_open AND driver_id = d.user_id) AS "rideStatus"`,
  from: `
    drivers d
    JOIN users u ON u.id = d.user_id AND u.role = 'driver' AND u.deletion_requested_at IS NULL
    LEFT JOIN vehicles v ON v.id = d.vehicle_id`,
  order: { 'lower(d.full_name)': 'text', 'd.user_id': 'uuid' },
};

const DRIVER_STATUSES = {
  active: 'u.deactivated_at IS NULL',
  on_shift: 'd.on_shift',
  unchecked: 'u.deactivated_at IS NULL AND (d.vetted_on IS NULL OR d.trained_on IS NULL)',
  deactivated: 'u.deactivated_at IS NOT NULL',
};

const VEHICLES = {
  columns: `
    v.id, v.model, v.plate, v.colour, v.seats, v.electric, v.retired_at AS "retiredAt",
    (SELECT full_name FROM drivers WHERE vehicle_id = v.id AND on_shift) AS "onShiftWith",
    ARRAY(
      SELECT d.full_name FROM drivers d JOIN users u ON u.id = d.user_id
      WHERE d.vehicle_id = v.id AND u.deactivated_at IS NULL AND u.deletion_requested_at IS NULL
      ORDER BY 1
    ) AS "driverNames"`,
  from: 'vehicles v',
  order: { 'v.plate_key': 'text', 'v.id': 'uuid' },
};

const VEHICLE_STATUSES = {
  in_service: 'v.retired_at IS NULL',
  retired: 'v.retired_at IS NOT NULL',
};

const one = ({ columns, from }, idColumn) =>
  `SELECT ${columns} FROM ${from} WHERE ${idColumn} = $id`;

export const fleetQueries = ({ selectOne, selectPage }) => ({
  readDriver: (id, heardSince) => selectOne(one(DRIVERS, 'd.user_id'), { id, heardSince }),
  readVehicle: (id) => selectOne(one(VEHICLES, 'v.id'), { id }),

  pageOfDrivers(filters, heardSince) {
    const search = filters.q && matchesSearch('d.full_name', 'u.phone', 'v.plate', 'd.work_phone');
    const where = [DRIVER_STATUSES[filters.status], search];
    return selectPage({ ...DRIVERS, where }, { ...filters, heardSince });
  },

  pageOfVehicles(filters) {
    const search = filters.q && matchesSearch('v.plate', 'v.model', 'v.colour');
    return selectPage({ ...VEHICLES, where: [VEHICLE_STATUSES[filters.status], search] }, filters);
  },
});
