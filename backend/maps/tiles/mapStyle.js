import escapeHtml from 'escape-html';
import { DEEPEST_ZOOM } from './drawnFeatures.js';
import { groundLayers, SOURCE } from './groundLayers.js';
import { labelLayers } from './labelLayers.js';
import { MAP_COLOURS } from './mapColours.js';

const OSM_CREDIT =
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>';

/** The map's attribution as HTML: any extra credit, given as plain text, and then OpenStreetMap's. */
export const attributionWith = (credit) =>
  credit ? `${escapeHtml(credit)} ${OSM_CREDIT}` : OSM_CREDIT;

/** Phones draw this with Mapbox and browsers with MapLibre, so it uses only what both know. */
export const mapStyle = ({ version, bounds, attribution }, { mapUrl, scheme }) => ({
  version: 8,
  name: `Tyari ${scheme}`,
  glyphs: `${mapUrl}/glyphs/{fontstack}/{range}.pbf`,
  sources: {
    [SOURCE]: {
      type: 'vector',
      tiles: [`${mapUrl}/tiles/${version}/{z}/{x}/{y}.pbf`],
      maxzoom: DEEPEST_ZOOM,
      bounds,
      attribution,
    },
  },
  layers: [...groundLayers(MAP_COLOURS[scheme]), ...labelLayers(MAP_COLOURS[scheme])],
});
