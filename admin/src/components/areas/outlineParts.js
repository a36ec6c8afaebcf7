import { PALETTE } from '@tyari/common/palette.js';

const { primary, scrim } = PALETTE.light;

export const partsOf = ({ type, coordinates }) =>
  type === 'Polygon' ? [coordinates] : coordinates;

export const holesOf = (polygon) =>
  polygon ? partsOf(polygon).flatMap((rings) => rings.slice(1)) : [];

/** The editor draws no holes, so they are drawn apart from it. */
export const holesOverlay = (polygon) => ({
  id: 'draft-holes',
  data: { type: 'MultiPolygon', coordinates: holesOf(polygon).map((hole) => [hole]) },
  layers: [
    { id: 'draft-holes', type: 'fill', paint: { 'fill-color': scrim } },
    { id: 'draft-holes-edge', type: 'line', paint: { 'line-color': primary, 'line-width': 3 } },
  ],
});
