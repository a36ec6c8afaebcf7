import { DAY, HOUR, MINUTE, QUOTE_LIFE_MS } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { auditRides } from '../../../test/support/audit.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { HERMITAGE_MALL, northOf, TORARICA } from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';
import { deskPerTest } from '../../../test/support/desk.js';

// The clock starts at noon on Wednesday 10 March.
const at = (time, day = 10) => new Date(`2027-03-${day}T${time}-03:00`).toISOString();
const HOURS = { start: '07:00', end: '19:00', days: [1, 2, 3, 4, 5, 6, 7] };
const TRIP = { pickup: TORARICA, dropoff: HERMITAGE_MALL };
const STAND = northOf(TORARICA, 4000);

const { world, ops } = deskPerTest();
let rider, driver;

beforeEach(async () => {
  rider = await world.addRider();
  driver = await world.addDriver({ hours: HOURS, at: STAND });
});

const addColleague = (record) => world.addDriver({ hours: HOURS, onShift: false, ...record });
const askFare = (pickupAt, who = rider) => who.post('/quotes', { ...TRIP, pickupAt });
const quoteFor = async (pickupAt, who) => (await ok(askFare(pickupAt, who))).quote;
const confirm = ({ id }, who = rider) =>
  who.post('/reservations', { quoteId: id, pickupNote: 'Purple gate' });
const reserve = async (pickupAt, who) =>
  (await ok(confirm(await quoteFor(pickupAt, who), who))).reservation;
const listed = async () => (await ok(rider.get('/reservations'))).reservations;
const texts = () => world.sms.textsTo(rider.phone);
const risks = async () =>
  (await ops.read('alerts')).alerts
    .filter(({ kind }) => kind === 'reservation_at_risk')
    .map(({ risk }) => risk);
const setAbsent = (who, day, isAbsent = true) =>
  world.db.Driver.setAbsent({ id: who.id, from: day, to: day, isAbsent });

/** Moves the clock in one step, after which the driver's phone reports in. */
async function skipTo(time, day) {
  world.clock.advance(new Date(at(time, day)) - world.clock.now());
  await driver.post('/driver/location', STAND);
  await world.advance(0);
}

