import { randomUUID } from 'node:crypto';
import { decodeRoute, metresBetween } from '@tyari/common/geo.js';
import { HOUR, MINUTE, RESCUE_SEARCH_MS, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { northOf, TORARICA } from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';
import { deskPerTest, idsOf } from '../../../test/support/desk.js';

const HALFWAY = { lat: 5.82357, lng: -55.17531 };

const { world, ops, rideTo } = deskPerTest();
let rider, first, ride;

async function rideIn(status) {
  [rider, first] = await Promise.all([world.addRider(), world.addDriver()]);
  ride = await rideTo(status, { rider, driver: first, pickupNote: 'Green gate' });
}

async function driveHalfway() {
  await rideIn('en_route');
  world.clock.advance(MINUTE);
  ride = await first.driveTo('in_progress');
  world.clock.advance(5 * MINUTE);
  await ok(first.post('/driver/location', HALFWAY));
}

async function settled(request) {
  const reply = await ok(request);
  await world.settle();
  return reply;
}

const addCar = (metres, more) =>
  world.addDriver({ fullName: 'Shanice Pinas', at: northOf(HALFWAY, metres), ...more });
const send = (body, headers) => ops.post(`/ops/rides/${ride.id}/assign`, body, headers);
const breakDown = (driver) => driver.post(`/rides/${ride.id}/cancel`, { reason: 'car_problem' });
const decline = (driver) => settled(driver.post(`/rides/${ride.id}/decline`));
const bookAgain = () => ops.post(`/ops/rides/${ride.id}/book-again`);
const shiftOf = async (driver) => (await ok(driver.get('/driver/shift'))).shift;
const alertsOf = async (kind) =>
  (await ops.read('alerts')).alerts.filter((alert) => alert.kind === kind);

describe('ops send another car', () => {
  test.each(['assigned', 'en_route', 'arrived'])('to the booked pickup from %s', async (status) => {
    await rideIn(status);
    const second = await addCar(500);
    const token = await rider.allowPushes();

    const reply = await settled(send({ driverId: second.id }));

    expect(world.pushes.eventsTo(token)).toEqual(status === 'assigned' ? [] : ['car_replaced']);
    expect(reply.ride).toMatchObject({ status: 'assigned', driverId: second.id, arrivedAt: null });
    expect(await second.ride()).toMatchObject({ pickup: TORARICA, pickupNote: 'Green gate' });
    expect(await shiftOf(first)).toMatchObject({ pause: null, lostRide: { reason: 'replaced' } });
    await second.driveTo('completed');
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test('to where a rider who is aboard is now, for one fare and one receipt', async () => {
    await driveHalfway();
    const second = await addCar(500);
    const tokens = [await rider.allowPushes(), await first.allowPushes()];
    const { url } = await ok(rider.post(`/rides/${ride.id}/share`));
    const waits = ({ totals }) => [totals.waitSeconds, totals.promisedSeconds];
    const waitsBefore = waits(await ops.read('figures'));

    await settled(send({ driverId: second.id }));

    const offer = await second.ride();
    expect(offer).toMatchObject({ pickup: HALFWAY, pickupNote: null, startedAt: null });
    for (const end of [
      decodeRoute(offer.routeGeometry)[0],
      decodeRoute(offer.approachGeometry).at(-1),
    ]) {
      expect(metresBetween(end, HALFWAY)).toBeLessThan(50);
    }
    expect(await rider.ride()).toMatchObject({ reassigned: true, rescuePickup: HALFWAY });
    expect(
      (await ok(world.stranger.get(`${new URL(url).pathname}/trip`))).trip.pickup,
    ).toMatchObject(HALFWAY);
    expect(tokens.map(world.pushes.eventsTo)).toEqual([['car_replaced'], ['ride_lost']]);
    expect((await shiftOf(first)).pause).toBe('unanswered');

    await world.advance(50 * SECOND);
    expect((await ops.read('shifts', { driverId: first.id })).shifts).toMatchObject([
      { breakSeconds: 0 },
    ]);
    await second.driveTo('completed');
    expect(await rider.ride(ride.id)).toMatchObject({
      pickup: TORARICA,
      routeGeometry: ride.routeGeometry,
      startedAt: ride.startedAt,
      receipt: { total: ride.fare },
    });
    expect(waitsBefore[0]).toBe(60);
    expect(waits(await ops.read('figures'))).toEqual(waitsBefore);
    expect((await ops.read('day-close')).takings).toMatchObject([
      { driverId: second.id, charged: ride.fare },
    ]);
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test('from a list of the cars that can do it, by driving time', async () => {
    await driveHalfway();
    const [far, near, flat] = [await addCar(2000), await addCar(400), await addCar(100)];
    await ok(flat.patch('/driver/shift', { batteryPercent: 10 }));

    const { pickup, cars } = await ops.read(`rides/${ride.id}/cars`);

    expect(pickup).toMatchObject(HALFWAY);
    expect(cars.map(({ driverId }) => driverId)).toEqual([near.id, far.id]);
    for (const driverId of [flat.id, rider.id]) {
      expect(await send({ driverId })).toMatchObject(refusal(409, 'car_not_free'));
    }
    expect(await first.ride()).toMatchObject({ status: 'in_progress', version: ride.version });
  });

  test('once, despite a double click, a lost reply or a colleague', async () => {
    await rideIn('en_route');
    const [second, third] = [await addCar(500), await addCar(5000)];
    const key = { 'idempotency-key': randomUUID() };

    await Promise.all([settled(send({}, key)), settled(send({}, key))]);
    await settled(send());
    world.clock.advance(20 * SECOND);
    await settled(send({}, key));
    await settled(send({ driverId: second.id }));

    expect(await send({ driverId: third.id, fromDriverId: first.id })).toMatchObject(
      refusal(409, 'driver_changed'),
    );
    expect(await send({ driverId: first.id })).toMatchObject(refusal(409, 'car_not_free'));
    expect((await rider.ride()).driverId).toBe(second.id);
    expect(await ops.actionsLogged()).toEqual(['ride.replace_car']);
  });

  test('to only one of two rides that ask for it at once', async () => {
    await rideIn('en_route');
    const rides = [ride, await rideTo('en_route', { driver: await addCar(900) })];
    const { id: driverId } = await addCar(500);

    const replies = await Promise.all(
      rides.map(({ id }) => ops.post(`/ops/rides/${id}/assign`, { driverId })),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await ops.read('live')).rides.map(({ status }) => status).sort()).toEqual([
      'assigned',
      'en_route',
    ]);
  });

  test('only until the trip has ended', async () => {
    await rideIn('awaiting_payment');
    expect(await send()).toMatchObject(refusal(409, 'step_not_allowed'));
    await first.driveTo('completed');
    expect(await send()).toMatchObject(refusal(409, 'ride_closed'));
  });
});

describe('a replaced driver', () => {
  test('changes nothing with late taps, but ops hear of a card that they charged', async () => {
    await driveHalfway();
    const second = await addCar(500);
    await settled(send());
    await second.driveTo('in_progress');
    const before = await ops.ride(ride.id);

    for (const [call, body] of [
      ['status', { status: 'awaiting_payment' }],
      ['card-declined'],
      ['payment', { amount: ride.fare, approvalRef: '4711' }],
      ['cancel', { reason: 'rider_asked' }],
      ['cancel', { reason: 'car_problem' }],
    ]) {
      expect(await first.post(`/rides/${ride.id}/${call}`, body)).toMatchObject(
        refusal(404, 'not_found'),
      );
    }

    expect(await ops.read(`rides/${ride.id}`)).toMatchObject({
      ride: before,
      replacedCars: [{ driverId: first.id, approvalRef: '4711' }],
    });
    expect(await alertsOf('charged_after_replacement')).toMatchObject([{ amount: ride.fare }]);
    expect(idsOf((await ops.read('rides', { q: '4711' })).rides)).toEqual([ride.id]);
    await ok(ops.post(`/ops/rides/${ride.id}/notes`, { text: 'Refunded on the terminal' }));
    expect(await alertsOf('charged_after_replacement')).toEqual([]);
  });

  test('is told so even if the next ride follows at once', async () => {
    await rideIn('en_route');
    const next = await (await world.addRider()).book();
    await settled(send());

    expect((await first.ride()).id).toBe(next.id);
    expect((await shiftOf(first)).lostRide.rideId).toBe(ride.id);
  });

  test('still finds the ride in a search, as does their car', async () => {
    await driveHalfway();
    const second = await addCar(500);
    await settled(send());
    await ok(ops.patch(`/ops/vehicles/${first.vehicle.id}`, { plate: 'PX 77-01' }));
    const searches = [first, second].flatMap(({ id, fullName, phone, vehicle }) => [
      ...[fullName, phone, vehicle.plate, 'px7701'].map((q) => ({ q })),
      { driverId: id },
      { driverId: id, q: 'anjali' },
    ]);

    for (const status of ['assigned', 'completed']) {
      await second.driveTo(status);
      for (const query of [...searches, { driverId: first.id, status }]) {
        expect([query, idsOf((await ops.read('rides', query)).rides)]).toEqual([query, [ride.id]]);
      }
    }
  });
});

describe('a car problem', () => {
  test('before pickup starts a search that may itself be declined once', async () => {
    await rideIn('en_route');
    const [second, third] = [await addCar(500), await addCar(5000)];

    const replies = await Promise.all([settled(breakDown(first)), settled(breakDown(first))]);
    await decline(second);

    const lost = { id: ride.id, status: 'requested', version: ride.version + 1, driverId: null };
    expect(replies).toEqual([{ ride: lost }, { ride: lost }]);
    expect(await rider.ride()).toMatchObject({ driverId: third.id, rescuePickup: null });
    expect((await shiftOf(first)).obstacle).toBe('out_of_service');
  });

  test('on the trip keeps looking through declines and a long wait, with ops alerted', async () => {
    await driveHalfway();
    await settled(breakDown(first));
    expect(await alertsOf('rider_stranded')).toMatchObject([
      { rideId: ride.id, riderPhone: rider.phone },
    ]);

    for (const metres of [300, 400, 500]) await decline(await addCar(metres));
    await world.advance(RESCUE_SEARCH_MS - SECOND);
    const nearerRider = await world.addRider();
    await nearerRider.book();
    await (await world.addDriver()).driveTo('completed');

    expect((await rider.ride(ride.id)).receipt.total).toBe(ride.fare);
    expect(await alertsOf('rider_stranded')).toEqual([]);
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test('lets ops, but not dispatch, go back to a driver who missed the offer', async () => {
    await driveHalfway();
    const second = await addCar(500);
    await settled(breakDown(first));
    await world.advance(MINUTE);
    const { shift } = await settled(second.patch('/driver/shift', { pause: null }));
    expect(await second.ride()).toBeNull();

    expect((await ops.read(`rides/${ride.id}/cars`)).cars).toMatchObject([{ driverId: second.id }]);
    const reply = await settled(send({ driverId: second.id }));

    expect(reply.ride.version).toBeGreaterThan(shift.lostRide.version);
    await second.driveTo('completed');
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test("leaves the rider's alarm naming the driver who is with them", async () => {
    await driveHalfway();
    const second = await addCar(500);
    await settled(breakDown(first));

    for (const [status, { id, vehicle }] of Object.entries({ en_route: first, arrived: second })) {
      await second.driveTo(status);
      await ok(rider.post('/alarms', {}));
      expect(await alertsOf('alarm')).toMatchObject([{ driverId: id, plate: vehicle.plate }]);
    }
  });

  test('that finds no car costs nothing, and is booked again from where the rider is', async () => {
    await driveHalfway();
    await settled(breakDown(first));
    await world.advance(RESCUE_SEARCH_MS);

    expect(await alertsOf('rider_stranded')).toMatchObject([{ status: 'no_driver' }]);
    expect((await ops.read('day-close')).totals.unpaidRides).toBe(0);
    expect((await ok(bookAgain())).ride.pickup).toMatchObject(HALFWAY);
    expect(await alertsOf('rider_stranded')).toEqual([]);
  });

  test('leaves a spot that a bookkeeper cannot read, and that goes with the rider', async () => {
    await driveHalfway();
    await settled(breakDown(first));
    const books = await world.addOps({ access: 'bookkeeper' });
    expect(JSON.stringify(await ok(books.get(`/ops/rides/${ride.id}`)))).not.toContain('"lat"');

    await ok(rider.post(`/rides/${ride.id}/cancel`));
    await ok(first.put('/driver/shift', { onShift: false }));
    await ok(rider.delete('/me'));
    await world.advance(HOUR);
    expect(JSON.stringify(await dumpTables(world))).not.toContain(String(HALFWAY.lat));
  });
});

test('ops are alerted while a rider waits with no car', async () => {
  const { id: rideId } = await (await world.addRider()).book();
  expect(await alertsOf('rider_waiting')).toEqual([]);
  await world.advance(10 * SECOND);
  expect(await alertsOf('rider_waiting')).toMatchObject([{ rideId, riderName: 'Anjali' }]);
  await world.addDriver();
  expect(await alertsOf('rider_waiting')).toEqual([]);
});

test('a ride that declines ended alerts ops once a car is free, and is booked again once', async () => {
  await rideIn('assigned');
  expect(await bookAgain()).toMatchObject(refusal(409, 'step_not_allowed'));
  await decline(first);
  const second = await addCar(500);
  await decline(second);
  for (const driver of [first, second]) await ok(driver.patch('/driver/shift', { pause: 'break' }));
  expect(await alertsOf('ride_declined')).toEqual([]);
  await ok(first.patch('/driver/shift', { pause: null }));
  expect(await alertsOf('ride_declined')).toMatchObject([{ rideId: ride.id }]);

  const replies = await Promise.all([settled(bookAgain()), settled(bookAgain())]);

  const again = await rider.ride();
  expect(again).toMatchObject({ status: 'assigned', fare: ride.fare, pickupNote: 'Green gate' });
  expect(replies.map((reply) => reply.ride.id)).toEqual([again.id, again.id]);
  expect((await ops.read(`rides/${again.id}`)).events[0]).toMatchObject({
    step: 'book',
    actorName: 'Marlies',
  });
  expect(await alertsOf('ride_declined')).toEqual([]);
});
