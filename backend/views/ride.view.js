import { isDriven } from '@tyari/common/rideStates.js';

const driver = (row) => row.full_name && { fullName: row.full_name, photoUrl: row.photo_url };

const rating = (row) => row.stars && { stars: row.stars, feedback: row.feedback };

const receipt = (row) =>
  row.number && {
    rideId: row.id,
    number: row.number,
    lines: row.lines,
    total: row.fare,
    issuedAt: row.issued_at,
    paidAt: row.confirmed_at,
  };

const payment = (row) =>
  row.payment_state && {
    amount: row.fare,
    method: row.method,
    approvalRef: row.approval_ref,
    confirmedAt: row.confirmed_at,
    state: row.payment_state,
  };

function car(row) {
  if (!isDriven(row.status) || !row.last_seen_at || row.off_road) return null;
  return {
    lat: row.last_lat,
    lng: row.last_lng,
    heading: row.last_heading,
    recordedAt: row.last_seen_at,
    etaSeconds: row.eta_seconds,
  };
}

export function rideSummaryView(row, role) {
  const summary = {
    id: row.id,
    quoteId: row.quote_id,
    riderId: row.rider_id,
    driverId: row.driver_id,
    status: row.status,
    version: row.version,
    fare: row.fare,
    currency: row.currency,
    distanceKm: row.distance_km,
    pickup: row.pickup,
    dropoff: row.dropoff,
    createdAt: row.created_at,
    assignedAt: row.assigned_at,
    arrivedAt: row.arrived_at,
    startedAt: row.started_at,
    endedAt: row.ended_at,
    cancelledBy: row.cancelled_by,
    cancelReason: row.cancel_reason,
    driver: driver(row),
    vehicle: row.vehicle,
    receipt: receipt(row),
  };
  if (role !== 'driver') summary.rating = rating(row);
  if (role !== 'rider') summary.payment = payment(row);
  return summary;
}

const FIELDS_FOR = {
  rider: (row) => ({
    car: car(row),
    workPhone: isDriven(row.status) ? row.work_phone : null,
    reassigned: row.lost_driver_id !== null,
    shared: row.shared,
  }),
  driver: (row) => ({ rider: { firstName: row.first_name }, cardDeclinedAt: row.card_declined_at }),
  ops: (row) => ({
    ...FIELDS_FOR.rider(row),
    ...FIELDS_FOR.driver(row),
    rider: { firstName: row.first_name, phone: row.phone },
  }),
};

export const rideView = (row, role) => ({
  ...rideSummaryView(row, role),
  routeGeometry: row.route_geometry,
  pickupNote: row.pickup_note,
  statusAt: row.status_at,
  deadlineAt: row.deadline_at,
  ...FIELDS_FOR[role](row),
});

/** What anyone who holds a "Share trip" link sees: no ids, fare or phone numbers. */
export const sharedTripView = (row) => ({
  status: row.status,
  riderFirstName: row.first_name,
  pickup: row.pickup,
  dropoff: row.dropoff,
  routeGeometry: row.route_geometry,
  driver: driver(row),
  vehicle: row.vehicle,
  car: car(row),
});
