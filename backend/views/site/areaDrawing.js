import { isInsideAreas, toLngLat } from '@tyari/common/geo.js';
import { NEIGHBOURHOODS } from '../../data/neighbourhoods.js';
import { boundsOf, featureOf, polygonsOf } from '../../maps/shapes.js';

const LONGEST_SIDE = 300;
const MARGIN = { x: 34, y: 8 };
// The room that one name takes.
const LABEL = { width: 80, height: 26 };

const overlap = (a, b) => Math.abs(a.x - b.x) < LABEL.width && Math.abs(a.y - b.y) < LABEL.height;

/** The service areas as SVG paths, the neighbourhoods in them, and as many of those names as fit. */
export function areaDrawing(areas) {
  const shapes = areas.map(({ polygon }) => featureOf(polygon.type, polygon.coordinates));
  const [west, south, east, north] = boundsOf(shapes);
  // This near the equator, a degree is as wide as it is high.
  const scale = LONGEST_SIDE / Math.max(east - west, north - south);
  const project = ([lng, lat]) => ({
    x: Math.round(MARGIN.x + (lng - west) * scale),
    y: Math.round(MARGIN.y + (north - lat) * scale),
  });
  const ringPath = (ring) => `M${ring.map(project).map(({ x, y }) => `${x} ${y}`)}Z`;

  const served = NEIGHBOURHOODS.filter((place) => isInsideAreas(place, areas));
  const labels = [];
  for (const place of served) {
    const label = { name: place.name, ...project(toLngLat(place)) };
    if (!labels.some((other) => overlap(label, other))) labels.push(label);
  }

  const corner = project([east, south]);
  return {
    viewBox: `0 0 ${corner.x + MARGIN.x} ${corner.y + MARGIN.y}`,
    outlines: shapes.flatMap(polygonsOf).map((rings) => rings.map(ringPath).join('')),
    labels,
    neighbourhoods: served.map(({ name }) => name).sort(),
  };
}
