/** A place on one line. Its `detail` is what tells two branches of one name apart. */
export const placeLine = ({ label, detail }) => [label, detail].filter(Boolean).join(', ');

export const isSameSpot = (one, other) => one.lat === other.lat && one.lng === other.lng;

/** "Keizerstraat" for "Keizerstraat 12A". A label with no house number gives nothing. */
export const streetOfAddress = (label) => /^(.+) \d\w*$/.exec(label)?.[1];

/** Whether a named spot lies on the street of an address. */
export function isOnStreetOf(address, { label, detail }) {
  const street = streetOfAddress(address.label);
  return [label, ...(detail?.split(', ') ?? [])].some(
    (name) => name === street || (street && streetOfAddress(name) === street),
  );
}

/** A search's reply as one list, where the places that are not served have `isOutside`. */
export function listResults({ places, outside = [], isBestOutside }) {
  const unserved = outside.map((place) => ({ ...place, isOutside: true }));
  return isBestOutside ? [...unserved, ...places] : [...places, ...unserved];
}

/** What ops may enter for a place. The categories are some of backend/data/placeCategories.js. */
export const PLACE_EDIT = {
  longestName: 80,
  mostOtherNames: 10,
  categories: [
    'hotel',
    'restaurant',
    'bar',
    'shop',
    'supermarket',
    'pharmacy',
    'clinic',
    'bank',
    'school',
    'worship',
    'government',
    'sight',
  ],
};
