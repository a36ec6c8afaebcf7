import { PAGE_SIZE } from '@tyari/common/limits.js';
import { isDriven } from '@tyari/common/rideStates.js';

function car(row) {
  if (!isDriven(row.summary.status) || !row.last_seen_at || row.off_road) return null;
  return {
    lat: row.last_lat,
    lng: row.last_lng,
    heading: row.last_heading,
    recordedAt: row.last_seen_at,
    etaSeconds: row.eta_seconds,
  };
}

const FIELDS_FOR = {
  rider: (row) => ({
    rating: row.rating,
    car: car(row),
    workPhone: isDriven(row.summary.status) ? row.work_phone : null,
    reassigned: row.lost_driver_id !== null,
    shared: row.shared,
  }),
  driver: (row) => ({
    rider: { firstName: row.first_name },
    payment: row.payment,
    cardDeclinedAt: row.card_declined_at,
  }),
  ops: (row) => ({
    ...FIELDS_FOR.rider(row),
    ...FIELDS_FOR.driver(row),
    rider: { firstName: row.first_name, phone: row.phone },
  }),
};

export const rideView = (row, role) => ({
  ...row.summary,
  routeGeometry: row.route_geometry,
  pickupNote: row.pickup_note,
  statusAt: row.status_at,
  deadlineAt: row.deadline_at,
  ...FIELDS_FOR[role](row),
});

export function ridePageJson(rows) {
  const page = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? page.at(-1).serial : null;
  return `{"rides":[${page.map((row) => row.json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** What anyone who holds a "Share trip" link sees: no ids, fare or phone numbers. */
export function sharedTripView(row) {
  const { status, pickup, dropoff, driver, vehicle } = row.summary;
  const { first_name: riderFirstName, route_geometry: routeGeometry } = row;
  return { status, riderFirstName, pickup, dropoff, routeGeometry, driver, vehicle, car: car(row) };
}
