// PostgreSQL writes a ride's summary as JSON itself. History then passes twenty of them on as
// text, which is several times cheaper than parsing each column only to print it again.

const iso = (column) => `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

function objectOf(fields, condition = 'true') {
  const columns = Object.entries(fields).map(([name, value]) => `${value} AS "${name}"`);
  return `(SELECT to_json(fields) FROM (SELECT ${columns.join(', ')}) fields WHERE ${condition})`;
}

/** What the expressions below need joined on to `rides r`. */
export const SUMMARY_JOINS = `
  JOIN quotes q ON q.id = r.quote_id
  LEFT JOIN drivers d ON d.user_id = r.driver_id
  LEFT JOIN payments p ON p.ride_id = r.id
  LEFT JOIN receipts c ON c.ride_id = r.id
  LEFT JOIN ratings g ON g.ride_id = r.id`;

export const RATING = objectOf({ stars: 'g.stars', feedback: 'g.feedback' }, 'g.stars IS NOT NULL');

export const PAYMENT = objectOf(
  {
    amount: 'p.amount::text',
    method: 'p.method',
    approvalRef: 'p.approval_ref',
    confirmedAt: iso('p.confirmed_at'),
    state: 'p.state',
  },
  'p.state IS NOT NULL',
);

const RECEIPT = objectOf(
  {
    rideId: 'r.id',
    number: 'c.number',
    lines: 'c.lines',
    total: 'c.total::text',
    issuedAt: iso('c.issued_at'),
    paidAt: iso('p.confirmed_at'),
  },
  'c.number IS NOT NULL',
);

const DRIVER = objectOf(
  { fullName: 'd.full_name', photoUrl: 'd.photo_url' },
  'd.full_name IS NOT NULL',
);

const FOR_EVERYONE = {
  id: 'r.id',
  quoteId: 'r.quote_id',
  riderId: 'r.rider_id',
  driverId: 'r.driver_id',
  status: 'r.status',
  version: 'r.version',
  fare: 'r.fare::text',
  currency: 'q.currency',
  distanceKm: 'q.distance_km::text',
  pickup: 'q.pickup',
  dropoff: 'q.dropoff',
  createdAt: iso('r.created_at'),
  assignedAt: iso('r.assigned_at'),
  arrivedAt: iso('r.arrived_at'),
  startedAt: iso('r.started_at'),
  endedAt: iso('r.ended_at'),
  cancelledBy: 'r.cancelled_by',
  cancelReason: 'r.cancel_reason',
  driver: DRIVER,
  vehicle: 'r.vehicle',
  receipt: RECEIPT,
};

export const SUMMARY = {
  everyone: objectOf(FOR_EVERYONE),
  rider: objectOf({ ...FOR_EVERYONE, rating: RATING }),
  driver: objectOf({ ...FOR_EVERYONE, payment: PAYMENT }),
};
