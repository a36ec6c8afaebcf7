import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { featureOf, metresAcross } from '../shapes.js';
import { isClosed, joinChains } from './chains.js';
import { withHoles } from './osmFeatures.js';

// OpenStreetMap has no sea, only a coastline that keeps the water on its right. An extract cuts
// that line, so its ends are extended to the map's frame, and joined along the frame.

/** A much shorter line than the main coast is part of an island on the extract's border. */
const SHORTEST_SHARE_OF_COAST = 0.2;
const LAND_SAMPLES = 50;

const cornersOf = ([west, south, east, north]) => [
  [west, north],
  [east, north],
  [east, south],
  [west, south],
];

/** The nearest point of the frame, and its `turn`: from 0 to 4, clockwise from the north-west. */
function ontoFrame([x, y], [west, south, east, north]) {
  const [across, up] = [(x - west) / (east - west), (y - south) / (north - south)];
  const sides = [
    { gap: east - x, point: [east, y], turn: 2 - up },
    { gap: x - west, point: [west, y], turn: 3 + up },
    { gap: north - y, point: [x, north], turn: across },
    { gap: y - south, point: [x, south], turn: 3 - across },
  ];
  return sides.reduce((best, side) => (side.gap < best.gap - 1e-6 ? side : best));
}

function closeAlongFrame(lines, frame) {
  const coasts = lines.map((line) => ({
    line,
    start: ontoFrame(line[0], frame),
    end: ontoFrame(line.at(-1), frame),
  }));
  const unused = new Set(coasts);
  const rings = [];
  for (const first of unused) {
    const parts = [];
    for (let coast = first; unused.delete(coast);) {
      const { line, start, end } = coast;
      const turnsTo = (other) => (other.start.turn - end.turn + 4) % 4;
      coast = [first, ...unused].sort((a, b) => turnsTo(a) - turnsTo(b))[0];
      parts.push([start.point], line, [end.point]);
      for (let corner = Math.ceil(end.turn); corner < end.turn + turnsTo(coast); corner++) {
        parts.push([cornersOf(frame)[corner % 4]]);
      }
    }
    rings.push([...parts.flat(), first.start.point]);
  }
  return rings;
}

/**
 * The sea inside `frame`, as features. A shape that covers most `dryPoints` comes from a broken
 * coastline, and is left out.
 */
export function seaFeatures({ ways, positionOf }, frame, dryPoints) {
  const chains = joinChains(
    ways.filter(({ tags }) => tags.natural === 'coastline').map(({ refs }) => refs),
  )
    .map((chain) => chain.filter(positionOf))
    .filter((chain) => chain.length > 1);
  if (chains.length === 0) return [];

  const lineOf = (chain) => chain.map(positionOf);
  const spans = chains.map((chain) => metresAcross([featureOf('LineString', lineOf(chain))]));
  const shortest = Math.max(...spans) * SHORTEST_SHARE_OF_COAST;
  const coasts = chains
    .filter((chain, at) => !isClosed(chain) && spans[at] >= shortest)
    .map(lineOf);
  const wholeFrame = [...cornersOf(frame), cornersOf(frame)[0]];
  const outlines = coasts.length > 0 ? closeAlongFrame(coasts, frame) : [wholeFrame];

  const step = Math.ceil(dryPoints.length / LAND_SAMPLES);
  const samples = dryPoints.filter((_point, at) => at % step === 0);
  return withHoles(outlines, chains.filter(isClosed).map(lineOf))
    .map((rings) => featureOf('Polygon', rings, { natural: 'sea' }))
    .filter(
      (sea) =>
        samples.filter((point) => booleanPointInPolygon(point, sea)).length < samples.length / 2,
    );
}
