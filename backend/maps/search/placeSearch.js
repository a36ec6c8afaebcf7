import { CITY_CENTRE } from '@tyari/common/city.js';
import { formatCoordinates } from '@tyari/common/coordinates.js';
import { isInsideAreas } from '@tyari/common/geo.js';
import { MAX_LENGTH } from '@tyari/common/limits.js';
import { resultsOf } from './candidates.js';
import { splitCorner } from './corners.js';
import { nameSearch } from './nameSearch.js';
import { readPasted } from './pastedText.js';
import { withoutPostalParts } from './phrases.js';
import { plainWords } from './words.js';

export const createPlaceSearch = (names, nameSpot) =>
  function search(text, { areas, near = CITY_CENTRE }) {
    const { cornersFor, placesFor } = nameSearch(names, areas);

    function byName(anyLength) {
      const typed = anyLength.trim().slice(0, MAX_LENGTH.search);
      const sides = splitCorner(typed);
      const corners = sides ? cornersFor(sides) : [];
      if (corners.length > 0) return resultsOf(corners, near, 1);
      return resultsOf(placesFor(withoutPostalParts(plainWords(typed))), near);
    }

    function findTown(name) {
      const { places, outside } = byName(name);
      return [...places, ...outside].find((each) => each.kind === 'neighbourhood' && !each.isGuess);
    }

    const { spot, isGuess, rest, hasUnreadLink } = readPasted(text, findTown);
    if (!spot) return { ...byName(rest), hasUnreadLink };

    const { label, detail, kind } = nameSpot(spot);
    const named = { label: label ?? formatCoordinates(spot), detail, kind };
    const isOutside = !isInsideAreas(spot, areas);
    return resultsOf([{ spot, ...named, needsPin: isGuess, isGuess, isOutside, score: 1 }], near);
  };
