import { decodeRoute, headingBetween, metresBetween } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { ok, takeNextStep } from '../apiClient.js';

/** How long each state lasts, whatever the distance, so a whole ride takes about 90 seconds. */
const SECONDS_IN = { assigned: 2, en_route: 35, arrived: 7, in_progress: 37, awaiting_payment: 5 };

function pointAlong(points, share) {
  const legs = points.slice(1).map((to, index) => ({ from: points[index], to }));
  let metresLeft = share * legs.reduce((sum, { from, to }) => sum + metresBetween(from, to), 0);
  for (const { from, to } of legs) {
    const metres = metresBetween(from, to);
    if (metresLeft < metres) {
      const between = (axis) => from[axis] + ((to[axis] - from[axis]) * metresLeft) / metres;
      return { lat: between('lat'), lng: between('lng'), heading: headingBetween(from, to) };
    }
    metresLeft -= metres;
  }
  return points.at(-1);
}

/**
 * Gives a function that makes the driver do, through the public API, what is due by `clock`.
 * `satnav` finds the way to a pickup.
 */
export function createSimulatedDriver({
  name,
  api,
  clock,
  satnav,
  start,
  batteryPercent,
  standsAside,
}) {
  let position = start;
  let leg = null;
  let hasStarted = false;
  let trouble = null;

  async function wayFor({ status, pickup, routeGeometry }) {
    if (status === 'en_route') return (await satnav.route(position, pickup))?.points ?? [pickup];
    return status === 'in_progress' ? decodeRoute(routeGeometry) : [position];
  }

  async function workOn(ride) {
    const key = `${ride.id} ${ride.status}`;
    if (leg?.key !== key) leg = { key, way: await wayFor(ride) };
    const progress = (clock.now() - new Date(ride.statusAt)) / (SECONDS_IN[ride.status] * SECOND);
    position = { heading: position.heading, ...pointAlong(leg.way, progress) };
    if (progress >= 1) await takeNextStep(api, ride);
  }

  async function keepShift() {
    const { shift } = await ok(api.get('/driver/shift'));
    const pause = (await standsAside()) ? 'break' : null;
    if (shift.onShift && shift.pause !== pause) await api.patch('/driver/shift', { pause });
    if (hasStarted && shift.endedBy !== 'system') return;
    await ok(api.put('/driver/shift', { onShift: true, ...position, batteryPercent }));
    hasStarted = true;
  }

  async function move() {
    await keepShift();
    const { ride } = await ok(api.get('/rides/current'));
    if (ride) await workOn(ride);
    await api.post('/driver/location', position);
    trouble = null;
  }

  // They carry on after a database restart or a laptop's sleep, and tell each trouble once.
  return () =>
    move().catch((error) => {
      if (!trouble) console.log(`Simulated driver ${name} is held up. ${error.message}`);
      trouble = error;
    });
}
