import { fromLngLat } from '@tyari/common/geo.js';
import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { indexLines } from '../nearbyIndex.js';
import { packLine } from '../packedLines.js';
import { flatMetres, polygonsOf } from '../shapes.js';
import { isWaterArea } from '../tiles/drawnFeatures.js';
import { stretchesOf } from './chains.js';

const isTagged = (value) => Boolean(value) && value !== 'no';

/** Nobody can walk up to a car on a bridge, in a tunnel or on a motorway. */
const hasKerb = ({ bridge, tunnel, highway }) =>
  !isTagged(bridge) && !isTagged(tunnel) && !highway.startsWith('motorway');

/** An outline is one bank of its water. A canal that is mapped as a single line stands for both. */
function waterLinesOf(feature) {
  const { type, coordinates } = feature.geometry;
  if (isWaterArea(feature)) {
    return polygonsOf(feature)
      .flat()
      .map((line) => ({ line, banks: 1 }));
  }
  const { waterway, tunnel } = feature.properties;
  const isTooWideToStep = type === 'LineString' && ['river', 'canal'].includes(waterway);
  return isTooWideToStep && !isTagged(tunnel) ? { line: coordinates, banks: 2 } : [];
}

/** What the kerb finder needs: the network's roads, and the water that lies near them. */
export function collectKerbs(network, features, positionOf) {
  const roads = network.map(({ refs, tags }) => ({
    line: refs.map(positionOf),
    hasKerb: hasKerb(tags),
  }));
  const index = indexLines(roads, ({ line }) => line);

  function isNearRoad(...ends) {
    const [from, to] = ends.map(fromLngLat);
    return index.mayHoldWithin(from, FARTHEST_FROM_ROAD_METRES + flatMetres(from, to));
  }

  const waters = features
    .flatMap(waterLinesOf)
    .flatMap(({ line, banks }) =>
      stretchesOf(line, isNearRoad).map((stretch) => ({ line: stretch, banks })),
    );
  const packed = (item) => ({ ...item, line: packLine(item.line) });
  return { roads: roads.map(packed), waters: waters.map(packed) };
}
