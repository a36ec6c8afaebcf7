import { createGraph, getStronglyConnectedComponents } from '@statelyai/graph';
import { classOfHighway } from '../roadClasses.js';
import { stretchesOf } from './chains.js';

/** An island's roads are a network of their own. Anything smaller than this is a cut-off piece. */
const SMALLEST_NETWORK = { nodes: 10, shareOfLargest: 0.05 };

const CAR_CLEARANCE_METRES = 2;
const NO_CARS = ['no', 'agricultural', 'forestry', 'emergency', 'psv', 'military', 'discouraged'];
const FIXED_BARRIERS = [
  'bollard',
  'block',
  'wall',
  'fence',
  'jersey_barrier',
  'cycle_barrier',
  'debris',
];

export const carAccess = (tags) =>
  tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;

function isDrivable({ tags }) {
  const roadClass = classOfHighway(tags.highway);
  const isTooTight = [tags.maxwidth, tags.maxheight].some(
    (metres) => parseFloat(metres) < CAR_CLEARANCE_METRES,
  );
  const isPassable = tags.area !== 'yes' && tags.smoothness !== 'impassable' && !isTooTight;
  return roadClass && roadClass !== 'path' && isPassable && !NO_CARS.includes(carAccess(tags));
}

const stopsCars = ({ tags }) =>
  (tags.barrier && tags.locked === 'yes') ||
  NO_CARS.includes(carAccess(tags)) ||
  (FIXED_BARRIERS.includes(tags.barrier) && !carAccess(tags));

function* edgesOf(roads) {
  for (const { refs, tags } of roads) {
    const oneway = tags.oneway ?? (tags.junction === 'roundabout' ? 'yes' : 'no');
    for (let at = 1; at < refs.length; at++) {
      if (oneway !== '-1') yield [refs[at - 1], refs[at]];
      if (!['yes', 'true', '1'].includes(oneway)) yield [refs[at], refs[at - 1]];
    }
  }
}

/** The strongly connected components: lists of ids of nodes that can all reach each other. */
function componentsOf(roads) {
  const graph = createGraph({
    nodes: Array.from(new Set(roads.flatMap(({ refs }) => refs)), (id) => ({ id: String(id) })),
    edges: Array.from(edgesOf(roads), ([from, to], at) => ({
      id: String(at),
      sourceId: String(from),
      targetId: String(to),
    })),
  });
  return getStronglyConnectedComponents(graph).map((nodes) => nodes.map(({ id }) => Number(id)));
}

const keepSteps = (ways, isKept) =>
  ways.flatMap((way) => stretchesOf(way.refs, isKept).map((refs) => ({ ...way, refs })));

/**
 * The stretches of road that a car can both reach and leave. Tracks, ferries, cut-off pieces and
 * one-way dead ends are left out, so no route and no stop can ever be on one.
 */
export function roadNetwork({ taggedNodes, ways, positionOf }) {
  const barriers = new Set(taggedNodes.filter(stopsCars).map(({ id }) => id));
  const isOpen = (id) => !barriers.has(id) && positionOf(id);
  const roads = keepSteps(ways.filter(isDrivable), (from, to) => isOpen(from) && isOpen(to));

  const components = componentsOf(roads);
  const largest = components.reduce((most, { length }) => Math.max(most, length), 0);
  const fewestNodes = Math.max(SMALLEST_NETWORK.nodes, largest * SMALLEST_NETWORK.shareOfLargest);
  const networkOf = new Map();
  for (const nodes of components.filter(({ length }) => length >= Math.min(fewestNodes, largest))) {
    for (const id of nodes) networkOf.set(id, nodes);
  }
  return keepSteps(
    roads,
    (from, to) => networkOf.has(from) && networkOf.get(from) === networkOf.get(to),
  );
}
