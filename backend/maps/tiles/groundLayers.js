export const SOURCE = 'base';

/** Grows with the zoom: `byZoom(12, 1, 18, 20)` is 1 at zoom 12 and 20 at zoom 18. */
export const byZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
export const hasClass = (...classes) => ['match', ['get', 'class'], classes, true, false];
export const layerOf = (sourceLayer, type, id, rest) => ({
  id: `base-${id}`,
  type,
  source: SOURCE,
  'source-layer': sourceLayer,
  ...rest,
});

const ROUNDED = { 'line-cap': 'round', 'line-join': 'round' };

/** From the bottom up. Widths are in pixels, at each of `ROAD_ZOOMS`. */
const ROAD_ZOOMS = [8, 12, 14, 18];
const ROADS = [
  { roadClass: 'service', look: 'street', widths: [0, 0, 1, 9] },
  { roadClass: 'street', look: 'street', widths: [0, 0.9, 2.8, 20] },
  { roadClass: 'tertiary', look: 'street', widths: [0.2, 2, 4.6, 26] },
  { roadClass: 'secondary', look: 'secondary', widths: [0.5, 2.4, 5.4, 28] },
  { roadClass: 'major', look: 'major', widths: [1, 3, 6.2, 30] },
];
const EDGE_WIDTHS = [0.4, 0.9, 1.4, 2.6];

function roadLayers(colours, part) {
  return ROADS.map(({ roadClass, look, widths }) => {
    const widthAt = (step) => widths[step] + (part === 'edge' ? EDGE_WIDTHS[step] : 0);
    return layerOf('road', 'line', `${roadClass}-${part}`, {
      filter: hasClass(roadClass),
      layout: ROUNDED,
      paint: {
        'line-color': colours[look][part],
        'line-width': byZoom(...ROAD_ZOOMS.flatMap((zoom, step) => [zoom, widthAt(step)])),
      },
    });
  });
}

const waterLayers = (name, { water, ground }) => [
  layerOf(name, 'fill', name, {
    filter: ['!', hasClass('island')],
    paint: { 'fill-color': water },
  }),
  layerOf(name, 'fill', `${name}-island`, {
    filter: hasClass('island'),
    paint: { 'fill-color': ground },
  }),
];

export const groundLayers = (colours) => [
  { id: 'base-ground', type: 'background', paint: { 'background-color': colours.ground } },
  ...waterLayers('sea', colours),
  ...Object.entries(colours.land).map(([cover, colour]) =>
    layerOf('land', 'fill', cover, { filter: hasClass(cover), paint: { 'fill-color': colour } }),
  ),
  layerOf('waterway', 'line', 'waterway', {
    layout: ROUNDED,
    paint: {
      'line-color': colours.water,
      'line-width': byZoom(11, 0.4, 18, ['case', hasClass('river', 'canal'), 8, 2.5]),
    },
  }),
  ...waterLayers('water', colours),
  layerOf('building', 'fill', 'building', {
    minzoom: 15,
    paint: { 'fill-color': colours.building },
  }),
  layerOf('runway', 'line', 'runway', {
    paint: { 'line-color': colours.runway, 'line-width': byZoom(10, 1.5, 18, 60) },
  }),
  layerOf('road', 'line', 'path', {
    minzoom: 15,
    filter: hasClass('path'),
    paint: {
      'line-color': colours.path,
      'line-width': byZoom(15, 0.8, 18, 2),
      'line-dasharray': [3, 2],
    },
  }),
  ...roadLayers(colours, 'edge'),
  ...roadLayers(colours, 'fill'),
];
