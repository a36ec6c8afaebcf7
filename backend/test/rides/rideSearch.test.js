import { DAY, HOUR } from '@tyari/common/limits.js';
import { ok } from '../../../dev/apiClient.js';
import { HERMITAGE_MALL } from '../../../test/support/places.js';
import { deskPerTest, idsOf } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();
let rider, driver, ride;

const found = async (q, filters) => idsOf(await ops.readAll('rides', 'rides', { q, ...filters }));
const endShift = (who) => ok(who.put('/driver/shift', { onShift: false }));

async function pay() {
  await ok(driver.post(`/rides/${ride.id}/payment`, { amount: ride.fare, approvalRef: '0368' }));
  await endShift(driver);
}

async function expectEachToFind(searches, rides) {
  for (const q of searches) expect({ q, ids: await found(q) }).toEqual({ q, ids: idsOf(rides) });
}

beforeEach(async () => {
  // Another ride, whose rider's number holds the digits of the plate.
  const other = await world.addDriver({ car: { plate: 'PX 55-55' } });
  await rideTo('completed', {
    driver: other,
    rider: await world.addRider({ phone: '+5978559009' }),
  });
  await endShift(other);

  rider = await world.addRider({ firstName: 'Zoë', phone: '+5977412345' });
  driver = await world.addDriver({
    fullName: 'Priya Ramdin',
    phone: '+5978876543',
    workPhone: '+597471234',
    car: { plate: 'PX 90-09' },
  });
  const dropoff = { ...HERMITAGE_MALL, label: '’t Vat 鑫鹏超市', detail: 'Keizerstraat 12' };
  ride = await rideTo('awaiting_payment', { rider, driver, dropoff });
});

test('a ride is found by numbers, names, places and its plate, open or closed', async () => {
  const searches = [
    ...['741-2345', '0741 2345', '00597 7412345', '+597 (0)741 2345', '2345'],
    ...['887 6543', '0887 6543', '471234', '6543'],
    ...['ZOE', 'prÍya', 'ramdin zoë', 'zoe 2345'],
    ...["'t vat", 'keizer straat', 'Keizerstraat 12', '鑫鹏'],
    ...['px9009', 'PX 90-09', ride.id],
  ];
  await expectEachToFind(searches, [ride]);
  expect(await found('zoe', { status: 'open' })).toEqual([ride.id]);

  await pay();

  await expectEachToFind([...searches, 'TY-0000002', 'ty 2', '0000002', '0368', '03 68'], [ride]);
  await expectEachToFind(["zoe'; DROP TABLE rides; -- $1 %", 'pr_ya', '超鑫', '741 2346'], []);
  expect(await found('zoe', { status: 'open' })).toEqual([]);
});

test('a search covers all dates, unless either end is given', async () => {
  await pay();
  world.clock.advance(400 * DAY);
  Object.assign(ops, await world.addOps());

  for (const days of [{}, { from: '2027-01-01' }, { to: '2027-12-31' }])
    expect(await found('zoe', days)).toEqual([ride.id]);
  expect(await found('zoe', { from: '2027-03-11' })).toEqual([]);
  expect(await found('zoe', { to: '2027-03-09' })).toEqual([]);
});

test('a plate finds the rides driven with it, and those of the car that has it now', async () => {
  await pay();
  await ok(ops.patch(`/ops/vehicles/${driver.vehicle.id}`, { plate: 'PZ 11-22' }));
  const successor = await world.addDriver({ car: { plate: 'px 9009' } });
  const later = await rideTo('completed', { driver: successor });

  await expectEachToFind(['PX 90-09'], [later, ride]);
  await expectEachToFind(['PZ 11-22'], [ride]);
});

test('the reference of a charge on a cancelled ride is found', async () => {
  await ok(ops.post(`/rides/${ride.id}/cancel`, { reason: 'Card declined' }));
  await pay();

  await expectEachToFind(['0368'], [ride]);
});

test('every slip of a ride is found: a second one, a reversed one and its successor', async () => {
  const record = (approvalRef) =>
    ok(ops.post(`/rides/${ride.id}/payment`, { amount: ride.fare, approvalRef }));
  await pay();
  await record('7781');
  await ok(ops.post(`/ops/rides/${ride.id}/reverse`, { reason: 'The terminal declined it' }));
  await record('6120');

  await expectEachToFind(['0368', '7781', '6120'], [ride]);
});

test('a closed ride follows a new name, and forgets an erased rider', async () => {
  await pay();
  await ok(rider.patch('/me', { firstName: 'Soraya' }));
  await ok(ops.patch(`/ops/drivers/${driver.id}`, { fullName: 'Priya Tjon' }));
  await expectEachToFind(['soraya tjon'], [ride]);

  await ok(rider.delete('/me'));
  await world.advance(HOUR);

  await expectEachToFind(['zoe', 'soraya', 'ramdin', '7412345', '2345', 'keizerstraat'], []);
  await expectEachToFind(['0368'], [ride]);
});

test("a bookkeeper finds a slip's ride, but not by its rider's number", async () => {
  await pay();
  Object.assign(ops, await world.addOps({ access: 'bookkeeper' }));

  await expectEachToFind(['0368', 'TY-0000002', 'zoe', '887 6543'], [ride]);
  await expectEachToFind(['7412345', '2345', 'zoe 741'], []);
});

test('a word that the newest rides hold too seldom for a page is found in all of them', async () => {
  const older = await world.sql(
    `WITH numbered AS (SELECT n, gen_random_uuid() AS id FROM generate_series(1, 4400) n),
     quoted AS (
       INSERT INTO quotes
       SELECT copy.* FROM numbered, quotes q, jsonb_populate_record(q, jsonb_build_object(
         'id', numbered.id,
         'dropoff', q.dropoff || CASE n % 200 WHEN 0 THEN '{"label": "Zanderij"}' ELSE '{}' END::jsonb
       )) copy WHERE q.id = $quoteId
     ), booked AS (
       INSERT INTO rides (id, quote_id, rider_id, fare, status, created_at, status_at)
       SELECT numbered.id, numbered.id, rider_id, fare, 'no_driver', created_at - n * interval '1 min', status_at
       FROM numbered, rides WHERE quote_id = $quoteId
     )
     SELECT id FROM numbered WHERE n % 200 = 0 ORDER BY n`,
    { quoteId: ride.quoteId },
  );

  expect(older).toHaveLength(22);
  await expectEachToFind(['zanderij'], older);
});
