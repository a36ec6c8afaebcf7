/** The statements behind booking, dispatch, deadlines and ETAs. */
export function rideDispatchQueries(prepare) {
  // Holding the rider's row keeps a deletion from slipping in beside the booking.
  const insertRide = prepare(`
    WITH ride AS (
      INSERT INTO rides (quote_id, rider_id, fare, pickup_note, created_at, status_at, deadline_at)
      SELECT q.id, q.rider_id, q.total, $3, $4, $4, $5
      FROM quotes q JOIN users u ON u.id = q.rider_id
      WHERE q.id = $1 AND q.rider_id = $2 AND q.expires_at > $4
        AND u.role = 'rider' AND u.deletion_requested_at IS NULL
      FOR SHARE OF u
      ON CONFLICT DO NOTHING
      RETURNING id, version, status, rider_id AS "riderId"
    ), event AS (
      INSERT INTO ride_events
        (ride_id, version, step, status, actor_role, actor_id, happened_at, recorded_at)
      SELECT id, version, 'book', status, 'rider', "riderId", $4, $4 FROM ride
    )
    SELECT * FROM ride`);

  const selectWaiting = prepare(`
    SELECT r.id, r.version, r.lost_driver_id AS "lostDriverId", q.pickup
    FROM rides r JOIN quotes q ON q.id = r.quote_id
    WHERE r.deadline_at > $1 AND r.status = 'requested'
    ORDER BY r.serial`);

  const selectUnserved = prepare(`
    SELECT id, version FROM rides WHERE deadline_at <= $1 AND status = 'requested'`);

  const selectAbandoned = prepare(`
    SELECT r.id, r.version,
           CASE WHEN NOT d.on_shift THEN 'shift_ended'
                WHEN r.deadline_at <= $1 THEN 'unanswered'
                ELSE 'silent' END AS reason
    FROM rides r JOIN drivers d ON d.user_id = r.driver_id
    WHERE r.is_open AND r.driver_id IS NOT NULL AND r.status = 'assigned'
      AND (NOT d.on_shift OR r.deadline_at <= $1 OR d.last_seen_at < $2)`);

  const claimEta = prepare(`
    UPDATE rides r SET eta_routed_at = $2 FROM quotes q
    WHERE r.id = $1 AND r.driver_id = $4 AND q.id = r.quote_id
      AND r.eta_seconds IS NOT NULL AND r.eta_routed_at <= $3
    RETURNING r.version, CASE r.status WHEN 'in_progress' THEN q.dropoff ELSE q.pickup END AS target`);

  const updateEta = prepare(`
    UPDATE rides r SET eta_seconds = $3 FROM drivers d
    WHERE r.id = $1 AND r.version = $2 AND r.is_open
      AND d.user_id = r.driver_id AND d.on_shift AND NOT d.off_road
    RETURNING r.id AS "rideId", d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
              d.last_seen_at AS "recordedAt", r.eta_seconds AS "etaSeconds"`);

  return {
    /** Gives the new ride, or nothing if the quote can't be booked or a constraint stood in the way. */
    book: async ({ quoteId, riderId, pickupNote, now, deadlineAt }) =>
      (await insertRide([quoteId, riderId, pickupNote, now, deadlineAt]))[0],
    findWaiting: (now) => selectWaiting([now]),
    findUnserved: (now) => selectUnserved([now]),
    findAbandoned: (now, heardSince) => selectAbandoned([now, heardSince]),
    /** Of all servers that ask, one gets the ride's target and with it the turn to route. */
    claimEta: async ({ rideId, driverId }, now, routedBefore) =>
      (await claimEta([rideId, now, routedBefore, driverId]))[0],
    /** Gives the car's position by now, or nothing if the ride moved on while the engine worked. */
    saveEta: async (rideId, version, seconds) => (await updateEta([rideId, version, seconds]))[0],
  };
}
