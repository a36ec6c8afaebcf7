import { indexPoints } from '../nearbyIndex.js';

const REACH_METRES = 4000;

/** The map gives neighbourhoods no borders, so a point belongs to the nearest one, or to null. */
export function neighbourhoodFinder(places) {
  const centres = indexPoints(places.filter(({ category }) => category === 'neighbourhood'));
  return (point) => centres.within(point, REACH_METRES)[0]?.item.name ?? null;
}
