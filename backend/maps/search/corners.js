import { fromLngLat } from '@tyari/common/geo.js';
import { groupBy } from '../../utils/groupBy.js';
import { unpackLine } from '../packedLines.js';
import { plainWords } from './words.js';

const CORNER_OF = '(?:op de |on the )?(?:hoek|hk|h v|kruising|corner)(?: van| of)?';
const ENDING = '(?:straat|str|street|laan|ln|weg|road|gracht)';
const CORNER = new RegExp(
  [
    `^${CORNER_OF} (.+?${ENDING}) (?:en |and |x )?(.+)$`,
    `^${CORNER_OF} (.+?) (?:en|and|x) (.+)$`,
    `^(.+?) (?:${CORNER_OF}|x) (.+)$`,
    // Just two streets.
    `^(.{3,}?${ENDING}) (?:en |and )?(\\D.*${ENDING}\\b.*|.+${ENDING})$`,
  ].join('|'),
);
const SLASH_BETWEEN_NAMES = /(?<=\p{L}{3}\.? ?)\//u;

/** The two streets' words in "keizerstraat hoek domineestraat" or "hoek keizerstr en …", else null. */
export function splitCorner(text) {
  const words = plainWords(text.replace(SLASH_BETWEEN_NAMES, ' x '));
  const sides = CORNER.exec(words.join(' '))?.slice(1).filter(Boolean);
  return sides?.map((side) => side.split(' ')) ?? null;
}

const AFTER_STREET = new RegExp(`(?<=${ENDING}) .*| \\d.*`);

/** A side of a corner as typed, and then without the number or the town that may follow its street. */
export function readingsOfSide(plainWords) {
  const street = plainWords.join(' ').replace(AFTER_STREET, '').split(' ');
  return street.length < plainWords.length ? [plainWords, street] : [plainWords];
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
