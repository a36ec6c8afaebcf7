import { isInsideAreas } from '@tyari/common/geo.js';
import { standInMap } from '../../../dev/maps/standInMap.js';
import { FIRST_SERVICE_AREA } from '../../migrations/006-first-service-area.js';
import { LANDMARKS } from '../../data/landmarks.js';

const areas = [{ polygon: FIRST_SERVICE_AREA }];
const { geocoder, routeEngine, baseMap } = standInMap();
const firstFor = (text) => geocoder.search(text, { areas }).places[0];

test('there are at least 60 landmarks, all inside the first service area', () => {
  expect(LANDMARKS.length).toBeGreaterThanOrEqual(60);
  expect(LANDMARKS.filter((place) => !isInsideAreas(place, areas))).toEqual([]);
});

test('each landmark comes first for each of its names', () => {
  const misses = LANDMARKS.flatMap(({ name, aliases }) =>
    [name, ...aliases].filter((text) => firstFor(text)?.label !== name),
  );
  expect(misses).toEqual([]);
});

test.each([
  ['eerste hulp', 'Academisch Ziekenhuis Paramaribo'],
  ['torarica pier', 'Torarica Hotel & Casino'],
  ['Ma Retraite Mall unit 27', 'Maretraite Mall'],
])('"%s" is %s, with no pin to confirm', (text, label) => {
  expect(firstFor(text)).toMatchObject({ label, needsPin: false });
});

test('routes are straight lines, and a car off the sketch has none', async () => {
  const [hotel, mall] = ['Torarica', 'Hermitage Mall'].map(firstFor);
  const { metres, seconds, points } = await routeEngine.route(hotel, mall);
  expect(metres).toBeCloseTo(6535, -1);
  expect(points).toEqual([hotel, mall].map(({ lat, lng }) => ({ lat, lng })));
  expect(await routeEngine.drivesTo([{ lat: 0, lng: 0 }, hotel], mall)).toEqual([
    null,
    { metres, seconds },
  ]);
});

test('the sketch has tiles for Paramaribo only', () => {
  expect(baseMap.tile(10, 355, 495).length).toBeGreaterThan(1000);
  expect(baseMap.tile(10, 0, 0)).toBeNull();
});
