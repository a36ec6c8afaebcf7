import { kinks } from '@turf/kinks';
import { fromLngLat } from '@tyari/common/geo.js';
import { sum, sumBy } from 'es-toolkit/math';
import polygonClipping from 'polygon-clipping';
import { Refusal } from '../../utils/refusal.js';

// Six decimals of a degree are about 10 cm, and this is about a square metre.
const DECIMALS = 6;
const LEAST_SQUARE_DEGREES = 1e-10;

const rounded = ([lng, lat]) => [lng, lat].map((degrees) => Number(degrees.toFixed(DECIMALS)));

/** Closed, without altitudes, and without the repeated corner that a double click leaves. */
function tidyRing(ring) {
  const corners = [...ring, ring[0]].map(rounded);
  return corners.filter((corner, index) => String(corner) !== String(corners[index + 1]));
}

/** In square degrees, by the shoelace formula, which is right only if no edges cross. */
const areaOfRing = (ring) =>
  Math.abs(sum(ring.slice(1).map(([x, y], index) => (x - ring[index][0]) * (y + ring[index][1])))) /
  2;

const areaOf = (polygons) =>
  sumBy(polygons, ([shell, ...holes]) => areaOfRing(shell) - sumBy(holes, areaOfRing));

const isSliver = (polygons) => areaOf(polygons) < LEAST_SQUARE_DEGREES;

/** Edges may touch. Where they cross, the shoelace area is no longer the ground that is covered. */
const hasCrossing = (rings) =>
  Math.abs(areaOf([rings]) - areaOf(polygonClipping.union(rings))) >= LEAST_SQUARE_DEGREES;

function crossingIn(rings) {
  const corners = new Set(rings.flat().map(String));
  const meetings = kinks({ type: 'Polygon', coordinates: rings }).features.map(({ geometry }) =>
    rounded(geometry.coordinates),
  );
  // With no meeting at all, one hole lies inside another.
  return meetings.find((spot) => !corners.has(String(spot))) ?? meetings[0] ?? rings.at(-1)[0];
}

function withoutSlivers([shell, ...holes]) {
  if (isSliver(polygonClipping.union([shell]))) return null;
  // A hole that reshaping has left outside would count as an area of its own.
  const isInside = (hole) => !isSliver(polygonClipping.intersection([shell], [hole]));
  return [shell, ...holes.filter(isInside)];
}

/** A polygon's rings as they are stored, or null for one of the slivers that GIS tools leave. */
export function tidyPolygon(givenRings) {
  let rings = givenRings.map(tidyRing);
  try {
    rings = withoutSlivers(rings);
    if (!rings || !hasCrossing(rings)) return rings;
  } catch {
    // The clipper gives up on some edges that run over each other, so they count as crossing.
  }
  throw new Refusal('outline_crosses_itself', fromLngLat(crossingIn(rings)));
}
