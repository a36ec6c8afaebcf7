import { SECOND } from '@tyari/common/limits.js';
import { nextTripStatus, RIDE_STATUSES, TRIP_STEPS } from '@tyari/common/rideStates.js';
import fc from 'fast-check';
import { auditRides } from '../../../test/support/audit.js';
import { TORARICA } from '../../../test/support/places.js';
import { startWorld } from '../../../test/support/jestWorld.js';

const PEOPLE_PER_ROLE = 3;

/** Acts on the user's newest ride, open or not, as a phone that is behind would. */
async function onLatestRide(user, action, bodyFor = () => ({}), actor = user) {
  const [ride] = (await user.get('/rides')).body.rides;
  return ride && actor.post(`/rides/${ride.id}/${action}`, bodyFor(ride));
}

const pay = (driver, actor) =>
  onLatestRide(driver, 'payment', ({ fare }) => ({ amount: fare }), actor);
const cancel = (user, actor) => onLatestRide(user, 'cancel', () => ({ reason: 'Rain' }), actor);
const step = (driver, status) => onLatestRide(driver, 'status', () => ({ status }));

/** Picks from the day's entries, as a manager would, so a ride is often corrected twice at once. */
const correct =
  (how) =>
  async ({ ops, dice }) => {
    const entry = choose((await ops.get('/ops/day-close/entries')).body.entries, dice);
    const body = { reason: 'Mistake', amount: choose(['0.01', '4.00', '20.00', undefined], dice) };
    return entry && ops.post(`/ops/rides/${entry.rideId}/${how}`, body);
  };

const choose = (options, dice) => options[dice % options.length];

// Each is [weight, action]. The weights let a good share of rides get all the way.
const ACTIONS = {
  book: [8, async ({ rider }) => rider.post('/rides', { quoteId: (await rider.quote()).id })],
  riderCancels: [1, ({ rider }) => cancel(rider)],
  driveOn: [
    24,
    async ({ driver }) => {
      const status = nextTripStatus((await driver.ride())?.status);
      return status ? step(driver, status) : pay(driver);
    },
  ],
  anyStep: [2, ({ driver, dice }) => step(driver, choose(Object.keys(TRIP_STEPS), dice))],
  pay: [2, ({ driver }) => pay(driver)],
  decline: [3, ({ driver }) => onLatestRide(driver, 'decline')],
  driverCancels: [
    1,
    ({ driver, dice }) =>
      onLatestRide(driver, 'cancel', () => ({ reason: choose(['Rain', 'felt_unsafe'], dice) })),
  ],
  report: [3, ({ driver }) => driver.post('/driver/location', TORARICA)],
  startShift: [4, ({ driver }) => driver.put('/driver/shift', { onShift: true, ...TORARICA })],
  endShift: [2, ({ driver }) => driver.put('/driver/shift', { onShift: false })],
  pause: [
    3,
    ({ driver, dice }) =>
      driver.patch('/driver/shift', { pause: choose([null, null, 'break'], dice) }),
  ],
  opsCancel: [1, ({ rider, ops }) => cancel(rider, ops)],
  carBreaksDown: [
    1,
    ({ driver }) => onLatestRide(driver, 'cancel', () => ({ reason: 'car_problem' })),
  ],
  carIsRepaired: [
    3,
    ({ driver, ops }) =>
      ops.put(`/ops/vehicles/${driver.vehicle.id}/service`, { outOfService: false }),
  ],
  opsSendCar: [
    3,
    async ({ rider, drivers, ops, dice }) => {
      const [ride] = (await rider.get('/rides')).body.rides;
      const driverId = choose([...drivers, null], dice)?.id;
      return ride && ops.post(`/ops/rides/${ride.id}/assign`, { driverId });
    },
  ],
  opsPause: [
    1,
    ({ driver, ops, dice }) => ops.put(`/ops/drivers/${driver.id}/pause`, { paused: dice < 3 }),
  ],
  opsRecordSlip: [1, ({ driver, ops }) => pay(driver, ops)],
  refund: [4, correct('refund')],
  reverse: [2, correct('reverse')],
  noteSlipAmount: [3, correct('slip-amount')],
  settle: [1, correct('settle')],
  waive: [2, correct('waive')],
  timePasses: [3, ({ world, dice }) => world.advance(choose([20, 61, 95, 181], dice) * SECOND)],
};

const anyAction = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  who: fc.nat(PEOPLE_PER_ROLE - 1),
  dice: fc.nat(11),
});
const simultaneousActions = fc.array(anyAction, { minLength: 1, maxLength: 5 });
const anyDay = fc.array(simultaneousActions, { minLength: 30, maxLength: 40 });

