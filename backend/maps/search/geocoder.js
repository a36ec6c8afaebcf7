import { createPlaceSearch } from './placeSearch.js';
import { createSpotNamer } from './spotNamer.js';

/**
 * The geocoder turns text into places, and points into names. Both functions are synchronous and
 * work from memory. A place is `{ lat, lng, label, detail, kind }`: `detail` is its second line or
 * null, and `kind` picks its icon.
 *
 * - `search(text, { areas, near })` returns up to eight places, best first, or none. All lie inside
 *   `areas`, a list of `{ polygon }`, and can be driven to. Ties go to the one closest to `near`,
 *   by default the city centre. Each also has `needsPin`, which is true when the rider must confirm
 *   its position. Work is cached per `areas` array: reuse it, and pass a new one when areas change.
 * - `nameSpot({ lat, lng })` returns a place at exactly that point, in a service area or not. Its
 *   `label` is null when nothing with a name is near.
 * - `mapPlaces` lists what the map holds: `{ name, category, lat, lng }`, where a street has a list
 *   of `stops` in place of one position.
 */
export const createGeocoder = (gazetteer) => ({
  search: createPlaceSearch(gazetteer),
  nameSpot: createSpotNamer(gazetteer),
  mapPlaces: gazetteer.places,
});
