import { minBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { secondsFrom } from './zoneTimes.js';

const PLACES_TRIED = 12;

/** Places that tend to have room for a parked car. */
const ROOMY_CATEGORIES = ['fuel', 'mall', 'parking', 'stadium', 'market', 'supermarket'];

/** How much quicker a place must be to leave, to make up for being harder to park at. */
function handicapSecondsOf({ category }) {
  if (ROOMY_CATEGORIES.includes(category)) return 0;
  return category === 'street' ? 15 : 10;
}

/**
 * Picks where to wait in a zone: the one of its named `points` from which the spots `around` it are
 * reached soonest. That tends to be where main roads meet.
 */
export async function chooseStand({ points, around, routeEngine }) {
  const tried = uniqBy(points, ({ label }) => label)
    .sort((a, b) => handicapSecondsOf(a) - handicapSecondsOf(b))
    .slice(0, PLACES_TRIED);
  const drives = await routeEngine.drivesToEach(tried, around);
  const { lat, lng, label } = minBy(tried, (point) =>
    sumBy(
      secondsFrom(drives, tried.indexOf(point)),
      (seconds) => seconds + handicapSecondsOf(point),
    ),
  );
  return { lat, lng, label };
}
