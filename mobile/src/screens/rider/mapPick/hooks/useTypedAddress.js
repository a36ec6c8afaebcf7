import { metresBetween } from '@tyari/common/geo.js';
import { isOnStreetOf, isSameSpot } from '@tyari/common/places.js';
import { useState } from 'react';

// A house can stand well back from its street, or nearer to a side street.
const PLOT_DEPTH_METRES = 120;

/** The typed `address`, for as long as the pin at `point`, named `spot`, is by that street. */
export function useTypedAddress(address, point, spot) {
  const [lastOnStreet, setLastOnStreet] = useState(address);
  if (!address) return null;

  if (isOnStreetOf(address, spot) && !isSameSpot(point, lastOnStreet)) setLastOnStreet(point);

  return metresBetween(point, lastOnStreet) <= PLOT_DEPTH_METRES ? address : null;
}
