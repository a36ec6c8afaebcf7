import { CITY_CENTRE } from '@tyari/common/city.js';
import { metresBetween } from '@tyari/common/geo.js';
import { buildGazetteer } from '../../backend/maps/gazetteer/buildGazetteer.js';
import { createGeocoder } from '../../backend/maps/search/geocoder.js';
import { boundsOf } from '../../backend/maps/shapes.js';
import { drawnFeatures } from '../../backend/maps/tiles/drawnFeatures.js';
import { attributionWith } from '../../backend/maps/tiles/mapStyle.js';
import { createTileCutter, versionOf } from '../../backend/maps/tiles/tileCutter.js';
import { SKETCH } from './sketch.js';

const METRES_PER_SECOND = 6;
/** Beyond the sketch there are no roads, as for a real car that reports 0,0. */
const SKETCH_RADIUS_METRES = 30_000;

const isOnSketch = (point) => metresBetween(point, CITY_CENTRE) <= SKETCH_RADIUS_METRES;

function straightDrive(from, to) {
  if (!isOnSketch(from) || !isOnSketch(to)) return null;
  const metres = Math.round(metresBetween(from, to));
  return { metres, seconds: Math.round(metres / METRES_PER_SECOND) };
}

const straightLineEngine = () => ({
  async route(from, to) {
    const drive = straightDrive(from, to);
    return drive && { ...drive, points: [from, to].map(({ lat, lng }) => ({ lat, lng })) };
  },
  drivesTo: async (origins, target) => origins.map((origin) => straightDrive(origin, target)),
  drivesToEach: async (cars, pins) => pins.map((pin) => cars.map((car) => straightDrive(car, pin))),
});

/** A map that needs no extract and no engine: fixed places, straight routes and a sketch. */
export function standInMap() {
  const gazetteer = buildGazetteer(SKETCH, isOnSketch);
  const drawn = drawnFeatures(SKETCH, gazetteer.places);
  return {
    routeEngine: straightLineEngine(),
    geocoder: createGeocoder(gazetteer),
    baseMap: {
      version: versionOf(JSON.stringify(drawn)),
      bounds: boundsOf(drawn),
      attribution: attributionWith('Sketch map. Places'),
      tile: createTileCutter(drawn),
    },
  };
}
