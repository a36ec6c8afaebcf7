import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import Flatbush from 'flatbush';
import { PROJECT_ROOT } from '../../backend/config/config.js';
import { readJson, writeJson } from '../../backend/maps/mapFolder.js';
import { surveyZones } from '../../backend/services/waiting/demand.js';
import { tripEndsIn } from './inventedDemand.js';
import { withProgress } from './progress.js';

const CACHE_DIR = path.join(PROJECT_ROOT, 'var/simulator');
const SPOTS_PER_CALL = 100;

/** Two flat lists, `metres` and `seconds`: from every spot to the first, then to the second, and so on. */
async function routeAllPairs(routeEngine, spots) {
  const [metres, seconds] = [[], []];
  await withProgress('Routing the town, once', spots.length, async (advance) => {
    for (let done = 0; done < spots.length; done += SPOTS_PER_CALL) {
      const ends = spots.slice(done, done + SPOTS_PER_CALL);
      for (const drive of (await routeEngine.drivesToEach(spots, ends)).flat()) {
        metres.push(drive.metres);
        seconds.push(drive.seconds);
      }
      advance(ends.length);
    }
  });
  return { metres, seconds };
}

async function cachedDrives({ routeEngine, baseMap }, spots) {
  const key = createHash('sha256').update(JSON.stringify([baseMap.version, spots]));
  const file = path.join(CACHE_DIR, `town-${key.digest('hex').slice(0, 12)}.json`);
  if (!existsSync(file)) {
    await mkdir(CACHE_DIR, { recursive: true });
    await writeJson(`${file}.part`, await routeAllPairs(routeEngine, spots));
    await rename(`${file}.part`, file);
  }
  return readJson(file);
}

/** Gives a function from a point to the spot nearest to it. */
function nearestFinder(spots) {
  const index = new Flatbush(spots.length);
  for (const { lat, lng } of spots) index.add(lng, lat);
  index.finish();
  return ({ lat, lng }) => spots[index.neighbors(lng, lat, 1)[0]];
}

/** The served part of a map as about a thousand spots, with the drive between every two. */
export async function openTown(map, areas) {
  const { mapPlaces } = map.geocoder;
  const survey = await surveyZones({ mapPlaces, areas, routeEngine: map.routeEngine });
  const stands = [...survey.values()].map(({ stand }) => stand);
  const { homes, places } = tripEndsIn(mapPlaces, areas);
  const spots = [...homes, ...places, ...stands];
  const numbers = new Map(spots.map((spot, number) => [spot, number]));
  const { metres, seconds } = await cachedDrives(map, spots);

  return {
    areas,
    homes,
    places,
    survey,
    spotNearest: nearestFinder(spots),
    drive(from, to) {
      const pair = numbers.get(to) * spots.length + numbers.get(from);
      return { metres: metres[pair], seconds: seconds[pair] };
    },
  };
}
