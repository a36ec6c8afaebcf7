import { wallClockAt } from '@tyari/common/cityTime.js';
import { isInsideAreas } from '@tyari/common/geo.js';
import { HOUR } from '@tyari/common/limits.js';
import { sumBy } from 'es-toolkit/math';
import { nearestOf } from '../../maps/shapes.js';
import { groupBy } from '../../utils/groupBy.js';
import { later } from '../../utils/clock.js';
import { chooseStand } from './stands.js';

// A zone is a square of about 900 m. Stored counts name theirs, so a new size needs a migration.
const ZONE_DEGREES = 0.008;
const MOST_ZONES = 250;

/** A stop on a street stands for its houses, which book less than a shop or an office does. */
const STREET_STOP_WEIGHT = 0.4;
/** The map's guess weighs as much as this many bookings, so real ones soon take over. */
const MAP_WEIGHT_IN_BOOKINGS = 100;

export const zoneOf = ({ lat, lng }) =>
  [lat, lng].map((degrees) => Math.round(degrees / ZONE_DEGREES)).join();

const indexesOf = (zone) => zone.split(',').map(Number);

function centreOf(zone) {
  const [lat, lng] = indexesOf(zone).map((index) => index * ZONE_DEGREES);
  return { lat, lng };
}

/** A zone and the eight that touch it. */
function blockAround(zone) {
  const [rows, columns] = indexesOf(zone).map((index) => [index - 1, index, index + 1]);
  return rows.flatMap((row) => columns.map((column) => `${row},${column}`));
}

/** From 0, the first hour of Sunday in Paramaribo, to 167. */
export function hourOfWeek(moment) {
  const wallClock = wallClockAt(moment);
  return wallClock.getDay() * 24 + wallClock.getHours();
}

/** The hours of the week whose past bookings tell where a car should wait now. */
export const comingHours = (now) => [now, later(now, HOUR)].map(hourOfWeek);

/** The map's places as `{ lat, lng, label, category }`, with each street as a row of them. */
export const pointsOf = (mapPlaces) =>
  mapPlaces
    .filter(({ category }) => category !== 'neighbourhood')
    .flatMap(({ name: label, category, stops, ...place }) =>
      (stops ?? [place]).map(({ lat, lng }) => ({ lat, lng, label, category })),
    );

const weightOf = ({ category }) => (category === 'street' ? STREET_STOP_WEIGHT : 1);

/** For each served zone, how much the map holds there, and a `stand`: a named place to wait at. */
export async function surveyZones({ mapPlaces, areas, routeEngine }) {
  const isServed = (point) => isInsideAreas(point, areas);
  const pointsByZone = groupBy(pointsOf(mapPlaces), zoneOf);
  const middles = new Map(
    [...pointsByZone]
      .map(([zone, points]) => [zone, nearestOf(points, centreOf(zone))])
      .filter(([, middle]) => isServed(middle)),
  );

  const survey = new Map();
  for (const zone of middles.keys()) {
    const points = pointsByZone.get(zone).filter(isServed);
    const around = blockAround(zone).flatMap((each) => middles.get(each) ?? []);
    const stand = await chooseStand({ points, around, routeEngine });
    survey.set(zone, { onMap: sumBy(points, weightOf), stand });
  }
  return survey;
}

/**
 * Where the next booking may come from: the busiest served zones, as `{ zone, spot, share, stand? }`.
 * `counts` maps a zone to its past bookings at this time of the week.
 */
export function expectedDemand({ survey, counts, areas }) {
  const served = [...new Set([...survey.keys(), ...counts.keys()])]
    .map((zone) => {
      const { onMap = 0, stand } = survey.get(zone) ?? {};
      return { zone, spot: stand ?? centreOf(zone), stand, onMap };
    })
    .filter(({ spot }) => isInsideAreas(spot, areas));

  const allOnMap = sumBy(served, ({ onMap }) => onMap) || 1;
  const bookingsIn = ({ zone, onMap }) =>
    (counts.get(zone) ?? 0) + (onMap / allOnMap) * MAP_WEIGHT_IN_BOOKINGS;
  const allBookings = sumBy(served, bookingsIn);

  return served
    .map((zone) => ({ ...zone, share: bookingsIn(zone) / allBookings }))
    .sort((a, b) => b.share - a.share)
    .slice(0, MOST_ZONES)
    .sort((a, b) => a.zone.localeCompare(b.zone));
}
