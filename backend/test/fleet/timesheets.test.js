import { DAY, DRIVER_ANSWER_MS, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest, NOON } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let driver;

beforeEach(async () => {
  driver = await world.addDriver();
});

const at = (time) => new Date(`2027-03-10T${time}-03:00`).toISOString();
const listed = async (query) => (await ops.read('shifts', query)).shifts;
const own = async (who = driver) => (await ok(who.get('/driver/shifts'))).shifts;
const pause = (kind) => ok(driver.patch('/driver/shift', { pause: kind }));
const alertsOf = async (kind) =>
  (await ops.read('alerts')).alerts.filter((alert) => alert.kind === kind);

async function spend(minutes, kind = null) {
  await pause(kind);
  world.clock.advance(minutes * MINUTE);
}

async function endAfter(minutes) {
  world.clock.advance(minutes * MINUTE);
  await ok(driver.put('/driver/shift', { onShift: false }));
  return (await own())[0];
}

test('each shift keeps its own times, breaks, distance, rides and card total', async () => {
  const ride = await rideTo('completed', { driver });
  await spend(60);
  await spend(20, 'break');
  await spend(45, 'charging');
  await pause('break');
  await endAfter(10);
  world.clock.advance(HOUR);
  await Promise.all([driver.startShift(), driver.startShift()]);
  world.clock.advance(5 * MINUTE);

  expect(await listed()).toMatchObject([
    { startedAt: at('15:15'), endedAt: null, workedSeconds: 300, rides: 0, cardTotal: '0.00' },
    {
      driverName: 'Ravi Kensmil',
      vehicles: [{ plate: driver.vehicle.plate }],
      startedAt: NOON,
      endedAt: at('14:15'),
      endedBy: 'driver',
      workedSeconds: 105 * 60,
      breakSeconds: 30 * 60,
      chargingSeconds: 45 * 60,
      pauses: [{ kind: 'break', startedAt: at('13:00'), endedAt: at('13:20') }, {}, {}],
      drivenKm: ride.distanceKm,
      rides: 1,
      cardTotal: ride.fare,
    },
  ]);
  expect(await own()).toEqual(await listed({ driverId: driver.id }));
  expect(await own(await world.addDriver({ onShift: false }))).toEqual([]);
});

test('a break that is asked for during a ride begins when the ride is over', async () => {
  await rideTo('in_progress', { driver });
  await spend(15, 'break');
  await driver.driveTo('completed');

  expect(await endAfter(10)).toMatchObject({ workedSeconds: 900, breakSeconds: 600 });
});

test('a change of car stays one shift, and each car keeps its own distance', async () => {
  const { distanceKm } = await rideTo('completed', { driver });
  const { vehicle } = await ok(
    ops.post('/ops/vehicles', { model: 'Leaf', plate: 'PX 1', colour: 'Red' }),
  );
  await ok(ops.patch(`/ops/drivers/${driver.id}`, { vehicleId: vehicle.id }));
  await rideTo('completed', { driver });

  expect(await listed()).toMatchObject([
    { rides: 2, vehicles: [{ id: driver.vehicle.id }, { id: vehicle.id }] },
  ]);
  const { vehicles } = await ops.read('reports/month');
  expect(vehicles.map(({ drivenKm }) => drivenKm)).toEqual([distanceKm, distanceKm]);
});

test("a car that is out of service is not working, though its driver's hours run on", async () => {
  await ok(ops.put(`/ops/vehicles/${driver.vehicle.id}/service`, { outOfService: true }));
  await world.advance(0);

  expect(await endAfter(60)).toMatchObject({ workedSeconds: 3600, pauses: [] });
  expect((await ops.read('reports/week')).hours.filter((hour) => hour.carsWorking)).toEqual([]);
});

test('a night shift belongs to the day on which it starts, and shows while it runs', async () => {
  world.clock.advance(13 * HOUR);

  expect(await listed()).toHaveLength(1);
  expect(await listed({ from: '2027-03-10' })).toHaveLength(1);
  expect(await listed({ from: '2027-03-11' })).toEqual([]);
});

test('a driver sees the rides that they declined or missed, and nothing of their riders', async () => {
  await ok(driver.post(`/rides/${(await rideTo('assigned', { driver })).id}/decline`));
  await rideTo('assigned', { driver });
  await world.advance(DRIVER_ANSWER_MS);

  expect((await own())[0].lostRides).toEqual([
    { at: NOON, reason: 'declined' },
    { at: at('12:01'), reason: 'unanswered' },
  ]);
});

test('a break of over an hour alerts the desk until it ends', async () => {
  await spend(60, 'break');
  expect(await alertsOf('long_break')).toEqual([]);
  await spend(1, 'break');
  expect(await alertsOf('long_break')).toMatchObject([{ driverId: driver.id, since: NOON }]);
  await pause(null);
  expect(await alertsOf('long_break')).toEqual([]);
});

