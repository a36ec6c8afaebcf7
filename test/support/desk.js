import { ok } from '../../dev/apiClient.js';
import { worldPerTest } from './jestWorld.js';

/** Noon in Paramaribo, on a Wednesday. */
export const NOON = '2027-03-10T15:00:00.000Z';

export const AS_FILE = { 'content-type': 'application/octet-stream' };

/** Gives each test a fresh world at `NOON`, and someone from ops to work in it. */
export function deskPerTest() {
  const world = worldPerTest({ now: NOON });
  const ops = {
    read: (path, query) => ok(ops.get(`/ops/${path}?${new URLSearchParams(query)}`)),
    actionsLogged: async () =>
      (await ops.read('log')).entries.map(({ action }) => action).reverse(),

    /** Follows a list's cursors to its end. */
    async readAll(path, name, query) {
      const { [name]: rows, nextCursor: cursor } = await ops.read(path, query);
      return cursor ? [...rows, ...(await ops.readAll(path, name, { ...query, cursor }))] : rows;
    },
  };
  beforeEach(async () => {
    Object.assign(ops, await world.addOps());
  });

  /** Books a ride and has it driven to a state. Any other driver must be busy or off shift. */
  async function rideTo(status, { rider, driver, ...trip }) {
    await driver.startShift();
    await (rider ?? (await world.addRider())).book(trip);
    return driver.driveTo(status);
  }

  return { world, ops, rideTo };
}

export const idsOf = (rows) => rows.map((row) => row.id ?? row.rideId);
