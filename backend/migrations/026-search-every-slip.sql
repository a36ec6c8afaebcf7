-- A ride can have more slips than its payment's: a reversed one, or a second that was reported late.
CREATE OR REPLACE VIEW ride_search_source AS
SELECT r.id, r.created_at, r.serial, r.status, r.is_open, r.rider_id, r.driver_id, r.vehicle_id,
       search_key(u.phone) AS rider_phone,
       concat_ws(' ', search_key(u.first_name), search_key(q.pickup ->> 'label'),
                 search_key(q.dropoff ->> 'label'), search_key(r.vehicle ->> 'plate'),
                 search_key(q.pickup ->> 'detail'), search_key(q.dropoff ->> 'detail'),
                 CASE WHEN p.ride_id IS NOT NULL THEN (
                   SELECT string_agg(reference, ' ' ORDER BY reference) FROM (
                     SELECT p.approval_ref
                     UNION SELECT approval_ref FROM ledger_entries WHERE ride_id = r.id
                     UNION SELECT note FROM ride_events WHERE ride_id = r.id AND step = 'late_reference'
                   ) slips (reference)
                 ) END) AS words
FROM rides r
JOIN users u ON u.id = r.rider_id
JOIN quotes q ON q.id = r.quote_id
LEFT JOIN payments p ON p.ride_id = r.id;