describe('a correction', () => {
  const correct = ({ id }, body) => ops.patch(`/ops/shifts/${id}`, body);

  test('changes the hours but no takings, and is logged once', async () => {
    const { fare } = await rideTo('completed', { driver });
    await spend(120);
    await pause('break');
    const shift = await endAfter(60);
    const times = { startedAt: '2027-03-10T12:30-03:00', endedAt: at('14:15') };

    const replies = await Promise.all([ok(correct(shift, times)), ok(correct(shift, times))]);

    const corrected = { corrected: true, workedSeconds: 5400, breakSeconds: 900, cardTotal: fare };
    expect(replies).toMatchObject([{ shift: corrected }, { shift: corrected }]);
    expect((await ok(driver.get('/driver/shift'))).shift.endedAt).toBe(at('14:15'));
    expect((await ops.read('log')).entries).toMatchObject([
      {
        action: 'driver.shift_corrected',
        changes: { endedAt: { from: at('15:00'), to: at('14:15') } },
      },
    ]);
    expect((await ok(correct(shift, { breakMinutes: 0 }))).shift.workedSeconds).toBe(6300);
  });

  test('is refused, with the cause, if no such shift can have been worked', async () => {
    const first = await endAfter(60);
    world.clock.advance(HOUR);
    await driver.startShift();
    world.clock.advance(HOUR);
    const before = await own();
    const [running] = before;

    for (const [shift, body, problem] of [
      [first, { endedAt: at('11:00') }, 'before_start'],
      [first, { endedAt: at('14:01') }, 'shifts_overlap'],
      [first, { endedAt: at('15:01') }, 'in_future'],
      [first, { endedAt: '2027-03-10T12:30' }, 'not_a_moment'],
      [first, { startedAt: '2027-02-10T15:00Z' }, 'shift_too_long'],
      [first, { breakMinutes: 61 }, 'longer_than_shift'],
      [running, { startedAt: at('12:59') }, 'shifts_overlap'],
      [running, { endedAt: at('14:30') }, 'shift_not_ended'],
    ]) {
      const [field] = Object.keys(body);
      expect((await correct(shift, body)).body.error.details).toMatchObject({ field, problem });
    }
    expect(await own()).toEqual(before);
  });

  test('finds nothing of an erased driver, whose shifts name no one', async () => {
    const shift = await endAfter(60);
    await ok(ops.post(`/ops/drivers/${driver.id}/absences`, { from: '2027-03-11' }));
    await ok(driver.delete('/me'));
    await ok(ops.post(`/ops/deletions/${driver.id}/release`));

    expect(await correct(shift, { breakMinutes: 5 })).toMatchObject(refusal(404, 'not_found'));
    expect(await listed()).toEqual([]);
    expect(await world.sql('SELECT driver_id, absent_days FROM shifts, drivers')).toEqual([
      { driver_id: null, absent_days: '{}' },
    ]);
  });
});

describe('an absence', () => {
  const hours = (start, end) => ({ start, end, days: [1, 2, 3, 4, 5, 6, 7] });
  const record = ({ id }, days) => ok(ops.post(`/ops/drivers/${id}/absences`, days));

  test('stops "Due, not on shift" for the hours that start on its days', async () => {
    const night = await world.addDriver({ onShift: false, hours: hours('22:00', '13:00') });
    expect(await alertsOf('driver_missing')).toHaveLength(1);

    await record(night, { from: '2027-03-09' });
    expect(await alertsOf('driver_missing')).toEqual([]);

    world.clock.advance(DAY / 2);
    Object.assign(ops, await ops.signInAgain());
    expect(await alertsOf('driver_missing')).toHaveLength(1);
  });

  test('joins the ones that it touches, can be taken back in part, and is logged once', async () => {
    const week = { from: '2027-03-10', to: '2027-03-16' };
    await Promise.all([record(driver, week), record(driver, week)]);
    await record(driver, { from: '2027-03-17' });

    const path = `/ops/drivers/${driver.id}/absences`;
    expect((await ok(ops.delete(`${path}?from=2027-03-12`))).driver.absences).toEqual([
      { from: '2027-03-10', to: '2027-03-11' },
      { from: '2027-03-13', to: '2027-03-17' },
    ]);
    expect(await ops.actionsLogged()).toEqual([
      'driver.absence_added',
      'driver.absence_added',
      'driver.absence_removed',
    ]);
    expect(await ops.post(path, { from: week.to, to: week.from })).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  });

  test('of a colleague leaves the car with its driver', async () => {
    const leaving = await world.addDriver({ hours: hours('04:00', '12:05') });
    const vehicleId = leaving.vehicle.id;
    const due = await world.addDriver({
      onShift: false,
      hours: hours('12:05', '20:00'),
      vehicleId,
    });
    const handoverAt = async () => (await ok(leaving.get('/driver/shift'))).shift.handoverAt;
    expect(await handoverAt()).toBe(at('12:05'));

    await record(due, { from: '2027-03-10' });
    expect(await handoverAt()).toBeNull();
  });
});
