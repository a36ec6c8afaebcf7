import { PLACE_CATEGORIES } from '../../data/placeCategories.js';
import { indexPoints } from '../nearbyIndex.js';
import { isMinorWord, nameWords, soundKey, soundOf } from '../search/words.js';
import { centreOf } from '../shapes.js';
import { aliasesOf, namesIn, otherThan } from './names.js';

/** How far apart the map may hold one place twice: say, once as a node and once as its grounds. */
const DUPLICATE_METRES = { similarName: 50, sameName: 150, wideGrounds: 400, neighbourhood: 2500 };
const WIDE_KINDS = ['airport', 'hospital', 'mall', 'park', 'school', 'sport'];
const PLACES_OF_WORSHIP = ['church', 'mosque', 'temple', 'synagogue'];

const CATEGORIES = Object.keys(PLACE_CATEGORIES);
const KIND_WORDS = new Set(Object.values(PLACE_CATEGORIES).flatMap(({ words }) => words));

/** Where the tags say only "a shop", a name such as "Apotheek Sibilo" can give the category. */
const REFINED_BY_NAME = {
  worship: PLACES_OF_WORSHIP,
  shop: ['supermarket', 'pharmacy', 'bakery', 'butcher', 'hairdresser', 'hardware', 'cambio'],
  place: [...PLACES_OF_WORSHIP, 'pharmacy', 'embassy', 'supermarket'],
};

const hasOnlyAName = (tags) => Object.keys(tags).every((key) => /^(name|addr)\b/.test(key));

function categoryOf(tags, name) {
  const hasTag = ({ key, values }) => key in tags && (values?.includes(tags[key]) ?? true);
  const tagged = CATEGORIES.find((category) => PLACE_CATEGORIES[category].tagRules.some(hasTag));
  const isInName = (category) =>
    nameWords(name).some((word) => PLACE_CATEGORIES[category].words.includes(word));
  return REFINED_BY_NAME[tagged]?.find(isInName) ?? tagged ?? (hasOnlyAName(tags) && 'place');
}

function placeOf(feature) {
  const tags = feature.properties;
  const [name, ...aliases] = namesIn(tags);
  const category = name && feature.geometry.type !== 'LineString' && categoryOf(tags, name);
  return category ? { ...centreOf(feature), name, aliases, category, tags } : [];
}

const ownSounds = (name) =>
  nameWords(name)
    .filter((word) => !isMinorWord(word) && !KIND_WORDS.has(word))
    .map(soundOf);
const kindOf = ({ category }) => PLACE_CATEGORIES[category].kind;

function duplicateMetres(place) {
  if (place.category === 'neighbourhood') return DUPLICATE_METRES.neighbourhood;
  return WIDE_KINDS.includes(kindOf(place))
    ? DUPLICATE_METRES.wideGrounds
    : DUPLICATE_METRES.sameName;
}

function isSamePlace(place, other, metres) {
  if ((place.category === 'neighbourhood') !== (other.category === 'neighbourhood')) return false;
  const sound = soundKey(other.name);
  if ([place.name, ...place.aliases].some((name) => soundKey(name) === sound)) return true;
  if (metres > DUPLICATE_METRES.similarName) return false;

  const [fewer, more] = [ownSounds(place.name), ownSounds(other.name)].sort(
    (a, b) => a.length - b.length,
  );

  if (place.category === other.category) {
    return fewer.join('') === more.join('') || fewer.every((word) => more.includes(word));
  }
  const isVague = [place, other].some(({ category }) => category in REFINED_BY_NAME);
  return (
    (isVague || kindOf(place) === kindOf(other)) &&
    fewer.length > 0 &&
    fewer.join('') === more.join('')
  );
}

/** The named places of a map, each once. The map's copies of one of `ownPlaces` are merged into it. */
export function collectNamedPlaces(features, ownPlaces) {
  const longestNameFirst = (a, b) => b.name.length - a.name.length;
  const candidates = [...ownPlaces, ...features.flatMap(placeOf).sort(longestNameFirst)];
  const index = indexPoints(candidates);
  const taken = new Set();

  return candidates.flatMap((place) => {
    if (taken.has(place)) return [];
    taken.add(place);
    const duplicates = index
      .within(place, duplicateMetres(place))
      .filter(
        ({ item, metres }) => item.tags && !taken.has(item) && isSamePlace(place, item, metres),
      )
      .map(({ item }) => item);
    for (const duplicate of duplicates) taken.add(duplicate);
    return mergeDuplicates(place, duplicates);
  });
}

function mergeDuplicates(place, duplicates) {
  const all = [place, ...duplicates];
  return {
    ...place,
    category: (all.find(({ category }) => !(category in REFINED_BY_NAME)) ?? place).category,
    otherSpellings: otherThan(
      place.name,
      duplicates.map(({ name }) => name),
    ),
    aliases: aliasesOf(
      place.name,
      all.flatMap(({ aliases }) => aliases),
    ),
    tags: all.find(({ tags }) => tags?.['addr:street'])?.tags ?? place.tags ?? {},
  };
}
