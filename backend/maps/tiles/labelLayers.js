import { FONT } from './glyphs.js';
import { byZoom, hasClass, layerOf } from './groundLayers.js';

const KINDS_BY_COLOUR = {
  health: ['hospital', 'pharmacy'],
  food: ['restaurant', 'bar'],
  shop: ['shop', 'supermarket', 'mall', 'market'],
  stay: ['hotel', 'sight'],
  green: ['park', 'sport'],
};

const BEST_KNOWN_KINDS = ['airport', 'hospital', 'mall', 'market', 'park', 'sight'];

const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-max-angle': 30 };

// The dot is a character of the label, so that the two are shown or hidden together.
const UNDER_A_DOT = {
  'text-field': ['format', '•', { 'font-scale': 1.8 }, '\n', {}, ['get', 'name'], {}],
  'text-anchor': 'top',
  'text-offset': [0, -1.1],
  'text-line-height': 1.05,
  'text-max-width': 8,
  'text-padding': 6,
};

/** Later layers win where labels would overlap. */
export function labelLayers({ text, halo, places }) {
  const placeColour = [
    'match',
    ['get', 'class'],
    ...Object.entries(KINDS_BY_COLOUR).flatMap(([colour, kinds]) => [kinds, places[colour]]),
    places.other,
  ];

  const label = (id, sourceLayer, colour, { layout, ...rest }) =>
    layerOf(sourceLayer, 'symbol', `${id}-name`, {
      ...rest,
      layout: { 'text-field': ['get', 'name'], 'text-font': [FONT], ...layout },
      paint: {
        'text-color': colour,
        'text-halo-color': halo,
        'text-halo-width': sourceLayer === 'waterway' ? 0 : 1.3,
      },
    });

  return [
    label('water', 'waterway', text.water, {
      filter: hasClass('river', 'canal'),
      layout: { ...ALONG_LINE, 'text-size': 12, 'text-letter-spacing': 0.15 },
    }),
    label('place', 'place', placeColour, {
      minzoom: 16.5,
      layout: { ...UNDER_A_DOT, 'text-size': 11 },
    }),
    label('street', 'road', text.road, {
      minzoom: 14,
      filter: hasClass('street', 'service', 'path'),
      layout: { ...ALONG_LINE, 'text-size': byZoom(14, 10, 18, 14) },
    }),
    label('main-road', 'road', text.road, {
      minzoom: 12,
      filter: hasClass('major', 'secondary', 'tertiary'),
      layout: { ...ALONG_LINE, 'text-size': byZoom(12, 10, 18, 15) },
    }),
    label('landmark', 'landmark', placeColour, {
      minzoom: 13,
      layout: {
        ...UNDER_A_DOT,
        'text-size': byZoom(13, 11, 18, 13),
        'text-padding': byZoom(13, 14, 15, 4),
        'symbol-sort-key': ['case', hasClass(...BEST_KNOWN_KINDS), 0, 1],
      },
    }),
    label('neighbourhood', 'neighbourhood', text.neighbourhood, {
      maxzoom: 15,
      layout: {
        'text-size': byZoom(11, 9.5, 15, 13),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 8,
        'text-padding': 10,
      },
    }),
    label('town', 'town', text.town, {
      maxzoom: 12.5,
      layout: {
        'text-size': ['case', hasClass('city'), 17, 13],
        'symbol-sort-key': ['case', hasClass('city'), 0, 1],
      },
    }),
  ];
}