describe('reserving', () => {
  test('freezes the ordinary fare, and a quote gives one reservation and no ride', async () => {
    const quote = await quoteFor(at('07:30', 11));
    const replies = await Promise.all([ok(confirm(quote)), ok(confirm(quote))]);
    const { total } = await rider.quote();

    const made = { pickupAt: at('07:30', 11), fare: total, status: 'booked', rideId: null };
    expect(replies[0].reservation).toMatchObject(made);
    expect(await listed()).toEqual([replies[1].reservation]);
    expect(await rider.ride()).toBeNull();
  });

  test('a quote for later never books for now, nor the reverse, in the app or at the desk', async () => {
    const [forLater, forNow] = [await quoteFor(at('15:00')), await rider.quote()];
    const replies = await Promise.all([
      rider.post('/rides', { quoteId: forLater.id }),
      ops.post('/ops/rides', { quoteId: forLater.id }),
      confirm(forNow),
      ops.post('/reservations', { quoteId: forNow.id }),
    ]);
    expect(replies).toMatchObject(Array(4).fill(refusal(409, 'wrong_quote')));
    for (const unclear of ['', '2027-03-10T15:00', 'tomorrow']) {
      expect(await askFare(unclear)).toMatchObject(refusal(400, 'invalid_input'));
    }
  });

  test('an expired quote gives a fresh one for the same time', async () => {
    const quote = await quoteFor(at('15:00'));
    await world.advance(QUOTE_LIFE_MS);
    const reply = await confirm(quote);
    expect(reply).toMatchObject(refusal(409, 'quote_expired'));
    expect((await ok(confirm(reply.body.quote))).reservation.pickupAt).toBe(at('15:00'));
  });

  test('takes 30 minutes to 7 days ahead', async () => {
    const replies = await Promise.all(
      [at('12:29'), at('12:30'), at('12:00', 17), at('12:01', 17)].map((time) => askFare(time)),
    );
    expect(replies.map(({ status }) => status)).toEqual([422, 200, 200, 422]);
  });

  test('a time that the roster does not cover gets the nearest that it does', async () => {
    const nearestTo = async (time) => (await askFare(time)).body.error.details.nearestTimes;
    const [evening, morning] = await nearestTo(at('06:30', 11));
    expect([evening, morning]).toEqual([at('18:40'), at('07:15', 11)]);
    await reserve(evening);

    await setAbsent(driver, '2027-03-11');
    await addColleague({ car: { outOfService: true } });
    await addColleague({ trainedOn: null });
    expect(await nearestTo(at('09:00', 11))).toEqual([at('18:05'), at('07:15', 12)]);
  });

  test('night hours cover the morning after', async () => {
    await addColleague({ hours: { start: '22:00', end: '06:00', days: [3] } });
    expect((await reserve(at('00:05', 11))).status).toBe('booked');
    expect(await askFare(at('00:05', 12))).toMatchObject(refusal(409, 'time_unavailable'));
  });

  test('half the cars can be reserved, and the last place goes to one rider', async () => {
    for (let more = 3; more > 0; more--) await addColleague();
    await addColleague({ vehicleId: driver.vehicle.id });
    await reserve(at('15:00'));
    const rivals = await Promise.all([1, 2, 3].map(() => world.addRider()));
    const quotes = await Promise.all(rivals.map((who) => quoteFor(at('15:10'), who)));

    const replies = await Promise.all(rivals.map((who, index) => confirm(quotes[index], who)));
    expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
      'time_unavailable',
      'time_unavailable',
      undefined,
    ]);
  });

  test('a rider holds three at most, never overlapping', async () => {
    await reserve(at('15:00'));
    expect(await confirm(await quoteFor(at('15:10')))).toMatchObject(
      refusal(409, 'reservations_overlap'),
    );
    await reserve(at('16:00'));
    await reserve(at('17:00'));
    expect(await confirm(await quoteFor(at('18:00')))).toMatchObject(
      refusal(409, 'too_many_reservations'),
    );
  });

  test('only its rider moves or cancels it, and a refused move loses nothing', async () => {
    const { id, fare } = await reserve(at('15:00'));
    const [path, stranger] = [`/reservations/${id}`, await world.addRider()];
    expect(await stranger.post(`${path}/cancel`)).toMatchObject(refusal(404, 'not_found'));
    expect(await rider.patch(path, { pickupAt: at('23:00') })).toMatchObject(
      refusal(409, 'time_unavailable'),
    );
    expect(await listed()).toMatchObject([{ pickupAt: at('15:00') }]);

    await ok(rider.patch(path, { pickupAt: at('15:05') }));
    await Promise.all([1, 2].map(() => ok(rider.post(`${path}/cancel`))));
    expect(await listed()).toMatchObject([{ pickupAt: at('15:05'), fare, status: 'cancelled' }]);
    await reserve(at('15:05'), stranger);
    await skipTo('15:00');
    expect(await rider.ride()).toBeNull();
  });

  test('the desk reserves and cancels for a caller, who is told by text', async () => {
    const caller = { phone: '+5977412345', firstName: 'Xiomara' };
    const { quote } = await ok(
      ops.post('/ops/quotes', { ...caller, ...TRIP, pickupAt: at('15:00') }),
    );
    const { reservation } = await ok(ops.post('/reservations', { quoteId: quote.id }));
    expect((await ops.read('reservations')).reservations).toMatchObject([
      { rider: caller, risk: null },
    ]);
    await world.settle();

    await ok(ops.post(`/reservations/${reservation.id}/cancel`));
    await world.settle();
    expect(world.sms.textsTo(caller.phone)).toEqual([
      'Tyari: your pickup on Wed 10 Mar, 15:00 is confirmed.',
      expect.stringContaining('15:00 is cancelled'),
    ]);
    expect(await ops.actionsLogged()).toEqual(['rider.reserved', 'rider.reservation_cancelled']);
  });

  test('the nightly sweep keeps a coming reservation, and drops an old cancelled one', async () => {
    await ok(rider.post(`/reservations/${(await reserve(at('15:00'))).id}/cancel`));
    const coming = await reserve(at('15:00', 16));
    await world.advance(3 * DAY);
    expect(await listed()).toEqual([coming]);
  });
});

