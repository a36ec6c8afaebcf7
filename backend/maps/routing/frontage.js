import { fromLngLat, toLngLat } from '@tyari/common/geo.js';
import { streetOfAddress } from '@tyari/common/places.js';
import { groupBy } from '../../utils/groupBy.js';
import { unpackLine } from '../packedLines.js';
import { rulerAt } from '../shapes.js';

const keyOf = ({ lat, lng }) => `${lat},${lng}`;

/**
 * Returns a function from a pin to the spots on its own street, as `{ spot, metres }`, nearest first.
 * A pin has a street of its own if its label is an address, or if it lies exactly on a mapped house.
 */
export function frontageFinder({ places, namedRoads }) {
  const roadsByName = groupBy(namedRoads, ({ name }) => name);
  const streetByHouse = new Map(
    places.flatMap(({ name, houses = [] }) => houses.map((house) => [keyOf(house), name])),
  );

  return (pin) => {
    const roads =
      roadsByName.get(streetOfAddress(pin.label ?? '')) ??
      roadsByName.get(streetByHouse.get(keyOf(pin))) ??
      [];
    return roads
      .map(({ line }) => rulerAt(pin).pointOnLine(unpackLine(line), toLngLat(pin)))
      .map(({ point, dist }) => ({ spot: fromLngLat(point), metres: dist }))
      .sort((a, b) => a.metres - b.metres);
  };
}
