import { daysOfMonth, localMonth } from '@tyari/common/cityTime.js';
import Big from 'big.js';
import { eachDay, spanOf } from '../../utils/dayRange.js';

const NO_TAKINGS = {
  charges: 0,
  charged: '0.00',
  refunds: 0,
  refunded: '0.00',
  unpaidRides: 0,
  unpaid: '0.00',
  waivedRides: 0,
  waived: '0.00',
  net: '0.00',
};
const IDLE_CAR = { drivenKm: '0.00', ...NO_TAKINGS };
const IDLE_DRIVER = {
  shifts: 0,
  workedSeconds: 0,
  breakSeconds: 0,
  chargingSeconds: 0,
  ...IDLE_CAR,
};

/** Joins the rows that share an `id`, over `blank`, and sorts them by a name. No name comes last. */
function merged(rows, blank, name) {
  const byId = new Map();
  for (const row of rows) byId.set(row.id, { ...blank, ...byId.get(row.id), ...row });
  return [...byId.values()].sort(
    (one, other) => !one[name] - !other[name] || one[name].localeCompare(other[name]),
  );
}

const sumOf = (rows, field) => rows.reduce((sum, row) => sum.plus(row[field]), Big(0));

export function createMonthService({ db, clock, documents }) {
  async function read({ month = localMonth(clock.now()) }) {
    const days = daysOfMonth(month);
    const span = spanOf(days);
    const [takings, ofDrivers, hours, ofCars, distances] = await Promise.all([
      db.month.readTakingsByDay(span),
      db.month.readTakingsByDriver(span),
      db.month.readHoursByDriver(span, clock.now()),
      db.month.readTakingsByCar(span),
      db.month.readDistanceByCar(span),
    ]);
    const takingsOn = (day) => takings.find((row) => row.day === day) ?? { day, ...NO_TAKINGS };
    const { day, ...totals } = takingsOn(null);

    return {
      month,
      totals: {
        ...totals,
        shifts: sumOf(hours, 'shifts').toNumber(),
        workedSeconds: sumOf(hours, 'workedSeconds').toNumber(),
        drivenKm: sumOf(distances, 'drivenKm').toFixed(2),
      },
      days: [...eachDay(days)].map(takingsOn),
      drivers: merged([...ofDrivers, ...hours], IDLE_DRIVER, 'fullName'),
      vehicles: merged([...ofCars, ...distances], IDLE_CAR, 'plate'),
    };
  }

  async function workbook(user, { month = localMonth(clock.now()) }, language) {
    const load = async () => ({ ...(await read({ month })), language });
    return { month, file: await documents.render({ asker: user.id, kind: 'monthWorkbook', load }) };
  }

  return { read, workbook };
}
