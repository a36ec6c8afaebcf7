import { DAY, HOUR, MINUTE, NO_SHOW_AFTER_MS, SECOND } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { refusal, worldPerTest } from '../../../test/support/jestWorld.js';
import {
  ACROSS_THE_RIVER,
  HERMITAGE_MALL,
  northOf,
  TORARICA,
} from '../../../test/support/places.js';
import { dumpTables } from '../../../test/support/tables.js';

const world = worldPerTest({ env: { REQUESTS_PER_MINUTE: '10000' } });
const START = northOf(TORARICA, 2000);
let rider, driver, ops, ride, car;

beforeEach(async () => {
  car = START;
  [rider, driver, ops] = await Promise.all([
    world.addRider(),
    world.addDriver({ at: car }),
    world.addOps(),
  ]);
  ride = await rider.book();
  await tap('en_route');
});

// As the first release does: a tap has no position, and a fix no time.
const step = (status, more) => driver.post(`/rides/${ride.id}/status`, { status, ...more });
const tap = (status, more) => ok(step(status, more));
const pay = (more) => ok(driver.post(`/rides/${ride.id}/payment`, { amount: ride.fare, ...more }));
const cancel = (who, reason) => who.post(`/rides/${ride.id}/cancel`, { reason });
const sendLate = (fixes) => driver.post(`/rides/${ride.id}/track`, { fixes });
const readTrack = () => ok(ops.get(`/ops/rides/${ride.id}/track`));
const fixAt = ({ lat, lng }) => ({ lat, lng, at: world.clock.now().toISOString() });

/** Drives in a straight line with a fix every 30 s, and gives the fixes. */
async function drive(to, count, { hasSignal = true } = {}) {
  const [from, fixes] = [car, []];
  for (let done = 1; done <= count; done++) {
    const along = (axis) => from[axis] + ((to[axis] - from[axis]) * done) / count;
    car = { lat: along('lat'), lng: along('lng') };
    world.clock.advance(30 * SECOND);
    fixes.push(fixAt(car));
    if (hasSignal) await ok(driver.post('/driver/location', car));
  }
  await world.settle();
  return fixes;
}

async function pickUp() {
  const fixes = await drive(TORARICA, 4);
  await tap('arrived');
  await tap('in_progress');
  return fixes;
}

async function alerts() {
  await world.advance(0);
  return (await ok(ops.get('/ops/alerts'))).alerts;
}
const kinds = async () => (await alerts()).map(({ kind }) => kind).sort();

