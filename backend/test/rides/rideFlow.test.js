import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';

const world = worldPerTest();
let rider, driver, ride;

beforeEach(async () => {
  [rider, driver] = await Promise.all([world.addRider(), world.addDriver()]);
  ride = await rider.book();
});

const step = (status, more) => driver.post(`/rides/${ride.id}/status`, { status, ...more });
const cancel = (user, reason) => user.post(`/rides/${ride.id}/cancel`, { reason });
const stepsLogged = async () =>
  (await world.db.RideEvent.findAll({ order: ['version'] })).map((event) => event.step);

describe('a ride', () => {
  test('passes every state, logs each, and ends with a receipt for the quoted fare', async () => {
    await driver.driveTo('completed');

    expect(await stepsLogged()).toEqual([
      'book',
      'assign',
      'accept',
      'arrive',
      'start',
      'end',
      'pay',
    ]);
    expect(await rider.ride(ride.id)).toMatchObject({
      status: 'completed',
      version: 7,
      receipt: { number: 'TY-0000001', total: ride.fare },
    });
    expect(await rider.ride()).toBeNull();
    expect(await driver.ride()).toBeNull();
  });

  test('cannot skip a step', async () => {
    expect(await step('in_progress')).toMatchObject(refusal(409, 'step_not_allowed'));
  });

  test('a button tapped twice makes one step, one event and one push', async () => {
    const token = await rider.allowPushes();
    const replies = await Promise.all([step('en_route'), step('en_route')]);
    await world.settle();

    expect(replies.map(({ body }) => body.ride.version)).toEqual([3, 3]);
    expect(await stepsLogged()).toEqual(['book', 'assign', 'accept']);
    expect(world.pushes.eventsTo(token)).toEqual(['driver_en_route']);
  });

  test('a step already passed changes nothing and succeeds', async () => {
    const { version } = await driver.driveTo('in_progress');
    expect((await ok(step('arrived'))).ride).toMatchObject({ status: 'in_progress', version });
  });

  test('an idempotency key that was seen before changes nothing', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await ok(driver.post(`/rides/${ride.id}/status`, { status: 'en_route' }, headers));
    const again = await ok(driver.post(`/rides/${ride.id}/status`, { status: 'arrived' }, headers));
    expect(again.ride.status).toBe('en_route');
  });

  test('a late step keeps the time of its tap, within what is possible', async () => {
    await driver.driveTo('en_route');
    const acceptedAt = world.clock.now().getTime();
    const minutesIn = (time) => (Date.parse(time) - acceptedAt) / MINUTE;
    world.clock.advance(20 * MINUTE);

    await ok(step('arrived', { ageMs: 15 * MINUTE }));
    await ok(step('in_progress', { ageMs: 1e18 }));
    const { arrivedAt, startedAt, endedAt } = (
      await ok(step('awaiting_payment', { ageMs: -MINUTE }))
    ).ride;
    expect([arrivedAt, startedAt, endedAt].map(minutesIn)).toEqual([5, 5, 20]);
  });

  test('keeps its plate when the car is changed later', async () => {
    await driver.driveTo('completed');
    await world.db.Vehicle.update({ plate: 'NEW 1' }, { where: {} });
    expect((await rider.ride(ride.id)).vehicle.plate).toBe(driver.vehicle.plate);
  });
});

