import { randomUUID } from 'node:crypto';
import express from 'express';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { TORARICA } from '../../../test/support/places.js';
import { createAccessGuards } from '../../middlewares/access.middleware.js';
import { callRoute, routesOf } from './routeTable.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops: manager, rideTo } = deskPerTest();

const setAccess = (actor, { id }, access) => actor.patch(`/ops/accounts/${id}`, { access });
const routesFor = (access) =>
  routesOf(world.app).filter(({ roles }) => roles.includes(access) && !roles.includes('stranger'));

test('a route that does not say who may call it cannot be added', () => {
  const { allow, guardedRouter } = createAccessGuards({ sessions: {}, requestsPerMinute: 1 });
  const router = guardedRouter(express());

  expect(() => router.get('/ops/new', () => {})).toThrow('must say who may call it');
  expect(() => allow.roles('ops')).toThrow('need a permission');
  expect(() => allow.ops('anything')).toThrow('no permission');
});

// guards.test.js shows that every other route refuses them.
test.each(['dispatcher', 'bookkeeper'])('a %s is let into each of their routes', async (access) => {
  const refused = [];
  for (const route of routesFor(access)) {
    const { status } = await callRoute(await world.addOps({ access }), route, { id: randomUUID() });
    if ([401, 403].includes(status)) refused.push(route.name);
  }
  expect(refused).toEqual([]);
});

describe('over a day with two paid rides and one under way', () => {
  const NUMBER = '7412345';

  /** All that someone of a level hears on a socket, and reads from every route that they may. */
  async function everythingSeenBy(access) {
    const user = await world.addOps({ access });
    const socket = await user.openSocket();
    const rider = await world.addRider({ phone: `+597${NUMBER}` });
    const driver = await world.addDriver();
    const trip = { rider, driver, pickupNote: `Call ${NUMBER}` };

    const rides = [await rideTo('completed', trip), await rideTo('completed', trip)];
    await ok(rider.post(`/rides/${rides[0].id}/rating`, { stars: 2, feedback: `Call ${NUMBER}` }));
    await ok(manager.post(`/ops/rides/${rides[0].id}/notes`, { text: `Call ${NUMBER}` }));
    rides.push(await rideTo('en_route', trip));
    await ok(manager.post(`/rides/${rides[2].id}/cancel`, { reason: `${NUMBER} called` }));
    rides.push(await rideTo('in_progress', trip));
    await ok(driver.post('/driver/location', TORARICA));
    await ok(rider.post('/alarms', TORARICA));
    const rescuer = await world.addDriver();
    await ok(manager.post(`/ops/rides/${rides[3].id}/assign`, { driverId: rescuer.id }));
    await ok(driver.patch('/driver/shift', { batteryPercent: 50 }));
    await world.settle();

    const seen = await socket.drain();
    for (const route of routesFor(access).filter(({ method }) => method === 'get')) {
      for (const { id } of route.path.includes(':id') ? [...rides, driver, rider] : [{ id: '' }]) {
        seen.push((await callRoute(user, route, { id })).body);
      }
    }
    return JSON.stringify(seen);
  }

  test.each([
    ['manager', { takings: true, number: true, position: true }],
    ['dispatcher', { takings: false, number: true, position: true }],
    ['bookkeeper', { takings: true, number: false, position: false }],
  ])('a %s learns %j', async (access, expected) => {
    const seen = await everythingSeenBy(access);
    const { totals } = await manager.read('day-close');

    expect({
      takings: seen.includes(`"${totals.net}"`),
      number: seen.includes(NUMBER),
      position: /"lat":|Geometry":"/.test(seen),
    }).toEqual(expected);
  });
});

describe("an account's level", () => {
  const countManagers = () =>
    world.db.User.count({ where: { access: 'manager', deactivatedAt: null } });

  test('is dispatcher unless said otherwise', async () => {
    const add = (phone, firstName, access) =>
      manager.post('/ops/accounts', { phone, firstName, access });

    expect((await ok(add('7410001', 'Anne'))).user).toMatchObject({
      role: 'ops',
      access: 'dispatcher',
    });
    await ok(add('7410002', 'Bert', 'bookkeeper'));
    expect(await add('7410003', 'Cor', 'owner')).toMatchObject(refusal(400, 'invalid_input'));

    const { accounts } = await manager.read('accounts');
    expect(accounts.map(({ access }) => access)).toEqual(['dispatcher', 'bookkeeper', 'manager']);
  });

  test('changes at once for calls and open sockets, and is logged once', async () => {
    const colleague = await world.addOps({ firstName: 'Sandra' });
    const socket = await colleague.openSocket();

    await Promise.all([1, 2].map(() => ok(setAccess(manager, colleague, 'bookkeeper'))));

    expect(await colleague.get('/ops/live')).toMatchObject(refusal(403, 'forbidden'));
    expect((await ok(colleague.get('/me'))).user.access).toBe('bookkeeper');
    expect(await socket.closed).toBe(1001);
    expect((await manager.read('log')).entries).toMatchObject([
      {
        action: 'account.updated',
        label: 'Sandra',
        changes: { access: { from: 'manager', to: 'bookkeeper' } },
      },
    ]);
  });

  test('stays manager for the last one who can sign in', async () => {
    const colleague = await world.addOps();
    await ok(manager.post(`/ops/accounts/${colleague.id}/deactivate`));

    expect(await setAccess(manager, manager, 'dispatcher')).toMatchObject(
      refusal(409, 'last_manager'),
    );
    expect(await countManagers()).toBe(1);
  });

  test.each([
    ['step down', (one) => setAccess(one, one, 'dispatcher')],
    ['demote each other', (one, other) => setAccess(one, other, 'dispatcher')],
  ])('leaves one manager when the last two %s at once', async (_, attempt) => {
    const colleague = await world.addOps();

    await Promise.all([attempt(manager, colleague), attempt(colleague, manager)]);

    expect(await countManagers()).toBe(1);
  });
});
