import { OUTLYING_PLACES } from '../../data/outlyingPlaces.js';
import { indexPoints } from '../nearbyIndex.js';
import { cornerFinder } from './corners.js';
import { createPlaceSearch } from './placeSearch.js';
import { createSpotNamer } from './spotNamer.js';
import { indexTerms } from './termIndex.js';
import { nameKey } from './words.js';

/** How far a new import may move a place, and it is still the one that ops edited. */
const SAME_PLACE_METRES = 150;

const namesOf = ({ name, otherSpellings = [], aliases }) => [name, ...otherSpellings, ...aliases];

/** Where the map has an outlying place itself, that one takes our other names for it. */
function withOutlying(imported) {
  const namesake = (list, { name, category }) =>
    list.find((place) => place.name === name && place.category === category);
  const withOurNames = (place) => {
    const ours = namesake(OUTLYING_PLACES, place);
    return ours ? { ...place, aliases: [...place.aliases, ...ours.aliases] } : place;
  };
  return [
    ...imported.map(withOurNames),
    ...OUTLYING_PLACES.filter((place) => !namesake(imported, place)),
  ];
}

/**
 * The geocoder turns text into places, and points into names. It is synchronous and works from
 * memory. A place is `{ lat, lng, label, detail, kind }`: `detail` is its second line or null, and
 * `kind` picks its icon.
 *
 * - `search(text, { areas, near })` returns `{ places, outside, isBestOutside, hasUnreadLink }`.
 *   `places` are up to eight inside `areas`, a list of `{ polygon }`, and `outside` those beyond
 *   them, both best first. Ties go to the one closest to `near`, by default the city centre. Each
 *   has `needsPin` if the rider must confirm its position, and `isGuess` if it is not quite what was
 *   typed. Work is cached per `areas` array: reuse it, and pass a new one when areas change.
 * - `nameSpot({ lat, lng })` returns a place at exactly that point, in a service area or not. Its
 *   `label` is null when nothing with a name is near.
 * - `withEdits(edits)` returns those two functions and `mapPlaces`, for the map as ops have edited it.
 * - `findMapPlace({ label, lat, lng })` returns the map's own place for a result that is no street
 *   or address.
 * - `mapPlaces` lists what the map holds: `{ name, category, lat, lng }`, where a street has a list
 *   of `stops` in place of one position.
 */
export function createGeocoder(
  { places: imported, remotePlaces = [], namedRoads },
  { roads } = { roads: [] },
) {
  const places = withOutlying([...imported, ...remotePlaces]);
  // Out of `places`, since an edit finds the very object that it replaces there.
  const mapPlaces = places.slice(0, imported.length);
  const terms = indexTerms(places);
  const points = indexPoints(places.filter(({ stops }) => !stops));
  const cornerOf = cornerFinder(namedRoads);
  const linesWithoutKerb = new Set(roads.flatMap(({ line, hasKerb }) => (hasKerb ? [] : line)));
  const { namerWith, secondLineAt } = createSpotNamer({ places, namedRoads }, linesWithoutKerb);

  const findMapPlace = ({ label, ...point }) =>
    points
      .within(point, SAME_PLACE_METRES)
      .find(({ item }) => namesOf(item).map(nameKey).includes(nameKey(label)))?.item;

  /** A renamed place is still found by the names that the map gives it. */
  const placeOf = ({ id, name, otherNames, category, lat, lng }, original) => ({
    editId: id,
    name,
    lat,
    lng,
    aliases: [...otherNames, ...(original ? namesOf(original) : [])],
    category: category ?? original?.category ?? 'place',
    isLandmark: original?.isLandmark,
    detail: secondLineAt({ lat, lng }),
  });

  // The edits get a small index of their own, so that a change costs no rebuild of the map's.
  function withEdits(edits) {
    const originals = edits.map(({ replaces }) => replaces && findMapPlace(replaces));
    const added = edits.flatMap((edit, at) => (edit.hidden ? [] : placeOf(edit, originals[at])));
    const replaced = new Set(originals.filter(Boolean));
    const isListed = (place) => replaced.size === 0 || !replaced.has(place);
    const indexes = added.length > 0 ? [terms, indexTerms(added)] : [terms];
    const nameSpot = namerWith(added, isListed);
    return {
      nameSpot,
      search: createPlaceSearch({ indexes, isListed, cornerOf }, nameSpot),
      mapPlaces: [...mapPlaces.filter(isListed), ...added],
    };
  }

  return { ...withEdits([]), withEdits, findMapPlace };
}