describe('the pickup', () => {
  test('the rider is reminded, two servers make one ride in time, and a no-show counts from the agreed time', async () => {
    const { fare } = await reserve(at('13:00'));
    const other = await world.addServer();
    await Promise.all([skipTo('12:30'), other.jobs.runOnce()]);
    await other.settle();
    expect(texts()).toEqual(['Tyari: a reminder that we pick you up on Wed 10 Mar, 13:00.']);
    await skipTo('12:45');
    expect(await rider.ride()).toBeNull();

    await Promise.all([skipTo('12:50'), other.jobs.runOnce()]);
    const ride = await driver.ride();
    expect(ride).toMatchObject({
      status: 'assigned',
      pickupAt: at('13:00'),
      fare,
      pickupNote: 'Purple gate',
    });
    expect(await listed()).toMatchObject([{ status: 'dispatched', rideId: ride.id }]);

    await driver.driveTo('arrived');
    const noShow = () =>
      driver.post(`/rides/${ride.id}/cancel`, { reason: 'rider_no_show', ...TORARICA });
    await world.advance(14 * MINUTE);
    expect(await noShow()).toMatchObject(refusal(409, 'no_show_too_soon'));
    await world.advance(MINUTE);
    await ok(noShow());
    await world.advance(MINUTE);
    expect(await world.db.Ride.count()).toBe(1);
    expect(await auditRides(world.sql)).toEqual([]);
  });

  test('its ride keeps the place until it is over', async () => {
    const { id } = await reserve(at('12:30'));
    const { quoteId } = await world.db.Reservation.findByPk(id);
    await world.db.Quote.update({ tripSeconds: 1800 }, { where: { id: quoteId } });
    await skipTo('12:25');
    const other = await world.addRider();
    expect(await askFare(at('12:55'), other)).toMatchObject(refusal(409, 'time_unavailable'));

    await driver.driveTo('completed');
    expect((await reserve(at('12:55'), other)).status).toBe('booked');
  });

  test('a moved one is timed afresh, at the same fare', async () => {
    const quote = await quoteFor(at('15:00'));
    const { id } = (await ok(confirm(quote))).reservation;
    await ok(ops.patch('/ops/settings', { etaScale: 2 }));
    await ok(rider.patch(`/reservations/${id}`, { pickupAt: at('16:00') }));
    const { tripSeconds, fare } = await world.db.Reservation.read(id);
    expect([tripSeconds / quote.tripSeconds, fare]).toEqual([expect.closeTo(2, 1), quote.total]);
  });

  test('a car that is early is not stuck until well after the agreed time', async () => {
    const kinds = async () => (await ops.read('alerts')).alerts.map(({ kind }) => kind);
    await reserve(at('12:30'));
    await skipTo('12:20');
    await driver.driveTo('arrived');
    await skipTo('12:39');
    expect(await kinds()).not.toContain('stuck_ride');
    await skipTo('12:41');
    expect(await kinds()).toContain('stuck_ride');
  });

  test('the last car takes a ride that fits before it, and none that does not', async () => {
    await reserve(at('12:30'));
    const passerBy = await world.addRider();
    expect((await passerBy.quote()).pickupSeconds).toBeNull();
    const long = await passerBy.book();
    expect(long.status).toBe('requested');

    const short = await (
      await world.addRider()
    ).book({ pickup: STAND, dropoff: northOf(STAND, -1500) });
    expect(short.driverId).toBe(driver.id);
  });

  test('with a second car that can make it, the first is sent on a ride', async () => {
    await reserve(at('12:30'));
    const near = await world.addDriver();
    expect((await (await world.addRider()).book()).driverId).toBe(near.id);
  });

  test('a driver whose phone is heard again gets the waiting ride at once, and a decline keeps the search going', async () => {
    await reserve(at('12:30'));
    await world.advance(25 * MINUTE);
    expect((await rider.ride()).status).toBe('requested');
    await ok(driver.post('/driver/location', STAND));
    await world.settle();

    await ok(driver.post(`/rides/${(await driver.ride()).id}/decline`));
    expect(await rider.ride()).toMatchObject({ status: 'requested', deadlineAt: at('12:40') });
    await skipTo('12:40');
    expect(texts().at(-1)).toContain('no car was free');
  });

  test('it waits for the ride that its rider is still on, and ops are told', async () => {
    await rider.book();
    await driver.driveTo('in_progress');
    await reserve(at('12:30'));
    await skipTo('13:05');
    expect(await listed()).toMatchObject([{ status: 'booked' }]);
    expect(await risks()).toEqual(['rider_on_ride']);

    await driver.driveTo('completed');
    expect(await rider.ride()).toMatchObject({ status: 'assigned', pickupAt: at('12:30') });
  });

  test('after a long outage no car is sent, and the rider is told', async () => {
    await reserve(at('13:00'));
    await skipTo('14:00');
    expect(await listed()).toMatchObject([{ status: 'cancelled', cancelReason: 'missed' }]);
    expect(texts()).toEqual([expect.stringContaining('we cannot pick you up')]);
  });
});

