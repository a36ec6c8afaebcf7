import { DRIVER_SILENT_AFTER_MS, HOUR, MINUTE } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { TORARICA } from '../../../test/support/places.js';
import { deskPerTest, NOON } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

const alerts = async () => (await ops.read('alerts')).alerts;
const alertKinds = async () => (await alerts()).map(({ kind }) => kind);

describe('with a car on shift', () => {
  let driver;
  const report = (position = TORARICA) => ok(driver.post('/driver/location', position));

  beforeEach(async () => {
    driver = await world.addDriver({ at: TORARICA });
  });

  test('the snapshot holds it, its position and the open rides', async () => {
    await world.addDriver({ onShift: false });
    await rideTo('completed', { driver });
    const ride = await rideTo('en_route', { driver });

    expect(await ops.read('live')).toMatchObject({
      shifts: [
        {
          driverId: driver.id,
          fullName: driver.fullName,
          vehicle: { plate: driver.vehicle.plate },
        },
      ],
      positions: [{ driverId: driver.id, lat: TORARICA.lat, recordedAt: NOON }],
      rides: [
        { id: ride.id, status: 'en_route', pickup: TORARICA, rider: { firstName: 'Anjali' } },
      ],
    });
  });

  test('silence is an alert, a graver one on a ride, until the car is heard again', async () => {
    world.clock.advance(DRIVER_SILENT_AFTER_MS);
    expect(await alerts()).toEqual([]);
    world.clock.advance(1);
    expect(await alerts()).toMatchObject([
      { kind: 'silent_car', since: NOON, driverPhone: driver.phone },
    ]);

    const ride = await rideTo('in_progress', { driver });
    world.clock.advance(DRIVER_SILENT_AFTER_MS + 1);
    expect(await alerts()).toMatchObject([{ kind: 'silent_on_ride', rideId: ride.id }]);

    await report();
    expect(await alerts()).toEqual([]);
  });

  test('a ride is stuck once a state has lasted well beyond its drive', async () => {
    world.routeEngine.route = async (from, to) => ({
      metres: 6400,
      seconds: 1200,
      points: [from, to],
    });
    world.routeEngine.drivesToEach = async (cars, pins) =>
      pins.map(() => cars.map(() => ({ metres: 900, seconds: 240 })));
    await rideTo('assigned', { driver });

    for (const [status, minutes] of Object.entries({
      en_route: 11,
      arrived: 10,
      in_progress: 40,
      awaiting_payment: 5,
    })) {
      await driver.driveTo(status);
      world.clock.advance(minutes * MINUTE);
      await report();
      expect(await alerts()).toEqual([]);
      world.clock.advance(1);
      expect(await alerts()).toMatchObject([{ kind: 'stuck_ride', status }]);
    }
  });

  test('card trouble is an alert until the money is accounted for', async () => {
    const { id, fare } = await rideTo('awaiting_payment', { driver });

    await ok(driver.post(`/rides/${id}/card-declined`));
    expect(await alerts()).toMatchObject([{ kind: 'card_declined', rideId: id, amount: fare }]);

    await ok(ops.post(`/rides/${id}/cancel`, { reason: 'No other card' }));
    await ok(driver.post(`/rides/${id}/payment`, { amount: fare }));
    expect(await alerts()).toMatchObject([
      { kind: 'charged_after_cancel', rideId: id, amount: fare },
    ]);

    await ok(ops.post(`/ops/rides/${id}/settle`));
    expect(await alerts()).toEqual([]);
  });

  test('a low battery is an alert, but not while charging or on a later shift', async () => {
    const tell = (news) => ok(driver.patch('/driver/shift', news)).then(alertKinds);

    expect(await tell({ batteryPercent: 21 })).toEqual([]);
    expect(await tell({ batteryPercent: 20 })).toEqual(['low_battery']);
    expect(await tell({ pause: 'charging' })).toEqual([]);

    await ok(driver.put('/driver/shift', { onShift: false }));
    world.clock.advance(8 * HOUR);
    await driver.startShift();
    expect(await alerts()).toEqual([]);
  });

  test('a car that reports 0,0 is an alert', async () => {
    await report({ lat: 0, lng: 0 });

    expect(await alertKinds()).toEqual(['off_road']);
  });

  test('a rating of 1 or 2 is an alert until it is handled', async () => {
    for (const stars of [1, 2, 3]) {
      const rider = await world.addRider();
      await ok(
        rider.post(`/rides/${(await rideTo('completed', { rider, driver })).id}/rating`, { stars }),
      );
      world.clock.advance(MINUTE);
    }
    const low = await alerts();
    expect(low).toMatchObject([{ kind: 'low_rating', stars: 2 }, { stars: 1 }]);

    await ok(ops.patch(`/ops/feedback/${low[0].rideId}`, { handled: true }));
    expect(await alerts()).toEqual([low[1]]);
  });
});

describe('a driver with fixed hours through the night', () => {
  let driver;

  beforeEach(async () => {
    driver = await world.addDriver({
      onShift: false,
      hours: { start: '22:00', end: '06:00', days: [3] },
    });
  });

  test('is missed from ten minutes after they are due until their hours are over', async () => {
    const after = (ms) => {
      world.clock.advance(ms);
      return alertKinds();
    };

    expect(await after(10 * HOUR + 9 * MINUTE)).toEqual([]);
    expect(await after(MINUTE)).toEqual(['driver_missing']);
    expect(await after(5 * HOUR)).toEqual(['driver_missing']);
    expect(await after(3 * HOUR)).toEqual([]);
  });

  test('is not missed after ops ended their shift', async () => {
    world.clock.advance(11 * HOUR);
    await driver.startShift();
    await ok(ops.post(`/ops/drivers/${driver.id}/end-shift`));

    expect(await alerts()).toEqual([]);
  });
});
