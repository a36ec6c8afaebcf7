import { DRIVER_SEARCH_MS, HOUR, MINUTE } from '@tyari/common/limits.js';
import readExcelFile from 'read-excel-file/node';
import { ok } from '../../../dev/apiClient.js';
import { refusal } from '../../../test/support/jestWorld.js';
import { deskPerTest } from '../../../test/support/desk.js';

const { world, ops, rideTo } = deskPerTest();

beforeEach(() => {
  // Every trip is 6.40 km, and costs $12.06.
  world.routeEngine.route = async (from, to) => ({
    metres: 6400,
    seconds: 700,
    points: [from, to],
  });
});

async function endAfter(ms, driver) {
  world.clock.advance(ms);
  await ok(driver.put('/driver/shift', { onShift: false }));
}

async function findNoDriver(rider) {
  await rider.book();
  await world.advance(DRIVER_SEARCH_MS);
}

const refund = ({ id }, amount) =>
  ok(ops.post(`/ops/rides/${id}/refund`, { amount, reason: '@late' }));

describe('lost demand', () => {
  const totals = async () => (await ops.read('figures')).totals;

  test('counts a trip once however often it is tried, and again on a later occasion', async () => {
    const rider = await world.addRider();
    for (let tries = 0; tries < 4; tries++) await findNoDriver(rider);
    await ok(rider.post(`/rides/${(await rider.book()).id}/cancel`));
    expect(await totals()).toMatchObject({
      booked: 5,
      noDriver: 1,
      retried: 3,
      lostFares: '12.06',
    });

    world.clock.advance(HOUR);
    await findNoDriver(rider);
    await findNoDriver(await world.addRider());
    expect(await totals()).toMatchObject({ noDriver: 3, lostFares: '36.18' });
  });

  test('leaves out a trip that a retry served', async () => {
    const rider = await world.addRider();
    await findNoDriver(rider);
    await rideTo('completed', { rider, driver: await world.addDriver() });
    expect(await totals()).toMatchObject({ noDriver: 0, lostFares: '0.00' });
  });
});

test('the week sets bookings and lost riders against the cars rostered and working', async () => {
  const hours = (start, end) => ({ start, end, days: [3, 4] });
  const offShift = (details) => world.addDriver({ onShift: false, ...details });
  const driver = await world.addDriver({ hours: hours('12:00', '14:30') });
  await offShift({ hours: hours('13:00', '14:00'), vehicleId: driver.vehicle.id });
  const night = await offShift({ hours: hours('13:00', '01:00') });
  await ok(ops.post(`/ops/drivers/${night.id}/absences`, { from: '2027-03-11' }));

  await rideTo('en_route', { driver });
  world.clock.advance(30 * MINUTE);
  await driver.driveTo('completed');
  await ok(driver.patch('/driver/shift', { pause: 'break' }));
  const rider = await world.addRider();
  await findNoDriver(rider);
  await findNoDriver(rider);
  await ok(driver.patch('/driver/shift', { pause: null }));
  world.clock.advance(39 * MINUTE);

  const week = await ops.read('reports/week', { to: '2027-03-11' });
  const at = (day, hour) => week.hours.find((row) => row.day === day && row.hour === hour);
  expect([week.from, week.hours.length]).toEqual(['2027-03-05', 168]);
  expect([12, 13, 14].map((hour) => at('2027-03-10', hour))).toMatchObject([
    { booked: 3, noDriver: 1, waitSeconds: 1800, carsRostered: 1, carsWorking: 0.9 },
    { booked: 0, noDriver: 0, waitSeconds: null, carsRostered: 2, carsWorking: 1 },
    { carsRostered: 1.5, carsWorking: null },
  ]);
  expect([0, 1, 13].map((hour) => at('2027-03-11', hour).carsRostered)).toEqual([1, 0, 1]);
  // Nobody had been hired yet.
  expect(at('2027-03-05', 0).carsRostered).toBe(0);
});

