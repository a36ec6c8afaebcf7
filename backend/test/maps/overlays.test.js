import { isInsideAreas } from '@tyari/common/geo.js';
import { LOWEST_LABEL_LAYER, serviceAreaOverlay } from '@tyari/common/mapLayers.js';
import { PALETTE } from '@tyari/common/palette.js';
import { mapStyle } from '../../maps/tiles/mapStyle.js';

test.each(['light', 'dark'])('overlays lie above all %s ground and below every name', (scheme) => {
  const { layers } = mapStyle({}, { mapUrl: '', scheme });
  const slot = layers.findIndex(({ id }) => id === LOWEST_LABEL_LAYER);
  expect(layers.slice(slot)).toEqual(layers.filter(({ type }) => type === 'symbol'));
});

test('the map dims the outside and a hole in an area, but not where two areas overlap', () => {
  const square = (from, to) => [
    [from, from],
    [to, from],
    [to, to],
    [from, to],
    [from, from],
  ];
  const area = (...coordinates) => ({ polygon: { type: 'Polygon', coordinates } });
  const areas = [area(square(0, 4), square(1, 2)), area(square(3, 6))];
  const [{ geometry }] = serviceAreaOverlay(areas, PALETTE.light).data.features;

  const isDimmed = (at) => isInsideAreas({ lat: at, lng: at }, [{ polygon: geometry }]);
  expect([-1, 0.5, 1.5, 3.5, 5, 7].filter(isDimmed)).toEqual([-1, 1.5, 7]);
});
