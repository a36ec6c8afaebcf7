import { DRIVER_SILENT_AFTER_MS } from '@tyari/common/limits.js';

/** What a GPS chip reports when it knows nothing. */
export const isNullIsland = ({ lat, lng }) => lat === 0 && lng === 0;

// A position from phone masts alone is less accurate than this.
const ACCURATE_WITHIN_METRES = 200;

export const isAccurate = ({ accuracy = 0, ...point }) =>
  accuracy <= ACCURATE_WITHIN_METRES && !isNullIsland(point);

/** A single odd fix is soon put right by the next, and is not worth anyone's attention. */
export const isLongDoubted = ({ doubtedSince }, now) =>
  doubtedSince !== null && now - doubtedSince > DRIVER_SILENT_AFTER_MS;