describe('a track', () => {
  test('runs from "On my way" to the payment, with the place of each tap', async () => {
    const fixes = [...(await pickUp()), ...(await drive(HERMITAGE_MALL, 12))];
    await tap('awaiting_payment', { ...northOf(HERMITAGE_MALL, 40), accuracy: 8 });
    await pay({ lat: 'nowhere', lng: 500 });
    await drive(TORARICA, 2);

    const { track, taps } = await readTrack();
    expect(track).toEqual(fixes);
    expect(taps).toMatchObject([
      { step: 'accept', lat: START.lat, driverId: driver.id },
      { step: 'arrive', metresFromPin: 0 },
      { step: 'start', metresFromPin: 0 },
      { step: 'end', metresFromPin: 40, accuracy: 8 },
      { step: 'pay', lat: HERMITAGE_MALL.lat },
    ]);
    expect(await world.db.TrackAlert.count()).toBe(0);
  });

  test('has a gap until the phone sends that part, once, and the car stays where it is', async () => {
    const before = await pickUp();
    const kept = await drive(northOf(TORARICA, 900), 3, { hasSignal: false });
    const [live] = await drive(northOf(TORARICA, 1200), 1);
    expect((await readTrack()).track).toEqual([...before, { ...live, afterGap: true }]);
    const gpx = await ops.get(`/ops/rides/${ride.id}/track.gpx`);
    expect(gpx.headers.get('content-type')).toContain('application/gpx+xml');
    expect(
      String(gpx.body)
        .match(/<(wpt|trkseg|trkpt)/g)
        .join(''),
    ).toBe(`${'<wpt'.repeat(3)}<trkseg${'<trkpt'.repeat(4)}<trkseg<trkpt`);

    await Promise.all([ok(sendLate(kept)), ok(sendLate(kept))]);
    expect((await readTrack()).track).toEqual([...before, ...kept, live]);
    expect((await rider.ride()).car.lat).toBe(live.lat);
  });

  test('takes nothing from before or after the ride, and marks a stray fix', async () => {
    const early = { ...START, at: new Date(world.clock.now() - MINUTE) };
    await pickUp();
    await drive(ACROSS_THE_RIVER, 1);
    await drive(TORARICA, 1);
    await tap('awaiting_payment', HERMITAGE_MALL);
    const afterwards = await drive(START, 4);
    await pay({ ageMs: 2 * MINUTE });
    await ok(sendLate([early, ...afterwards]));

    const { track } = await readTrack();
    expect(track.map(({ stray }) => Number(stray ?? 0)).join('')).toBe('000010');
    expect(await kinds()).toEqual([]);
  });

  test('of a ride that changed cars holds both, and the second car is not far from its pickup', async () => {
    const first = [...(await pickUp()), ...(await drive(northOf(TORARICA, 900), 3))];
    const [broken, strandedAt] = [driver, car];
    driver = await world.addDriver({ at: (car = START) });
    await ok(ops.post(`/ops/rides/${ride.id}/assign`, { driverId: driver.id }));
    await tap('en_route');
    const [second, ...rest] = await drive(strandedAt, 3);
    await ok(broken.post(`/rides/${ride.id}/track`, { fixes: [fixAt(TORARICA)] }));
    await tap('arrived');

    expect((await readTrack()).track).toEqual([...first, { ...second, afterGap: true }, ...rest]);
    expect(await world.db.TrackAlert.count()).toBe(0);
  });

  test('is logged at each reading, and goes after 21 days', async () => {
    await drive(TORARICA, 4);
    await ok(cancel(rider));
    await readTrack();
    await readTrack();
    await ok(ops.get(`/ops/rides/${ride.id}/track.gpx`));
    expect((await ok(ops.get('/ops/log'))).entries).toMatchObject(
      ['ride.track_exported', 'ride.track_read', 'ride.track_read'].map((action) => ({
        action,
        subjectId: ride.id,
        actorName: 'Marlies',
      })),
    );

    await world.advance(21 * DAY - HOUR);
    expect((await dumpTables(world)).track_points).not.toBe('');
    await world.advance(HOUR);
    expect((await dumpTables(world)).track_points).toBe('');
  });

  test.each(['rider', 'driver'])('goes for good when its %s is erased', async (role) => {
    await tap('arrived');
    const fixes = await drive(TORARICA, 4);
    await ok(cancel(driver, 'rider_asked'));
    await ok(driver.put('/driver/shift', { onShift: false }));
    const leaver = { rider, driver }[role];
    await ok(leaver.delete('/me'));
    await world.db.transaction((within) => world.services.erasure.eraseWithin(within, leaver.id));
    await sendLate(fixes);

    const tables = await dumpTables(world);
    expect(tables).toMatchObject({ track_points: '', track_alerts: '' });
    expect(tables.drivers).not.toContain(ride.id);
  });
});