describe('at risk', () => {
  const IN_DOUBT = expect.stringContaining('may not have a car');

  test('an absence alerts the desk at once and the rider soon, until a stand-in is found', async () => {
    await reserve(at('09:00', 12));
    await setAbsent(driver, '2027-03-12');
    await world.advance(0);
    expect([await risks(), texts()]).toEqual([['no_cars'], []]);
    await world.advance(5 * MINUTE);
    expect(await listed()).toMatchObject([{ status: 'booked', isInDoubt: true }]);

    await addColleague();
    await world.advance(MINUTE);
    expect([await risks(), texts()]).toEqual([
      [],
      [IN_DOUBT, expect.stringContaining('is confirmed')],
    ]);
  });

  test('too few cars, rostered or on shift, alert only the desk', async () => {
    const [late] = [await addColleague(), await addColleague()];
    await reserve(at('15:00'));
    await reserve(at('15:00'), await world.addRider());
    expect(await risks()).toEqual(Array(2).fill('too_few_on_shift'));
    await setAbsent(late, '2027-03-10');
    await skipTo('12:10');
    await skipTo('12:20');
    expect([await risks(), texts()]).toEqual([Array(2).fill('too_few_rostered'), []]);
  });

  test('with the area still off an hour before, it is cancelled', async () => {
    await reserve(at('15:00'));
    const [area] = (await ops.read('areas')).areas;
    await ok(ops.patch(`/ops/areas/${area.id}`, { active: false }));
    await world.settle();
    expect(await risks()).toEqual(['outside_area']);
    await skipTo('14:00');
    expect(await listed()).toMatchObject([{ status: 'cancelled', cancelReason: 'outside_area' }]);
    expect(texts()).toEqual([expect.stringContaining('we cannot pick you up')]);
  });

  test.each([
    ['is cancelled', () => ops.patch(`/ops/vehicles/${driver.vehicle.id}`, { outOfService: true })],
    ['finds no driver', () => driver.patch('/driver/shift', { pause: 'break' })],
  ])(
    "a landline gets no text, so the desk is asked to phone if its guest's %s",
    async (_, fail) => {
      const guest = { phone: '471500', firstName: 'Mr Jansen', ...TRIP, pickupAt: at('13:00') };
      await ok(
        ops.post('/reservations', {
          quoteId: (await ok(ops.post('/ops/quotes', guest))).quote.id,
        }),
      );
      await ok(fail());
      for (const time of ['12:01', '12:06', '12:55', '13:10']) await skipTo(time);
      expect((await ops.read('alerts')).alerts).toContainEqual(
        expect.objectContaining({ kind: 'reservation_failed', riderPhone: '+597471500' }),
      );
    },
  );

  test('a break of the only driver warns the rider, and the car still comes when it ends', async () => {
    await reserve(at('12:30'));
    await ok(driver.patch('/driver/shift', { pause: 'break' }));
    await skipTo('12:15');
    await skipTo('12:22');
    expect([await risks(), texts()]).toEqual([['all_paused'], [IN_DOUBT]]);

    await ok(driver.patch('/driver/shift', { pause: null }));
    await world.settle();
    expect((await rider.ride()).status).toBe('assigned');
  });

  test('a flat battery alerts the desk, and the rider hears 14 minutes before the time', async () => {
    await reserve(at('12:30'));
    await ok(driver.patch('/driver/shift', { batteryPercent: 3 }));
    await skipTo('12:15');
    expect(await risks()).toEqual(['no_car_ready']);
    await skipTo('12:16');
    expect(texts().slice(1)).toEqual([IN_DOUBT]);
  });

  test('so does a silent phone, once on two servers, until a car sets out', async () => {
    await reserve(at('12:30'));
    const other = await world.addServer();
    await world.advance(15 * MINUTE);
    expect(await risks()).toEqual(['no_car_ready']);
    await Promise.all([world.advance(MINUTE), other.jobs.runOnce()]);
    await other.settle();
    expect(texts().slice(1)).toEqual([IN_DOUBT]);
    await world.advance(9 * MINUTE);
    await world.advance(MINUTE);

    await skipTo('12:27');
    await driver.driveTo('en_route');
    await world.advance(0);
    await other.settle();
    expect(texts().slice(1)).toEqual([IN_DOUBT, expect.stringContaining('is confirmed')]);
  });

  test('a phone that is back within a minute worries no rider', async () => {
    await reserve(at('12:30'));
    await world.advance(15 * MINUTE);
    await skipTo('12:16');
    expect(texts()).not.toContainEqual(IN_DOUBT);
  });

  test('a ride whose car fell silent at the last moment warns its rider too', async () => {
    await reserve(at('12:30'));
    await world.advance(25 * MINUTE);
    await world.advance(MINUTE);
    expect(texts().at(-1)).toEqual(IN_DOUBT);
  });

  test('if no driver turns up, the rider hears before the time', async () => {
    await reserve(at('07:30', 11));
    await ok(driver.put('/driver/shift', { onShift: false }));
    await skipTo('07:05', 11);
    expect([await risks(), texts()]).toEqual([['no_one_on_shift'], [IN_DOUBT]]);
    await skipTo('07:20', 11);
    expect(await listed()).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('blocking and deletion cancel reservations, and erasure leaves nothing of them', async () => {
  await reserve(at('15:00'));
  const quote = await quoteFor(at('17:00'));
  await ok(ops.post(`/ops/riders/${rider.id}/block`, { reason: 'Abuse' }));
  expect(await listed()).toMatchObject([{ status: 'cancelled', cancelReason: 'blocked' }]);
  expect(await confirm(quote)).toMatchObject(refusal(403, 'rider_blocked'));

  await ok(ops.post(`/ops/riders/${rider.id}/unblock`, { reason: 'A mistake' }));
  await ok(confirm(quote));
  await ok(rider.delete('/me'));
  expect((await ops.read('reservations')).reservations).toEqual([]);
  await world.advance(HOUR);
  expect(await world.db.Reservation.count()).toBe(0);
  expect(JSON.stringify(await dumpTables(world))).not.toMatch(/Purple gate|Torarica/);
});