describe('cancelling', () => {
  test.each([
    ['assigned', 200, 409],
    ['en_route', 200, 200],
    ['arrived', 409, 200],
    ['in_progress', 409, 409],
    ['awaiting_payment', 409, 409],
  ])('in %s, a rider gets %i, a driver %i, and ops may', async (status, forRider, forDriver) => {
    const ops = await world.addOps();
    for (const [user, expected] of [
      [rider, forRider],
      [driver, forDriver],
      [ops, 200],
    ]) {
      await driver.driveTo(status);
      expect((await cancel(user, 'Flooded street')).status).toBe(expected);
      if (expected === 200) ride = await rider.book();
    }
  });

  test('a completed ride cannot be cancelled', async () => {
    await driver.driveTo('completed');
    expect(await cancel(await world.addOps(), 'Oops')).toMatchObject(refusal(409, 'ride_closed'));
  });

  test('a rider who is too late is told so', async () => {
    await driver.driveTo('arrived');
    expect(await cancel(rider)).toMatchObject(refusal(409, 'too_late_to_cancel'));
  });

  test('a driver must give a reason', async () => {
    await driver.driveTo('en_route');
    expect(await cancel(driver, '  ')).toMatchObject(refusal(400, 'reason_required'));
  });

  test("a no-show counts from when the rider was told, not from the driver's tap", async () => {
    await driver.driveTo('en_route');
    world.clock.advance(10 * MINUTE);
    await ok(step('arrived', { ...ride.pickup, ageMs: 9 * MINUTE }));

    world.clock.advance(5 * MINUTE - SECOND);
    expect(await cancel(driver, 'rider_no_show')).toMatchObject(refusal(409, 'no_show_too_soon'));
    world.clock.advance(SECOND);
    expect((await ok(cancel(driver, 'rider_no_show'))).ride).toMatchObject({
      cancelledBy: 'driver',
      cancelReason: 'rider_no_show',
    });
  });

  test('in a race with any step, the ride stays cancelled and its driver is free', async () => {
    const ops = await world.addOps();
    for (const [from, to] of [
      ['assigned', 'en_route'],
      ['en_route', 'arrived'],
      ['arrived', 'in_progress'],
      ['in_progress', 'awaiting_payment'],
    ]) {
      await driver.driveTo(from);
      await Promise.all([step(to), ok(cancel(ops, 'Stuck')), step(to)]);
      expect((await rider.ride(ride.id)).status).toBe('cancelled');
      ride = await rider.book();
      expect(ride.driverId).toBe(driver.id);
    }
  });
});

describe('rating', () => {
  const rate = (rating) => rider.post(`/rides/${ride.id}/rating`, rating);

  test('works once, on a completed ride', async () => {
    expect(await rate({ stars: 4 })).toMatchObject(refusal(409, 'step_not_allowed'));
    await driver.driveTo('completed');

    const rating = { stars: 4, feedback: ' Quiet car\r\nKind driver ' };
    const replies = await Promise.all([rate(rating), rate(rating)]);
    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
      'already_rated',
      undefined,
    ]);
    expect((await rider.ride(ride.id)).rating).toEqual({
      stars: 4,
      feedback: 'Quiet car\nKind driver',
    });
  });

  test('a later text reaches ops once, as unhandled, and the stars stay', async () => {
    const add = (feedback) => rider.post(`/rides/${ride.id}/feedback`, { feedback });
    const desk = await world.addOps();
    await driver.driveTo('completed');
    expect(await add('Too fast')).toMatchObject(refusal(409, 'step_not_allowed'));
    await ok(rate({ stars: 5, feedback: 'Quiet car' }));
    await ok(desk.patch(`/ops/feedback/${ride.id}`, { handled: true }));

    await Promise.all([ok(add('Too fast')), ok(add('Too fast'))]);

    expect((await ok(desk.get('/ops/feedback?handled=false'))).feedback).toMatchObject([
      { stars: 5, feedback: 'Quiet car\nToo fast' },
    ]);
    expect(await add('And more')).toMatchObject(refusal(409, 'already_rated'));
  });

  test('takes 1 to 5 stars and 500 characters, counting an emoji as one', async () => {
    await driver.driveTo('completed');
    for (const bad of [
      { stars: 0 },
      { stars: 6 },
      { stars: 2.5 },
      { stars: 3, feedback: 'x'.repeat(501) },
    ]) {
      expect(await rate(bad)).toMatchObject(refusal(400, 'invalid_input'));
    }
    expect((await rate({ stars: 5, feedback: '🚗'.repeat(500) })).status).toBe(200);
    await ok(rider.post(`/rides/${ride.id}/feedback`, { feedback: 'x'.repeat(500) }));
  });
});
