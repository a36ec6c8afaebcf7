import { HOUR, MINUTE, PAGE_SIZE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest, idsOf } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver, completed;

beforeEach(async () => {
  rider = await world.addRider({ firstName: 'Zoë', phone: '+5977412345' });
  driver = await world.addDriver({ fullName: 'Priya Ramdin', car: { plate: 'PX 90-09' } });
  completed = await rideTo('completed', { rider, driver });
  await ok(driver.put('/driver/shift', { onShift: false }));
});

const found = async (query) => idsOf(await ops.readAll('rides', 'rides', query));

describe('the list of rides', () => {
  test('is filtered by status, driver and Paramaribo day', async () => {
    world.clock.advance(12 * HOUR - 1);
    const lateWednesday = await rider.book();
    world.clock.advance(1);
    const earlyThursday = await (await world.addRider()).book();

    expect(await found({ status: 'open' })).toEqual(idsOf([earlyThursday, lateWednesday]));
    expect(await found({ status: 'completed' })).toEqual([completed.id]);
    expect(await found({ driverId: driver.id })).toEqual([completed.id]);
    expect(await found({ to: '2027-03-10' })).toEqual(idsOf([lateWednesday, completed]));
    expect(await found({ from: '2027-03-11', status: 'requested' })).toEqual([earlyThursday.id]);
    expect(await ops.get('/ops/rides?from=2027-03-11&to=2027-03-10')).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  });

  test('pages through rides booked in the same instant with none lost or repeated', async () => {
    const booked = [completed];
    while (booked.length <= PAGE_SIZE + 1) {
      booked.unshift(await rider.book());
      await ok(rider.post(`/rides/${booked[0].id}/cancel`));
    }

    expect(await found()).toEqual(idsOf(booked));
    expect(await found({ q: 'zoe' })).toEqual(idsOf(booked));
  });
});

test("a ride shows the rider's phone, and who did what on its timeline", async () => {
  const ride = await rideTo('en_route', { rider, driver });
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'Street flooded' }));

  expect(await ops.read(`rides/${ride.id}`)).toMatchObject({
    ride: { rider: { phone: rider.phone } },
    driverPhone: driver.phone,
    events: [
      { step: 'book' },
      { step: 'assign', driverName: 'Priya Ramdin' },
      { step: 'accept' },
      { step: 'cancel', actorRole: 'ops', actorName: 'Marlies', reason: 'Street flooded' },
    ],
  });
});

describe('feedback', () => {
  let later;
  const rated = async (query) => idsOf((await ops.read('feedback', query)).feedback);

  beforeEach(async () => {
    await ok(rider.post(`/rides/${completed.id}/rating`, { stars: 2, feedback: 'Late' }));
    world.clock.advance(12 * HOUR + MINUTE);
    later = await rideTo('completed', { rider, driver: await world.addDriver() });
    await ok(rider.post(`/rides/${later.id}/rating`, { stars: 5 }));
  });

  test('comes newest first, filtered by stars, driver and date', async () => {
    expect((await ops.read('feedback')).feedback).toMatchObject([
      { rideId: later.id, stars: 5, feedback: null },
      {
        rideId: completed.id,
        stars: 2,
        feedback: 'Late',
        riderName: 'Zoë',
        driverName: 'Priya Ramdin',
      },
    ]);
    expect(await rated({ stars: 2 })).toEqual([completed.id]);
    expect(await rated({ driverId: driver.id })).toEqual([completed.id]);
    expect(await rated({ from: '2027-03-11' })).toEqual([later.id]);
  });

  test('is marked handled, and can be reopened', async () => {
    const mark = (handled) => ok(ops.patch(`/ops/feedback/${completed.id}`, { handled }));

    await Promise.all([mark(true), mark(true)]);
    expect((await ops.read('feedback', { handled: true })).feedback).toMatchObject([
      { rideId: completed.id, handledByName: 'Marlies' },
    ]);
    expect(await rated({ handled: false })).toEqual([later.id]);

    await mark(false);
    expect(await rated({ handled: true })).toEqual([]);
    expect(await ops.actionsLogged()).toEqual(['feedback.handled', 'feedback.reopened']);
  });
});
