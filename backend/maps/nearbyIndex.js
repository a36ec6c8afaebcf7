import { fromLngLat, toLngLat } from '@tyari/common/geo.js';
import { sumBy } from 'es-toolkit/math';
import Flatbush from 'flatbush';
import { rulerAt } from './shapes.js';

// A point on the line counts as to its right, so that a walk through a vertex crosses just once.
const isLeftOf = ([[x1, y1], [x2, y2]], [x, y]) => (x2 - x1) * (y - y1) > (y2 - y1) * (x - x1);
const straddles = (line, [from, to]) => isLeftOf(line, from) !== isLeftOf(line, to);
const boxOf = ([[x1, y1], [x2, y2]]) => [
  Math.min(x1, x2),
  Math.min(y1, y2),
  Math.max(x1, x2),
  Math.max(y1, y2),
];
const segmentCount = (line) => Math.max(1, line.length - 1);

/**
 * Finds items by position. `lineOf(item)` gives its `[lng, lat]` pairs, and may give just one.
 * Segments are kept in typed arrays, since a country has about a million of them.
 */
export function indexLines(items, lineOf) {
  const total = sumBy(items, (item) => segmentCount(lineOf(item)));
  if (total === 0) return { within: () => [], mayHoldWithin: () => false, crossedBy: () => [] };

  const boxes = new Flatbush(total);
  const ends = new Float64Array(total * 4);
  const owners = new Uint32Array(total);
  items.forEach((item, owner) => {
    const line = lineOf(item);
    for (let at = 0; at < segmentCount(line); at++) {
      const [from, to] = [line[at], line[at + 1] ?? line[at]];
      const id = boxes.add(...boxOf([from, to]));
      ends.set([...from, ...to], id * 4);
      owners[id] = owner;
    }
  });
  boxes.finish();

  const pointAt = (offset) => [ends[offset], ends[offset + 1]];
  const segment = (id) => [pointAt(id * 4), pointAt(id * 4 + 2)];

  const idsAround = (point, metres) =>
    boxes.search(...rulerAt(point).bufferPoint(toLngLat(point), metres));

  return {
    /** A quick test by bounding boxes, which can give false positives. */
    mayHoldWithin: (point, reachMetres) => idsAround(point, reachMetres).length > 0,

    /** One `{ item, spot, metres }` for each segment in reach, nearest first. */
    within(point, reachMetres) {
      const [ruler, position] = [rulerAt(point), toLngLat(point)];
      return idsAround(point, reachMetres)
        .map((id) => {
          const nearest = ruler.pointOnLine(segment(id), position);
          return { item: items[owners[id]], spot: fromLngLat(nearest.point), metres: nearest.dist };
        })
        .filter(({ metres }) => metres <= reachMetres)
        .sort((a, b) => a.metres - b.metres);
    },

    /** The item of each segment that a straight walk between two points would cross. */
    crossedBy(from, to) {
      const walk = [from, to].map(toLngLat);
      return boxes
        .search(...boxOf(walk))
        .filter((id) => straddles(walk, segment(id)) && straddles(segment(id), walk))
        .map((id) => items[owners[id]]);
    },
  };
}

export const indexPoints = (points) => indexLines(points, ({ lat, lng }) => [[lng, lat]]);