describe('after two shifts in one car', () => {
  let first, second;

  beforeEach(async () => {
    first = await world.addDriver({ fullName: '=1+1 Zoë', car: { plate: '0012' } });
    await rideTo('completed', { driver: first });
    await refund(await rideTo('completed', { driver: first }), '2.00');
    await endAfter(90 * MINUTE, first);
    second = await world.addDriver({ vehicleId: first.vehicle.id });
    const { id, fare } = await rideTo('awaiting_payment', { driver: second });
    await ok(second.post(`/rides/${id}/payment`, { amount: fare, approvalRef: '0042' }));
    await endAfter(HOUR, second);
  });

  test('the month adds up by day, driver and car to what Day close shows', async () => {
    const { month, totals, days, drivers, vehicles } = await ops.read('reports/month');

    expect([month, days.length]).toEqual(['2027-03', 31]);
    expect(totals).toMatchObject({
      net: '34.18',
      shifts: 2,
      workedSeconds: 9000,
      drivenKm: '19.20',
    });
    const { day, ...takings } = days[9];
    expect((await ops.read('day-close', { from: day })).totals).toMatchObject(takings);
    expect(Object.keys(days[0])).toEqual(Object.keys(days[9]));
    expect(drivers).toMatchObject([
      { id: first.id, shifts: 1, workedSeconds: 5400, charges: 2, net: '22.12' },
      { id: second.id, shifts: 1, workedSeconds: 3600, charges: 1, net: '12.06' },
    ]);
    expect(vehicles).toMatchObject([{ plate: '0012', drivenKm: '19.20', net: '34.18' }]);

    expect(await ops.read('reports/month', { month: '2028-02' })).toMatchObject({
      totals: { net: '0.00', workedSeconds: 0 },
      days: { length: 29 },
      drivers: [],
    });
    expect(await ops.get('/ops/reports/month?month=2027-13')).toMatchObject(
      refusal(400, 'invalid_input'),
    );
  });

  test('erased drivers become one row with no name, and no total changes', async () => {
    const before = await ops.read('reports/month');
    for (const driver of [first, second]) {
      await ok(driver.delete('/me'));
      await ok(ops.post(`/ops/deletions/${driver.id}/release`));
    }

    expect(await ops.read('reports/month')).toEqual({
      ...before,
      drivers: [expect.objectContaining({ id: null, fullName: null, workedSeconds: 9000 })],
    });
  });

  describe('a workbook', () => {
    /** Each sheet's rows by its name, and each row's cells by their headers. */
    async function open(path) {
      const sheets = await readExcelFile(await ok(ops.get(`/ops/${path}`)));
      const rowsOf = ([headers, ...rows]) =>
        rows.map((row) => Object.fromEntries(headers.map((header, at) => [header, row[at]])));
      return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, rowsOf(data)]));
    }

    test('of Day close has numbers, Paramaribo times, and typed text as text', async () => {
      const { Entries } = await open('day-close.xlsx');

      expect(Entries.reduce((sum, row) => sum + row['Net (USD)'], 0)).toBeCloseTo(34.18);
      expect(Entries).toContainEqual(
        expect.objectContaining({ Driver: '=1+1 Zoë', 'Refunded (USD)': 2, Reason: '@late' }),
      );
      expect(Entries.at(-1)).toMatchObject({
        Time: new Date('2027-03-10T13:30Z'),
        Plate: '0012',
        'Approval reference': '0042',
        'Charged (USD)': 12.06,
      });
    });

    test('of the shifts has decimal hours, in the language that is asked for', async () => {
      expect(await open(`shifts.xlsx?language=nl&driverId=${first.id}`)).toMatchObject({
        Diensten: [
          {
            Einde: new Date('2027-03-10T13:30Z'),
            'Gewerkt (uur)': 1.5,
            'Kaarttotaal (USD)': 22.12,
          },
        ],
      });
    });

    test("of the month has a sheet for each table, by default in the user's language", async () => {
      await ok(ops.patch('/me', { language: 'nl' }));

      expect(await open('reports/month.xlsx?month=2027-03')).toMatchObject({
        'Per dag': { 9: { Datum: new Date('2027-03-10'), 'Netto (USD)': 34.18 } },
        'Per chauffeur': [{ Chauffeur: '=1+1 Zoë', Ritten: 2 }, { 'Gewerkt (uur)': 1 }],
        'Per auto': [{ Kenteken: '0012', 'Gereden (km)': 19.2 }],
      });
    });
  });
});
