import { fromLngLat, toLngLat } from '@tyari/common/geo.js';
import { SECOND } from '@tyari/common/limits.js';
import { rulerAt } from '../../backend/maps/shapes.js';

const FIX_EVERY_MS = 10 * SECOND;
// About the engine's pace. Drives that followed the promised times would teach their own drift.
const METRES_PER_SECOND = 7.1;

/** Drives past `stops` while `wait` moves the clock, and gives the fixes taken on the way. */
export async function sampleDrive({ roads, clock, wait }, stops, slowdown = 1) {
  const legs = await Promise.all(stops.slice(1).map((to, index) => roads.trip(stops[index], to)));
  const line = legs.flatMap(({ points }) => points).map(toLngLat);
  const ruler = rulerAt(stops[0]);
  const metres = ruler.lineDistance(line);
  const ms = (metres / METRES_PER_SECOND) * slowdown * SECOND;
  const count = Math.max(1, Math.ceil(ms / FIX_EVERY_MS));

  return Array.from({ length: count }, (_, index) => {
    wait(Math.round(ms / count));
    return { ...fromLngLat(ruler.along(line, (metres * (index + 1)) / count)), at: clock.now() };
  });
}
