import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { featureOf } from '../shapes.js';
import { isClosed, joinChains, stretchesOf } from './chains.js';

const isLinear = ({ area, highway, waterway, natural }) =>
  natural === 'coastline' ||
  (area !== 'yes' &&
    Boolean(highway || (waterway && waterway !== 'riverbank' && natural !== 'water')));

/** GeoJSON polygons: each outer ring, followed by the holes that lie in it. */
export function withHoles(outerRings, holes) {
  return outerRings.map((ring) => {
    const outline = { type: 'Polygon', coordinates: [ring] };
    return [ring, ...holes.filter(([corner]) => booleanPointInPolygon(corner, outline))];
  });
}

/** Every tagged node, way and multipolygon as a GeoJSON feature whose properties are its tags. */
export function osmFeatures({ taggedNodes, ways, relations, positionOf }) {
  const refsByWay = new Map(ways.map(({ id, refs }) => [id, refs]));

  /** An area that the extract's border cuts through is closed along the cut. */
  function ringsOf(chains) {
    return chains
      .map((chain) => (isClosed(chain) ? chain.slice(1) : chain).map(positionOf).filter(Boolean))
      .filter((corners) => corners.length > 2)
      .map((corners) => [...corners, corners[0]]);
  }

  function wayFeatures({ refs, tags }) {
    if (isClosed(refs) && !isLinear(tags))
      return ringsOf([refs]).map((ring) => featureOf('Polygon', [ring], tags));
    const stretches = stretchesOf(refs, (from, to) => positionOf(from) && positionOf(to));
    return stretches.map((stretch) => featureOf('LineString', stretch.map(positionOf), tags));
  }

  function multipolygon({ members, tags }) {
    const present = members.filter(({ type, ref }) => type === 'way' && refsByWay.has(ref));
    const [outerRings, holes] = [false, true].map((isInner) => {
      const parts = present.filter(({ role }) => (role === 'inner') === isInner);
      return ringsOf(joinChains(parts.map(({ ref }) => refsByWay.get(ref))));
    });
    return outerRings.length > 0
      ? featureOf('MultiPolygon', withHoles(outerRings, holes), tags)
      : [];
  }

  return [
    ...taggedNodes.map(({ lon, lat, tags }) => featureOf('Point', [lon, lat], tags)),
    ...ways.filter(({ tags }) => Object.keys(tags).length > 0).flatMap(wayFeatures),
    ...relations.filter(({ tags }) => tags.type === 'multipolygon').flatMap(multipolygon),
  ];
}
