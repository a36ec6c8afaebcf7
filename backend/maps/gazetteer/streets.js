import { fromLngLat, roundPoint } from '@tyari/common/geo.js';
import { groupBy } from '../../utils/groupBy.js';
import { indexLines } from '../nearbyIndex.js';
import { nameKey, nameWords, soundKey } from '../search/words.js';
import { rulerAt } from '../shapes.js';
import { aliasesOf, namesIn, otherThan } from './names.js';

/** Ways that lie further apart than this are two streets. */
const WIDEST_GAP_METRES = { sameName: 400, sameSound: 30 };
const STOP_EVERY_METRES = 150;

const lineOf = (way) => way.geometry.coordinates;
const nameOf = (way) => namesIn(way.properties)[0];

function splitIntoStreets(ways) {
  const index = indexLines(ways, lineOf);
  const streetOf = new Map(ways.map((way) => [way, [way]]));
  for (const way of ways) {
    const ends = [lineOf(way)[0], lineOf(way).at(-1)].map(fromLngLat);
    for (const { item, metres } of ends.flatMap((end) =>
      index.within(end, WIDEST_GAP_METRES.sameName),
    )) {
      const [street, other] = [streetOf.get(way), streetOf.get(item)];
      if (street === other) continue;
      if (metres > WIDEST_GAP_METRES.sameSound && nameKey(nameOf(way)) !== nameKey(nameOf(item)))
        continue;
      street.push(...other);
      for (const joined of other) streetOf.set(joined, street);
    }
  }
  return [...new Set(streetOf.values())];
}

/** Evenly spaced points along a way, clear of its ends, which other streets share. */
function stopsAlong(way) {
  const line = lineOf(way);
  const ruler = rulerAt(fromLngLat(line[0]));
  const metres = ruler.lineDistance(line);
  const count = Math.ceil(metres / STOP_EVERY_METRES);
  return Array.from({ length: count }, (_, at) =>
    roundPoint(fromLngLat(ruler.along(line, ((at + 0.5) * metres) / count))),
  );
}

/** The spelling with its titles, then the commonest, then the one with capitals. */
function bestName(ways) {
  const spellings = groupBy(ways, nameOf);
  return [...spellings.keys()].sort(
    (a, b) =>
      nameWords(b).length - nameWords(a).length ||
      spellings.get(b).length - spellings.get(a).length ||
      (a < b ? -1 : 1),
  )[0];
}

export const streetNamed = (name, otherNames, stops) => ({
  name,
  aliases: aliasesOf(name, otherNames),
  category: 'street',
  stops,
  houses: [],
});

/** Joins named ways into streets. Returns each way as `{ street, line }`. */
export function joinStreets(namedWays) {
  const namesakes = groupBy(namedWays, (way) => soundKey(nameOf(way)));
  return [...namesakes.values()].flatMap(splitIntoStreets).flatMap((ways) => {
    const otherNames = ways.flatMap((way) => namesIn(way.properties).slice(1));
    const street = streetNamed(bestName(ways), otherNames, ways.flatMap(stopsAlong));
    street.otherSpellings = otherThan(street.name, ways.map(nameOf));
    return ways.map((way) => ({ street, line: lineOf(way) }));
  });
}
