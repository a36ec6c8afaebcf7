import { MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { locked } from '../../models/locks.js';
import { paced } from '../../utils/paced.js';
import { canDoRide } from '../dispatch/eligibility.js';
import { COVERS_WITHIN_MS, hasReached, planMoves } from './moves.js';
import { createZoneTimer } from './zoneTimes.js';

export const NO_ADVICE = { waitAt: null, waitAdvisedAt: null };

/** Longer than any move takes, so a driver is never turned round halfway. */
const ADVICE_STANDS_MS = 15 * MINUTE;

/** A car that could not even do this covers nothing, and is sent nowhere. */
const ORDINARY_JOB = {
  drive: { metres: 4000, seconds: 540 },
  ride: { tripMetres: 4500, tripSeconds: 600 },
};

const isOnItsWay = ({ waitAt, waitAdvisedAt, ...position }, now) =>
  waitAt && now - waitAdvisedAt < ADVICE_STANDS_MS && !hasReached(position, waitAt);

/** Tells free drivers where to wait. */
export function createWaitingPlaceService({ db, bus, clock, routeEngine, planningLease, demand }) {
  const withSecondsToZones = createZoneTimer(routeEngine);

  const advise = (driverId, place) =>
    db.transaction(async (transaction) => {
      const now = clock.now();
      const driver = await db.Driver.findByPk(driverId, locked(transaction));
      if (place && !(await db.Driver.readIfFree(driverId, now, transaction))) return;
      const advice = place ? { waitAt: place, waitAdvisedAt: now } : NO_ADVICE;
      await driver.update(advice, { transaction });
      await bus.publish('shift', { driverId }, transaction);
    });

  async function withdrawAdviceExcept(cars) {
    const userId = { [Op.notIn]: cars.map(({ driverId }) => driverId) };
    const where = { userId, waitAdvisedAt: { [Op.not]: null } };
    for (const driver of await db.Driver.findAll({ where })) await advise(driver.userId, null);
  }

  async function movesOf(cars) {
    if (cars.every(({ freeAt, waitAt }) => freeAt || waitAt)) return [];
    return planMoves(await withSecondsToZones({ cars, zones: await demand.expected() }));
  }

  async function adviseFreeDrivers() {
    if (!(await planningLease.isOurs())) return;
    const now = clock.now();
    const cars = (await db.planning.readCarsWithAdvice(now, COVERS_WITHIN_MS))
      .filter((car) => !car.offRoad && canDoRide({ car, ...ORDINARY_JOB, now }))
      .map((car) => (isOnItsWay(car, now) ? car : { ...car, waitAt: null }));

    const advised = cars.filter(({ waitAt }) => waitAt);
    for await (const { car, place } of paced(await movesOf(cars))) {
      if (!place) continue;
      await advise(car.driverId, place);
      advised.push(car);
    }
    await withdrawAdviceExcept(advised);
  }

  return { adviseFreeDrivers };
}
