import { MONEY_BREACHES } from './moneyAudit.js';

/** What must hold whatever happened, each as a query for the rows that break it. */
const BREACHES = {
  'a rider holds two rides': `
    SELECT rider_id FROM rides WHERE status NOT IN ('completed', 'cancelled', 'no_driver')
    GROUP BY rider_id HAVING count(*) > 1`,
  'a driver holds two rides': `
    SELECT driver_id FROM rides WHERE status NOT IN ('completed', 'cancelled', 'no_driver')
    GROUP BY driver_id HAVING count(driver_id) > 1`,
  ...MONEY_BREACHES,
  "a ride's log does not lead to its state": `
    SELECT r.id FROM rides r LEFT JOIN ride_events e ON e.ride_id = r.id GROUP BY r.id
    HAVING count(e) <> r.version OR (array_agg(e.status ORDER BY e.version DESC))[1] <> r.status`,
  'a step was taken twice for one driver': `
    SELECT ride_id, step FROM ride_events WHERE step NOT IN ('refund', 'reverse', 'pay_again', 'slip_amount', 'settle', 'charge_after_cancel',
      'await_car', 'stop_awaiting', 'extend', 'message', 'release')
      AND (step, actor_role) <> ('assign', 'ops')
    GROUP BY ride_id, step, driver_id HAVING count(*) > 1`,
  'a ride was reassigned twice in one search': `
    SELECT r.id FROM rides r JOIN ride_events e ON e.ride_id = r.id
    WHERE r.first_started_at IS NULL GROUP BY r.id
    HAVING count(*) FILTER (WHERE step = 'release')
      > 1 + count(*) FILTER (WHERE step = 'replace_car')
        + count(*) FILTER (WHERE step = 'assign') - count(DISTINCT e.driver_id)`,
  'a replaced driver changed the ride afterwards': `
    SELECT e.ride_id, e.step FROM ride_events gone JOIN ride_events e USING (ride_id)
    WHERE gone.step = 'replace_car' AND e.version > gone.version
      AND gone.driver_id IN (e.actor_id, e.driver_id)`,
  "a payment is not that of the ride's last driver": `
    SELECT r.id FROM payments p JOIN rides r ON r.id = p.ride_id
    WHERE p.confirmed_by_driver_id IS DISTINCT FROM r.driver_id`,
  'a driver, their running shift and its running period disagree': `
    SELECT s.id FROM shifts s LEFT JOIN drivers d ON d.shift_id = s.id AND d.user_id = s.driver_id
    LEFT JOIN shift_periods p ON p.shift_id = s.id AND p.ended_at IS NULL
    WHERE num_nonnulls(d.user_id, p.shift_id) <> CASE WHEN s.ended_at IS NULL THEN 2 ELSE 0 END`,
  'a ride left a final state': `
    SELECT e.ride_id FROM ride_events e JOIN rides r ON r.id = e.ride_id
    WHERE e.status IN ('completed', 'cancelled', 'no_driver') AND r.status <> e.status`,
};

/** Gives a line for each breach. `sql(text)` resolves with rows. */
export async function auditRides(sql) {
  const findings = [];
  for (const [breach, query] of Object.entries(BREACHES)) {
    findings.push(...(await sql(query)).map((row) => `${breach}: ${JSON.stringify(row)}`));
  }
  return findings;
}
