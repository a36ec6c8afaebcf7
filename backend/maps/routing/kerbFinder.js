import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { sumBy } from 'es-toolkit/math';
import { indexLines } from '../nearbyIndex.js';
import { unpackLine } from '../packedLines.js';
import { flatMetres } from '../shapes.js';

/** This close to a road's centre line, a point is on that road. */
const ON_THE_ROAD_METRES = 12;
/** A plot with no road on its own side has a little bridge over the canal, mapped or not. */
const LONGEST_FOOTBRIDGE_METRES = 100;
/** A house that stands further back than this from its own street is reached by the nearer road. */
const LONGEST_EXTRA_WALK_METRES = 100;
const SAME_ROAD_METRES = 0.5;
const BANKS_OF_ONE_WATER = 2;

/** Finds where a car meets a point, among the roads that can be driven both to and from. */
export function createKerbFinder({ roads, waters }, frontagesOf = () => []) {
  const lineOf = ({ line }) => unpackLine(line);
  const roadIndex = indexLines(roads, lineOf);
  const waterIndex = indexLines(waters, lineOf);

  function nearest(point, isFit) {
    // Most points are close to a road, and a small search is much cheaper.
    const findWithin = (metres) => roadIndex.within(point, metres).find(isFit);
    return (findWithin(60) ?? findWithin(FARTHEST_FROM_ROAD_METRES))?.spot ?? null;
  }

  const isAcrossWater = (from, to) =>
    sumBy(waterIndex.crossedBy(from, to), ({ banks }) => banks) >= BANKS_OF_ONE_WATER;

  function nearestKerb(pin) {
    const isOnTheRoad = ({ metres }) => metres <= ON_THE_ROAD_METRES;
    const isOnOwnSide = (road) =>
      road.item.hasKerb && (isOnTheRoad(road) || !isAcrossWater(pin, road.spot));
    const isOverFootbridge = ({ item, metres }) =>
      item.hasKerb && metres <= LONGEST_FOOTBRIDGE_METRES;
    // Only with no road on the ground in reach is a pin taken to be up on the bridge.
    return nearest(pin, isOnOwnSide) ?? nearest(pin, isOverFootbridge) ?? nearest(pin, isOnTheRoad);
  }

  const isKerb = (spot) =>
    roadIndex.within(spot, SAME_ROAD_METRES).some(({ item }) => item.hasKerb);

  return {
    /** The spot on the road that a car's position stands for, or null. */
    underCar: (fix) => nearest(fix, () => true),

    /** Where a car stops: on an address's own street, or else on the pin's side of any water. */
    forPin(pin) {
      const kerb = nearestKerb(pin);
      if (!kerb) return null;
      const isInReach = ({ spot, metres }) =>
        metres <= flatMetres(pin, kerb) + LONGEST_EXTRA_WALK_METRES && isKerb(spot);
      return frontagesOf(pin).find(isInReach)?.spot ?? kerb;
    },
  };
}
