import { setTimeout as sleep } from 'node:timers/promises';
import { decodeRoute, headingBetween, metresBetween } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { ok, takeNextStep } from '../apiClient.js';

const TICK_MS = 2 * SECOND;

/** How many ticks each state lasts, whatever the distance, so a whole ride takes about 90 seconds. */
const TICKS_IN = { assigned: 1, en_route: 17, arrived: 3, in_progress: 18, awaiting_payment: 2 };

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

/** Works a shift through the public API until `signal` aborts. `satnav` finds the way to a pickup. */
export async function simulateDriver({
  name,
  api,
  satnav,
  start,
  batteryPercent,
  standsAside,
  signal,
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
    if (leg?.key !== key) leg = { key, ticks: 0, way: await wayFor(ride) };
    const progress = ++leg.ticks / TICKS_IN[ride.status];
    position = { heading: position.heading, ...pointAlong(leg.way, progress) };
    if (progress > 1) await takeNextStep(api, ride);
  }

  async function keepShift() {
    const { shift } = await ok(api.get('/driver/shift'));
    const pause = (await standsAside()) ? 'break' : null;
    if (shift.onShift && shift.pause !== pause) await api.patch('/driver/shift', { pause });
    if (hasStarted && shift.endedBy !== 'system') return;
    await ok(api.put('/driver/shift', { onShift: true, ...position, batteryPercent }));
    hasStarted = true;
  }

  async function tick() {
    await keepShift();
    const { ride } = await ok(api.get('/rides/current'));
    if (ride) await workOn(ride);
    await api.post('/driver/location', position);
    trouble = null;
  }

  // They carry on after a database restart or a laptop's sleep, and tell each trouble once.
  while (!signal.aborted) {
    await tick().catch((error) => {
      if (!trouble) console.log(`Simulated driver ${name} is held up. ${error.message}`);
      trouble = error;
    });
    await sleep(TICK_MS, null, { signal }).catch(() => {});
  }
}