const alone = (name, dice = 0) => [{ name, who: 0, dice }];
const byEveryone = (name) =>
  Array.from({ length: PEOPLE_PER_ROLE }, (_, who) => ({ name, who, dice: 0 }));

// Races decide what a random day reaches, so one scripted day holds the rarer outcomes.
const DAY_OF_MISHAPS = [
  alone('noteSlipAmount', 1),
  alone('reverse'),
  byEveryone('opsRecordSlip'),
  alone('refund'),
  alone('book'),
  alone('riderCancels'),
  byEveryone('endShift'),
  alone('book'),
  alone('timePasses', 3),
];

async function expectNothingOverdue(world) {
  await world.advance(0);
  const overdue = await world.sql('SELECT id FROM rides WHERE deadline_at <= $now', {
    now: world.clock.now(),
  });
  const offShiftOnRide = await world.sql(
    'SELECT r.id FROM rides r JOIN drivers d ON d.user_id = r.driver_id WHERE r.is_open AND NOT d.on_shift',
  );
  const freeCars = await world.db.Driver.readFree(world.clock.now());
  const leftWaiting = (await world.db.planning.readWaitingRides(PEOPLE_PER_ROLE)).filter(
    ({ awaitedDriverId, barredDriverIds }) =>
      !awaitedDriverId && freeCars.some(({ driverId }) => !barredDriverIds.includes(driverId)),
  );
  expect({ overdue, offShiftOnRide, leftWaiting }).toEqual({
    overdue: [],
    offShiftOnRide: [],
    leftWaiting: [],
  });
}

const centsIn = (rows, field) => rows.reduce((sum, row) => sum + Math.round(row[field] * 100), 0);

async function expectOneTotalEverywhere({ world, ops, drivers }) {
  const { totals, takings } = (await ops.get('/ops/day-close')).body;
  const days = await Promise.all(
    drivers.map(async (each) => (await each.get('/driver/today')).body),
  );
  const csv = `${(await ops.get('/ops/day-close.csv')).body}`.trim().split('\r\n').slice(1);
  const cells = csv.map((row) => row.split(','));
  const ofReplacedCars = await world.sql(
    'SELECT charged - refunded AS net FROM card_entries WHERE attempt = 0',
  );
  const sums = {
    byDriver: centsIn(takings, 'net'),
    cardTotals: centsIn(
      days.map((day) => day.summary),
      'cardTotal',
    ),
    rides: centsIn(
      days.flatMap((day) => day.rides.flatMap((ride) => ride.charge ?? [])).concat(ofReplacedCars),
      'net',
    ),
    csv: centsIn(cells, 7) - centsIn(cells, 8),
  };
  for (const [source, sum] of Object.entries(sums)) {
    expect([source, sum]).toEqual([source, centsIn([totals], 'net')]);
  }
}

async function playDay(world, day) {
  const crowd = (add) => Promise.all(Array.from({ length: PEOPLE_PER_ROLE }, () => add()));
  const [riders, drivers, ops] = await Promise.all([
    crowd(world.addRider),
    crowd(world.addDriver),
    world.addOps(),
  ]);

  // So that there is a payment to correct from the start.
  const { driverId } = await riders[0].book();
  await drivers.find(({ id }) => id === driverId).driveTo('completed');

  for (const actions of day) {
    await Promise.all(
      actions.map(({ name, who, dice }) =>
        ACTIONS[name][1]({ world, ops, drivers, rider: riders[who], driver: drivers[who], dice }),
      ),
    );
    if (actions.some(({ name }) => name === 'timePasses')) await expectNothingOverdue(world);
  }

  await expectNothingOverdue(world);
  expect(await auditRides(world.sql)).toEqual([]);
  await expectOneTotalEverywhere({ world, ops, drivers });
  expect(world.logs.filter(({ level }) => level === 'error')).toEqual([]);
}

test('no run of steps by riders, drivers, ops and the clock breaks a ride or its money', async () => {
  const statusesReached = new Set();
  const kindsEntered = new Set();
  const holds = fc.asyncProperty(anyDay, async (day) => {
    const world = await startWorld();
    try {
      await playDay(world, day);
      for (const { status } of await world.db.RideEvent.findAll()) statusesReached.add(status);
      for (const { kind } of await world.db.LedgerEntry.findAll()) kindsEntered.add(kind);
    } finally {
      await world.stop();
    }
  });

  await fc.assert(holds, {
    seed: 597,
    examples: [[DAY_OF_MISHAPS]],
    numRuns: Number(process.env.RANDOM_DAYS ?? 6),
    endOnFailure: true,
  });
  expect([...statusesReached].sort()).toEqual([...RIDE_STATUSES].sort());
  expect([...kindsEntered]).toEqual(expect.arrayContaining(['refund', 'reversal', 'undercharge']));
}, 600_000);
