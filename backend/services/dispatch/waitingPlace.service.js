import { setImmediate as nextTurn } from 'node:timers/promises';
import { FARTHEST_FROM_ROAD_METRES, MINUTE } from '@tyari/common/limits.js';
import { Op } from 'sequelize';
import { flatMetres } from '../../maps/shapes.js';
import { locked } from '../../models/locks.js';
import { canDoRide } from './eligibility.js';
import { COVERS_WITHIN_MS, planMoves } from './waitingPlaces.js';

export const NO_ADVICE = { waitAt: null, waitAdvisedAt: null };

/** Longer than any move takes, so a driver is never turned round halfway. */
const ADVICE_STANDS_MS = 15 * MINUTE;

/** A car that could not even do this covers nothing, and is sent nowhere. */
const ORDINARY_JOB = {
  drive: { metres: 4000, seconds: 540 },
  ride: { tripMetres: 4500, tripSeconds: 600 },
};

const isOnItsWay = ({ waitAt, waitAdvisedAt, ...position }, now) =>
  waitAt &&
  now - waitAdvisedAt < ADVICE_STANDS_MS &&
  flatMetres(position, waitAt) > FARTHEST_FROM_ROAD_METRES;

/** Tells free drivers where to wait. */
export function createWaitingPlaceService({ db, bus, clock, planningLease, demand }) {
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

  async function adviseFreeDrivers() {
    if (!(await planningLease.isOurs())) return;
    const zones = await demand.expected();
    const now = clock.now();
    const cars = (await db.planning.readCars(now, COVERS_WITHIN_MS))
      .filter((car) => !car.offRoad && canDoRide({ car, ...ORDINARY_JOB, now }))
      .map((car) => (isOnItsWay(car, now) ? car : { ...car, waitAt: null }));

    const advised = cars.filter(({ waitAt }) => waitAt);
    for (const { car, place } of planMoves({ cars, zones })) {
      await nextTurn();
      if (!place) continue;
      await advise(car.driverId, place);
      advised.push(car);
    }
    await withdrawAdviceExcept(advised);
  }

  return { adviseFreeDrivers };
}
