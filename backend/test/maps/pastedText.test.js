import { metresBetween } from '@tyari/common/geo.js';
import { standInMap } from '../../../dev/maps/standInMap.js';
import { FIRST_SERVICE_AREA } from '../../migrations/006-first-service-area.js';

const areas = [{ polygon: FIRST_SERVICE_AREA }];
const { geocoder } = standInMap();
const search = (text) => geocoder.search(text, { areas });
const SPOT = { lat: 5.82807, lng: -55.14623 };

test.each([
  'RVH3+6G Paramaribo',
  'ik sta hier: rvh3+6g',
  '68Q6RVH3+6G',
  'https://plus.codes/68Q6RVH3+6G',
  'https://www.google.com/maps/search/?api=1&query=RVH3%2B6G+Paramaribo',
  'geo:5.82807,-55.14623',
  'geo:5.82807,-55.14623;u=35',
  'geo:0,0?q=5.82807,-55.14623(Oma)',
  '5.82807, -55.14623',
  '(5.82807,-55.14623)',
  '5.82807 −55.14623',
  '5,82807, -55,14623',
  '5,82807;-55,14623',
  '5.82807° N, 55.14623° W',
  'N5.82807 W55.14623',
  '5,82807 NB 55,14623 WL',
  'Latitude: 5.82807\nLongitude: -55.14623',
  `5°49'41.1"N 55°08'46.4"W`,
  '5° 49′ 41″ N, 55° 8′ 46″ W',
  'N 5 49.684 W 55 08.774',
  '[08-01-2027 14.05] Oma: huis 12, 5.82807,-55.14623. Bel +597 7412345',
  'https://maps.google.com/?q=5.82807,-55.14623',
  'Locatie: https://maps.google.com/maps?q=5.82807%2C-55.14623&z=17&hl=nl tot zo!',
  'maps.google.com/maps?ll=5.9,-55.2&q=loc:5.82807,-55.14623',
  'https://www.google.com/maps/@5.82807,-55.14623,17z',
  'https://www.google.com/maps/search/5.82807,+-55.14623?entry=tts',
  'https://www.google.com/maps/place/Oma/@5.8311,-55.1599,15z/data=!4m6!3m5!1s0x8d:0x1!8m2!3d5.82807!4d-55.14623!16s',
  "https://www.google.com/maps/place/5%C2%B049'41.1%22N+55%C2%B008'46.4%22W/@5.8311,-55.1599,15z",
  'https://www.google.com/maps/dir/5.8111,-55.2011/5.82807,-55.14623/@5.82,-55.17,14z',
  'https://www.google.com/maps/dir/?api=1&origin=5.8111,-55.2011&destination=5.82807,-55.14623',
  'https://maps.apple.com/?sll=5.8111,-55.2011&ll=5.82807,-55.14623&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=5.82807%2C-55.14623&name=Oma',
  'https://waze.com/ul?ll=5.82807%2C-55.14623&navigate=yes',
  'https://www.waze.com/live-map/directions?from=ll.5.8111%2C-55.2011&to=ll.5.82807%2C-55.14623',
  'https://www.openstreetmap.org/?mlat=5.82807&mlon=-55.14623#map=14/5.8111/-55.2011',
  'https://www.openstreetmap.org/#map=19/5.82807/-55.14623',
  'https://www.bing.com/maps?cp=5.82807~-55.14623&lvl=17',
  'https://share.here.com/l/5.82807,-55.14623,Oma',
])('%j is that spot', (text) => {
  const { places } = search(text);
  expect(places).toMatchObject([{ needsPin: false, isGuess: false }]);
  expect(metresBetween(places[0], SPOT)).toBeLessThan(15);
});

test.each([
  '5.82807, 55.14623',
  '-55.14623, 5.82807',
  'https://www.google.com/maps/place/Oma/@5.82807,-55.14623,17z',
])('%j gives a guess', (text) => {
  expect(search(text).places).toMatchObject([{ ...SPOT, needsPin: true, isGuess: true }]);
});

test('a short plus code belongs to the town named after it', () => {
  const { places, outside } = search('RVH3+6G Nieuw Nickerie');
  expect(places).toEqual([]);
  expect(outside[0].lng).toBeCloseTo(SPOT.lng - 2, 3);
});

test.each([
  'https://maps.app.goo.gl/Torarica',
  'goo.gl/maps/abc123',
  'https://maps.apple/p/Zx9.kQ',
  'https://waze.com/ul/hdbbu2x3q7',
])('%j is not read as a place', (text) => {
  expect(search(text)).toMatchObject({ places: [], outside: [], hasUnreadLink: true });
});

test.each([
  'https://www.google.com/maps/search/?api=1&query=Hermitage+Mall',
  'geo:0,0?q=Hermitage%20Mall',
  'Hermitage Mall https://maps.app.goo.gl/abc',
  'Hermitage Mall 14.30, 15.00',
])('%j is searched by name', (text) => {
  expect(search(text).places[0].label).toBe('Hermitage Mall');
});