describe('alerts', () => {
  test('a trip that leaves the area and ends there alerts until ops have checked', async () => {
    await pickUp();
    await drive(ACROSS_THE_RIVER, 5);
    expect(await kinds()).toEqual(['left_area']);
    await tap('awaiting_payment');
    await pay();

    const [farEnd, leftArea] = await alerts();
    expect(farEnd).toMatchObject({ kind: 'far_end', rideId: ride.id, driverPhone: driver.phone });
    expect(farEnd.metres / 1000).toBeCloseTo(7.1, 1);
    const check = () => ok(ops.post(`/ops/track-alerts/${leftArea.id}/check`));
    await Promise.all([check(), check()]);
    await world.services.trackAlerts.review(ride.id);
    expect(await kinds()).toEqual(['far_end']);
    expect((await ok(ops.get(`/ops/rides/${ride.id}/track-alerts`))).alerts).toMatchObject([
      { kind: 'left_area', checkedBy: 'Marlies' },
      { kind: 'far_end', checkedBy: null },
    ]);
    expect(await world.db.OpsLog.count()).toBe(1);
  });

  test('a detour without signal alerts when its fixes arrive', async () => {
    await pickUp();
    const away = await drive(northOf(TORARICA, 4000), 8, { hasSignal: false });
    const back = await drive(TORARICA, 8, { hasSignal: false });
    await drive(HERMITAGE_MALL, 12);
    await tap('awaiting_payment');
    await pay();
    expect(await kinds()).toEqual([]);
    await ok(sendLate([...away, ...back]));
    expect(await kinds()).toEqual(['detour']);
  });

  test('a long stop alerts, and so does a second one after the first was checked', async () => {
    await pickUp();
    await drive(northOf(TORARICA, 400), 1);
    await drive(car, 8);
    expect(await kinds()).toEqual([]);
    await drive(car, 6);
    const [stop] = await alerts();
    expect(stop).toMatchObject({ kind: 'long_stop', minutes: 7 });

    await ok(ops.post(`/ops/track-alerts/${stop.id}/check`));
    await drive(car, 2);
    expect(await kinds()).toEqual([]);
    await drive(northOf(TORARICA, 800), 1);
    await drive(car, 12);
    expect(await kinds()).toEqual(['long_stop']);
  });

  test('a tap made long after the last fix has no place, and raises nothing', async () => {
    await drive(TORARICA, 8, { hasSignal: false });
    await tap('arrived');
    await drive(TORARICA, 1);
    expect((await readTrack()).taps.at(-1)).toMatchObject({ step: 'arrive', lat: null });
    expect(await kinds()).toEqual([]);
  });
});

describe('a cancellation', () => {
  test('as a no-show needs the car to have been at the pickup', async () => {
    await tap('arrived');
    expect(await alerts()).toMatchObject([{ kind: 'far_arrival' }]);
    world.clock.advance(NO_SHOW_AFTER_MS);
    expect(await cancel(driver, 'rider_no_show')).toMatchObject(refusal(409, 'not_at_pickup'));
    expect((await rider.ride()).status).toBe('arrived');

    await drive(northOf(TORARICA, 100), 4);
    await drive(northOf(TORARICA, 400), 1);
    expect((await ok(cancel(driver, 'rider_no_show'))).ride.status).toBe('cancelled');
  });

  test('whose trip is then driven alerts, though no position of that drive is kept', async () => {
    await ok(cancel(rider));
    const { track_points: before } = await dumpTables(world);
    await drive(TORARICA, 4);
    expect(await kinds()).toEqual([]);
    await drive(HERMITAGE_MALL, 12);
    expect(await alerts()).toMatchObject([{ kind: 'cancelled_trip_driven', rideId: ride.id }]);
    expect((await dumpTables(world)).track_points).toBe(before);
  });

  test.each([
    ['without passing the pickup', () => {}],
    ['much later', () => drive(TORARICA, 4).then(() => world.clock.advance(2 * HOUR))],
    [
      'on its next ride',
      async () => {
        await drive(TORARICA, 4);
        await rider.book();
        await driver.driveTo('in_progress');
      },
    ],
  ])('raises nothing if the car gets to the destination %s', async (_, meanwhile) => {
    await ok(cancel(rider));
    await meanwhile();
    await drive(HERMITAGE_MALL, 12);
    expect(await world.db.TrackAlert.count()).toBe(0);
  });

  test('that overtakes a trip begun without signal alerts, and the trip joins the track', async () => {
    const approach = await drive(TORARICA, 4, { hasSignal: false });
    const begun = await drive(northOf(TORARICA, 500), 2, { hasSignal: false });
    await ok(cancel(rider));
    const rest = await drive(HERMITAGE_MALL, 12, { hasSignal: false });
    for (const status of ['arrived', 'in_progress', 'in_progress']) {
      const late = await step(status, { ...TORARICA, ageMs: 7 * MINUTE });
      expect(late).toMatchObject(refusal(409, 'ride_closed'));
    }
    await ok(sendLate([...approach, ...begun, ...rest, ...(await drive(car, 1))]));

    expect(await kinds()).toEqual(['cancel_overtook_trip']);
    const { track, taps } = await readTrack();
    expect(track).toEqual([...approach, ...begun, ...rest]);
    expect(taps.map((each) => each.step)).toEqual(['accept', 'arrive', 'start']);
  });
});
