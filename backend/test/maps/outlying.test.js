import { createGeocoder } from '../../maps/search/geocoder.js';
import { FIRST_SERVICE_AREA } from '../../migrations/006-first-service-area.js';

const INTERNATIONAL = 'Johan Adolf Pengel International Airport';
const airport = (name, lat, lng) => ({ name, lat, lng, category: 'airport', aliases: [] });

test.each(['JAP airport', 'PBM', 'luchthaven zanderij'])(
  '"%s" lies outside, also on a map that has that airport itself',
  (query) => {
    const { search } = createGeocoder({
      places: [
        airport('Zorg en Hoop Airport', 5.8113, -55.1919),
        airport(INTERNATIONAL, 5.4522, -55.1896),
      ],
      namedRoads: [],
    });
    const { outside, isBestOutside } = search(query, { areas: [{ polygon: FIRST_SERVICE_AREA }] });
    expect([outside[0], isBestOutside]).toMatchObject([
      { label: INTERNATIONAL, lat: 5.4522 },
      true,
    ]);
  },
);
