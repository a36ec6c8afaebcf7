import { toLngLat } from '@tyari/common/geo.js';
import { PALETTE } from '@tyari/common/palette.js';

const { surface, text } = PALETTE.light;
const TEXT = { 'text-font': ['Noto Sans Regular'], 'text-size': 12 };

/**
 * A labelled dot for each `{ point, label, colour }`, which may also have an `id`, a `radius` and
 * a `ring` colour. However many there are, they are drawn in one pass.
 */
export const dotsOverlay = (id, dots) => ({
  id,
  data: {
    type: 'FeatureCollection',
    features: dots.map(({ point, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(point) },
      properties: { radius: 7, ring: surface, ...properties },
    })),
  },
  layers: [
    {
      id: `${id}-labels`,
      type: 'symbol',
      layout: {
        ...TEXT,
        'text-field': ['get', 'label'],
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1,
        'text-max-width': 9,
      },
      paint: { 'text-color': text, 'text-halo-color': surface, 'text-halo-width': 2 },
    },
    {
      id,
      type: 'circle',
      layout: { 'circle-sort-key': ['get', 'radius'] },
      paint: {
        'circle-color': ['get', 'colour'],
        'circle-radius': ['get', 'radius'],
        'circle-stroke-color': ['get', 'ring'],
        'circle-stroke-width': 2.5,
      },
    },
    // Labels make way only for other symbols, so an unseen one keeps them off each dot.
    {
      id: `${id}-room`,
      type: 'symbol',
      layout: { ...TEXT, 'text-field': 'W', 'text-padding': 0, 'text-allow-overlap': true },
      paint: { 'text-opacity': 0 },
    },
  ],
});

/** A dotted line for each `{ from, to }`. */
export const movesOverlay = (id, moves, colour) => ({
  id,
  data: {
    type: 'MultiLineString',
    coordinates: moves.map(({ from, to }) => [from, to].map(toLngLat)),
  },
  layers: [
    {
      id,
      type: 'line',
      paint: { 'line-color': colour, 'line-width': 2, 'line-dasharray': [1, 1.5] },
    },
  ],
});
