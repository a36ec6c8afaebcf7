import { FARTHEST_FROM_ROAD_METRES } from '@tyari/common/limits.js';
import { indexLines } from '../nearbyIndex.js';
import { unpackLine } from '../packedLines.js';

/** This close to a road's centre line, a point is on that road. */
const ON_THE_ROAD_METRES = 12;
/** A plot with no road on its own side has a little bridge over the canal, mapped or not. */
const LONGEST_FOOTBRIDGE_METRES = 100;
const BANKS_OF_ONE_WATER = 2;

/** Finds where a car meets a point, among the roads that can be driven both to and from. */
export function createKerbFinder({ roads, waters }) {
  const lineOf = ({ line }) => unpackLine(line);
  const roadIndex = indexLines(roads, lineOf);
  const waterIndex = indexLines(waters, lineOf);

  function nearest(point, isFit) {
    // Most points are close to a road, and a small search is much cheaper.
    const findWithin = (metres) => roadIndex.within(point, metres).find(isFit);
    return (findWithin(60) ?? findWithin(FARTHEST_FROM_ROAD_METRES))?.spot ?? null;
  }

  const isAcrossWater = (from, to) =>
    waterIndex.crossedBy(from, to).reduce((sum, { banks }) => sum + banks, 0) >= BANKS_OF_ONE_WATER;

  return {
    /** The spot on the road that a car's position stands for, or null. */
    underCar: (fix) => nearest(fix, () => true),

    /** Where a car stops for a pin: on the pin's own side of any water, and not on a bridge above it. */
    forPin(pin) {
      const isOnOwnSide = ({ item, spot, metres }) =>
        metres <= ON_THE_ROAD_METRES || (item.hasKerb && !isAcrossWater(pin, spot));
      const isOverFootbridge = ({ item, metres }) =>
        item.hasKerb && metres <= LONGEST_FOOTBRIDGE_METRES;
      return nearest(pin, isOnOwnSide) ?? nearest(pin, isOverFootbridge);
    },
  };
}
