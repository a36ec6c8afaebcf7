import { localDay, plusDays } from '@tyari/common/cityTime.js';
import { ETA_SCALE } from '@tyari/common/limits.js';
import { clamp } from 'es-toolkit/math';
import { eachDay, spanOf } from '../../utils/dayRange.js';

const DAYS_OF_PICKUPS = 7;
const FEWEST_PICKUPS_TO_JUDGE = 20;
// A miss of less than this share is noise, and no reason to touch the scale.
const CLOSE_ENOUGH = 0.05;

const NO_WAITS = { waitSeconds: null, promisedSeconds: null };
const NO_TRIPS = { actualSeconds: null, promisedSeconds: null };
const NOTHING_HAPPENED = {
  booked: 0,
  open: 0,
  completed: 0,
  cancelled: 0,
  noDriver: 0,
  retried: 0,
  lostFares: '0.00',
  charges: 0,
  takings: '0.00',
  ...NO_WAITS,
};

function suggestScale(etaScale, { pickups, ratio }, learning) {
  if (pickups < FEWEST_PICKUPS_TO_JUDGE) return null;
  // Learned times have already moved by this miss, and a new scale would count it twice.
  if (learning.isInUse || Math.abs(ratio - 1) < CLOSE_ENOUGH) return etaScale;
  return Number(clamp(etaScale * ratio, ETA_SCALE.least, ETA_SCALE.most).toFixed(2));
}

export function createFigureService({ db, clock, companySettings, driveTimes }) {
  async function ofDay(day = localDay(clock.now())) {
    const span = spanOf({ from: day, to: day });
    const [rides, takings] = await Promise.all([
      db.figures.readRidesByHour(span),
      db.figures.readTakingsByHour(span),
    ]);

    function figuresAt(hour) {
      const isThatHour = (row) => row.hour === hour;
      return { hour, ...NOTHING_HAPPENED, ...rides.find(isThatHour), ...takings.find(isThatHour) };
    }

    const { hour, ...totals } = figuresAt(null);
    return { day, totals, hours: Array.from({ length: 24 }, (_, each) => figuresAt(each)) };
  }

  async function pickupTimes() {
    const to = localDay(clock.now());
    const week = { from: plusDays(to, 1 - DAYS_OF_PICKUPS), to };
    const span = spanOf(week);
    const [waits, trips, lateness, { etaScale }, learning] = await Promise.all([
      db.figures.readWaitsByDay(span),
      db.figures.readTripTimesByDay(span),
      db.figures.readLateness(span),
      companySettings.current(),
      driveTimes.progress(),
    ]);
    const everyDay = (rows, blank) =>
      [...eachDay(week)].map((day) => rows.find((row) => row.day === day) ?? { day, ...blank });

    return {
      days: everyDay(waits, NO_WAITS),
      tripDays: everyDay(trips, NO_TRIPS),
      etaScale,
      pickups: lateness.pickups,
      suggestedScale: suggestScale(etaScale, lateness, learning),
      learning,
    };
  }

  return { ofDay, pickupTimes };
}
