import { fromLngLat } from '@tyari/common/geo.js';
import { groupBy } from '../groupBy.js';
import { unpackLine } from '../packedLines.js';

const CORNER_OF = '(?:op de |on the )?(?:hoek|hk|h v|kruising|corner)(?: van| of)?';
const ENDING = '(?:straat|str|street|laan|ln|weg|road|gracht)';
const CORNER = new RegExp(
  [
    `^${CORNER_OF} (.+?${ENDING}) (?:en |and )?(.+)$`,
    `^${CORNER_OF} (.+?) (?:en|and) (.+)$`,
    `^(.+?) (?:${CORNER_OF}|x) (.+)$`,
    // Just two streets, as in a corner's own label.
    `^(.{3,}?${ENDING}) (?:en |and )?(.+${ENDING})$`,
  ].join('|'),
);

/** The two streets' words in "keizerstraat hoek domineestraat" or "hoek keizerstr en …", else null. */
export function splitCorner(plainWords) {
  const sides = CORNER.exec(plainWords.join(' '))?.slice(1).filter(Boolean);
  return sides?.map((side) => side.split(' ')) ?? null;
}

/** Returns a function from two streets' names to the point where they meet, if they do. */
export function cornerFinder(namedRoads) {
  const roadsByName = groupBy(namedRoads, ({ name }) => name);
  const pointsOf = (name) => (roadsByName.get(name) ?? []).flatMap(({ line }) => unpackLine(line));

  return (name, otherName) => {
    const ownPoints = new Set(pointsOf(name).map(String));
    const shared =
      name !== otherName && pointsOf(otherName).find((point) => ownPoints.has(String(point)));
    return shared ? fromLngLat(shared) : null;
  };
}
