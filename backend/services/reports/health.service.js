import { CITY_CENTRE } from '@tyari/common/city.js';
import { SECOND } from '@tyari/common/limits.js';
import pTimeout from 'p-timeout';

const answers = (probe) =>
  pTimeout(probe(), { milliseconds: 3 * SECOND }).then(
    () => true,
    () => false,
  );

export function createHealthService({ db, bus, routeEngine }) {
  async function check() {
    const [database, map] = await Promise.all([
      answers(db.outages.tryWrite),
      answers(async () => routeEngine.route(CITY_CENTRE, CITY_CENTRE)),
    ]);
    return { database, map, realtime: bus.isListening() };
  }

  return { check };
}
