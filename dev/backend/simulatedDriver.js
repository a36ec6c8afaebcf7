import { isBatteryKnown } from '@tyari/common/battery.js';
import { headingBetween, metresBetween } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { sumBy } from 'es-toolkit/math';
import { later } from '../../backend/utils/clock.js';
import { ok, takeNextStep } from '../apiClient.js';

/**
 * `secondsIn` says how long each state lasts. A state that is not listed lasts as long as its drive.
 * At the quick pace a whole ride takes about 90 seconds, and a free car stays where it is.
 */
export const PACES = {
  quick: {
    secondsIn: { assigned: 2, en_route: 35, arrived: 7, in_progress: 37, awaiting_payment: 5 },
    followsAdvice: false,
  },
  real: { secondsIn: { assigned: 0, arrived: 60, awaiting_payment: 60 }, followsAdvice: true },
};

/** Simulated cars charge in no time. */
const needsCharge = (shift) => !isBatteryKnown(shift) || shift.spareMetres < 15_000;

function pointAlong(points, share) {
  const legs = points.slice(1).map((to, index) => ({ from: points[index], to }));
  let metresLeft = share * sumBy(legs, ({ from, to }) => metresBetween(from, to));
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
 * It resolves to their `{ position, ride, nextStepAt }`. `satnav` finds their way.
 */
export function createSimulatedDriver({
  name,
  api,
  clock,
  satnav,
  pace,
  start,
  batteryPercent,
  standsAside = () => false,
}) {
  let position = start;
  let leg = null;
  let hasStarted = false;
  let trouble = null;

  /** Moves along the leg that `key` names, which began at `since`. Tells whether it is over. */
  async function follow({ key, to, since, seconds }) {
    if (leg?.key !== key) {
      const route = to && (await satnav.route(position, to));
      const until = later(since, (seconds ?? route?.seconds ?? 0) * SECOND);
      leg = { key, since, until, way: route?.points ?? [position] };
    }
    const now = clock.now();
    const progress = now < leg.until ? (now - leg.since) / (leg.until - leg.since) : 1;
    position = { heading: position.heading, ...pointAlong(leg.way, progress) };
    return progress >= 1;
  }

  async function workOn(ride) {
    const { id, status, statusAt, pickup, dropoff } = ride;
    const isOver = await follow({
      key: `${id} ${status}`,
      to: { en_route: pickup, in_progress: dropoff }[status],
      since: new Date(statusAt),
      seconds: pace.secondsIn[status],
    });
    if (isOver) await takeNextStep(api, ride);
  }

  async function keepShift(shift) {
    const pause = (await standsAside()) ? 'break' : null;
    if (shift.onShift && shift.pause !== pause) await api.patch('/driver/shift', { pause });
    if (shift.onShift && !pause && needsCharge(shift)) {
      await api.patch('/driver/shift', { batteryPercent: 100 });
    }
    if (hasStarted && shift.endedBy !== 'system') return;
    await ok(api.put('/driver/shift', { onShift: true, ...position, batteryPercent }));
    hasStarted = true;
  }

  async function move() {
    const { shift } = await ok(api.get('/driver/shift'));
    await keepShift(shift);
    const { ride } = await ok(api.get('/rides/current'));
    if (ride) await workOn(ride);
    else if (shift.waitAt && pace.followsAdvice) {
      await follow({ key: JSON.stringify(shift.waitAt), to: shift.waitAt, since: clock.now() });
    }
    await api.post('/driver/location', position);
    trouble = null;
    return { position, ride, nextStepAt: ride && leg.until };
  }

  // They carry on after a database restart or a laptop's sleep, and tell each trouble once.
  return () =>
    move().catch((error) => {
      if (!trouble) console.log(`Simulated driver ${name} is held up. ${error.message}`);
      trouble = error;
    });
}
