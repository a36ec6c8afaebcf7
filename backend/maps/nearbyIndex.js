import Flatbush from 'flatbush';

const METRES_PER_DEGREE = 111_195;

const metresPerDegreeEast = (lat) => METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

/** Treats the earth as flat, which is exact enough across a town and cheap enough for inner loops. */
export function flatMetres(from, to) {
  const east = (to.lng - from.lng) * metresPerDegreeEast(from.lat);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  return Math.sqrt(east * east + north * north);
}

function closestOnSegment(point, [lng1, lat1, lng2, lat2]) {
  const squeeze = (metresPerDegreeEast(point.lat) / METRES_PER_DEGREE) ** 2;
  const [east, north] = [lng2 - lng1, lat2 - lat1];
  const reach = (point.lng - lng1) * east * squeeze + (point.lat - lat1) * north;
  const share = reach > 0 ? Math.min(1, reach / (east * east * squeeze + north * north)) : 0;
  return { lat: lat1 + share * north, lng: lng1 + share * east };
}

const isLeftOf = ([x1, y1, x2, y2], x, y) => (x2 - x1) * (y - y1) > (y2 - y1) * (x - x1);
const straddles = (line, [x1, y1, x2, y2]) => isLeftOf(line, x1, y1) !== isLeftOf(line, x2, y2);
const segmentCount = (line) => Math.max(1, line.length - 1);

/**
 * Finds items by position. `lineOf(item)` gives its `[lng, lat]` pairs, and may give just one.
 * Segments are kept in typed arrays, since a country has about a million of them.
 */
export function indexLines(items, lineOf) {
  const total = items.reduce((sum, item) => sum + segmentCount(lineOf(item)), 0);
  if (total === 0) return { within: () => [], mayHoldWithin: () => false, crossedBy: () => [] };

  const boxes = new Flatbush(total);
  const ends = new Float64Array(total * 4);
  const owners = new Uint32Array(total);
  items.forEach((item, owner) => {
    const line = lineOf(item);
    for (let at = 0; at < segmentCount(line); at++) {
      const [x1, y1] = line[at];
      const [x2, y2] = line[at + 1] ?? line[at];
      const id = boxes.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
      ends.set([x1, y1, x2, y2], id * 4);
      owners[id] = owner;
    }
  });
  boxes.finish();

  const segment = (id) => [ends[id * 4], ends[id * 4 + 1], ends[id * 4 + 2], ends[id * 4 + 3]];

  function idsAround({ lat, lng }, metres) {
    const [wide, high] = [metres / metresPerDegreeEast(lat), metres / METRES_PER_DEGREE];
    return boxes.search(lng - wide, lat - high, lng + wide, lat + high);
  }

  return {
    /** A quick test by bounding boxes, which errs toward yes. */
    mayHoldWithin: (point, reachMetres) => idsAround(point, reachMetres).length > 0,

    /** One `{ item, spot, metres }` for each segment in reach, nearest first. */
    within(point, reachMetres) {
      return idsAround(point, reachMetres)
        .map((id) => {
          const spot = closestOnSegment(point, segment(id));
          return { item: items[owners[id]], spot, metres: flatMetres(point, spot) };
        })
        .filter(({ metres }) => metres <= reachMetres)
        .sort((a, b) => a.metres - b.metres);
    },

    /** The item of each segment that a straight walk between two points would cross. */
    crossedBy({ lng: x1, lat: y1 }, { lng: x2, lat: y2 }) {
      const walk = [x1, y1, x2, y2];
      return boxes
        .search(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2))
        .filter((id) => straddles(walk, segment(id)) && straddles(segment(id), walk))
        .map((id) => items[owners[id]]);
    },
  };
}

export const indexPoints = (points) => indexLines(points, ({ lat, lng }) => [[lng, lat]]);
