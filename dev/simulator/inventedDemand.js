import { isInsideAreas } from '@tyari/common/geo.js';
import { HOUR } from '@tyari/common/limits.js';
import { randomExponential } from 'd3-random';
import { flatMetres } from '../../backend/maps/shapes.js';
import { pointsOf } from '../../backend/services/waiting/demand.js';

const TRIP_ENDS_OF_EACH_KIND = 450;
const WALKED_METRES = 700;
/** Each such distance halves the wish to make a trip. On Paramaribo's streets the mean is 4.5 km. */
const HALVING_METRES = 2200;
const CROWD_METRES = 700;

/** Bookings in each hour from midnight. */
export const LOADS = {
  // prettier-ignore
  day: [15, 10, 5, 5, 5, 15, 50, 100, 90, 55, 50, 55, 65, 70, 60, 70, 100, 100, 70, 55, 50, 45, 35, 25],
  ordinary: Array(8).fill(55),
  rush: Array(4).fill(100),
};

/** The share of pickups and of drop-offs that are at homes, and of pickups in one crowd. */
export const SHAPES = {
  mixed: { fromHome: 0.5, toHome: 0.5, fromCrowd: 0 },
  morning: { fromHome: 0.85, toHome: 0.15, fromCrowd: 0 },
  evening: { fromHome: 0.15, toHome: 0.85, fromCrowd: 0 },
  errands: { fromHome: 0, toHome: 0, fromCrowd: 0 },
  event: { fromHome: 0.5, toHome: 0.7, fromCrowd: 0.3 },
};

export const anyOf = (items, random) => items[Math.floor(random() * items.length)];

function evenSample(items) {
  const count = Math.min(items.length, TRIP_ENDS_OF_EACH_KIND);
  return Array.from({ length: count }, (_, n) => items[Math.floor((n * items.length) / count)]);
}

/** Where invented trips start and end: `homes` along the streets, and named `places`. */
export function tripEndsIn(mapPlaces, areas) {
  const points = pointsOf(mapPlaces).filter((point) => isInsideAreas(point, areas));
  return {
    homes: evenSample(points.filter(({ category }) => category === 'street')),
    places: evenSample(points.filter(({ category }) => category !== 'street')),
  };
}

/** Gives a function that invents a `{ pickup, dropoff }` at each call. */
export function tripInventor({ homes, places }, { fromHome, toHome, fromCrowd }, random) {
  const venue = anyOf(places, random);
  const crowd = [...homes, ...places].filter((spot) => flatMetres(spot, venue) <= CROWD_METRES);
  const anyEnd = (homeShare) => anyOf(random() < homeShare ? homes : places, random);

  function dropoffFrom(pickup) {
    const dropoff = anyEnd(toHome);
    const metres = flatMetres(pickup, dropoff);
    const isWanted = metres > WALKED_METRES && random() < 0.5 ** (metres / HALVING_METRES);
    return isWanted ? dropoff : dropoffFrom(pickup);
  }

  return () => {
    const pickup = random() < fromCrowd ? anyOf(crowd, random) : anyEnd(fromHome);
    return { pickup, dropoff: dropoffFrom(pickup) };
  };
}

/** Bookings that arrive at random, at the given rate for each hour. `createdAt` counts from 0. */
export function inventBookings({ town, perHour, shape, random }) {
  const inventTrip = tripInventor(town, shape, random);
  return perHour.flatMap((rate, hour) => {
    const gap = randomExponential.source(random)(rate);
    const bookings = [];
    for (let at = hour + gap(); at < hour + 1; at += gap()) {
      bookings.push({ createdAt: Math.round(at * HOUR), ...inventTrip() });
    }
    return bookings;
  });
}
